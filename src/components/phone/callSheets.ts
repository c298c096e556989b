import { selectAudioRoute, startTransfer } from '@/calls/callControls';
import { usePhoneStore, type PhoneState } from '@/calls/phoneStore';
import { translate } from '@/i18n/i18n';
import type { AudioRoute } from '@/services/phone';
import { getSession } from '@/session/sessionStore';
import type { IconName } from '../Icon';
import { showMenuSheet } from '../overlays/menuSheet';
import { closeSheet, useSheetStore } from '../overlays/sheet';
import { showTeammatePicker } from '../people/teammatePicker';

export const ROUTE_ICONS: Record<AudioRoute, IconName> = {
  earpiece: 'phone-portrait-outline',
  speaker: 'volume-high',
  wired: 'headset',
  bluetooth: 'bluetooth',
};

/** Closes the sheet that has just opened when the call ends or `hasExpired` holds, unless another has replaced it. */
function closeSheetWithCall(hasExpired: (state: PhoneState) => boolean = () => false): void {
  const { sheet } = useSheetStore.getState();
  const unsubscribe = usePhoneStore.subscribe((state) => {
    if (state.call && !state.call.failure && !hasExpired(state)) return;
    unsubscribe();
    if (useSheetStore.getState().sheet === sheet) closeSheet();
  });
}

export function showRouteSheet(): void {
  const { available, current } = usePhoneStore.getState().audioRoutes;
  showMenuSheet(
    translate('phone.controls.audioRoute'),
    available.map((route) => ({
      title: translate(`phone.routes.${route}`),
      icon: ROUTE_ICONS[route],
      isSelected: route === current,
      onPress: () => selectAudioRoute(route),
    })),
  );
  closeSheetWithCall(({ audioRoutes }) => audioRoutes.available.join() !== available.join());
}

/** `teammateId` is the other end of an internal call. */
export function showTransferSheet(teammateId: string | null): void {
  showTeammatePicker(translate('phone.transfer.pickTitle'), {
    excludedUserIds: [getSession().user.id, teammateId],
    isSelectable: (user, presence) => user.extensionNumber !== null && presence === 'available',
    onPick: ({ extensionNumber, name }) => extensionNumber && startTransfer(extensionNumber, name),
  });
  closeSheetWithCall();
}
