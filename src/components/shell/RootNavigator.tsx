import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCallOverlay, useIsOverLockScreen } from '@/calls/useCallOverlay';
import { useDialogStore } from '@/lib/dialog';
import { useSessionStore } from '@/session/sessionStore';
import { NotificationBannerHost } from '../notifications/NotificationBannerHost';
import { DialogHost } from '../overlays/DialogHost';
import { useSheetStore } from '../overlays/sheet';
import { SheetHost } from '../overlays/SheetHost';
import { ToastHost } from '../overlays/ToastHost';
import { InCallScreen } from '../phone/InCallScreen';
import { IncomingCallScreen } from '../phone/IncomingCallScreen';
import { ErrorBoundary } from '../ErrorBoundary';
import { STACK_PROPS } from './stackProps';

/** TalkBack has no modal views, so a covered layer is removed from its tree. */
function Layer({ isCovered, children }: { isCovered: boolean; children: ReactNode }) {
  return (
    <View style={{ flex: 1 }} importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}>
      {children}
    </View>
  );
}

function RootStack() {
  const isLinked = useSessionStore(({ phase }) => phase === 'linked');
  return (
    <Stack {...STACK_PROPS}>
      <Stack.Protected guard={isLinked}>
        <Stack.Screen name="(linked)" />
      </Stack.Protected>
      <Stack.Screen name="link" options={{ animation: 'fade' }} />
    </Stack>
  );
}

/**
 * Created once, so that opening an overlay does not render the screens again.
 * Its own boundary keeps the call screens mounted when another screen fails to render.
 */
const ROOT_STACK = (
  <ErrorBoundary>
    <RootStack />
  </ErrorBoundary>
);

/** Stacks the app from the bottom up: screens, the call in progress, sheets, dialogs, banners, the incoming call. */
export function RootNavigator() {
  const isLinked = useSessionStore(({ phase }) => phase === 'linked');
  const hasSheet = useSheetStore(({ sheet }) => sheet !== null);
  const hasDialog = useDialogStore(({ dialog }) => dialog !== null);
  const isOverLockScreen = useIsOverLockScreen();
  const callOverlay = useCallOverlay();

  return (
    <>
      <Layer isCovered={callOverlay === 'incoming'}>
        <Layer isCovered={hasDialog}>
          <Layer isCovered={hasSheet}>
            <Layer isCovered={callOverlay === 'in_call'}>{ROOT_STACK}</Layer>
            {callOverlay === 'in_call' && <InCallScreen />}
          </Layer>
          <ErrorBoundary>
            <SheetHost />
          </ErrorBoundary>
        </Layer>
        <DialogHost />
        {isLinked && !isOverLockScreen && <NotificationBannerHost />}
      </Layer>
      {callOverlay === 'incoming' && <IncomingCallScreen />}
      <ToastHost />
    </>
  );
}
