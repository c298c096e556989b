import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { triggerHaptic } from '@/lib/haptics';
import { HOME_PATH } from '@/navigation/tabs';
import { useSessionStore } from '@/session/sessionStore';
import { useLinkFlow } from '@/session/useLinkFlow';
import { GUTTER, SPACE } from '@/theme/metrics';
import { Screen } from '../screen/Screen';
import { BackButton } from '../screen/TopBar';
import { CodeEntry } from './CodeEntry';
import { LinkConfirmation } from './LinkConfirmation';
import { LinkHeader } from './LinkHeader';

function handleLinked(): void {
  triggerHaptic('success');
  router.replace(HOME_PATH);
}

/** `deepLinkCode` is the code of the link that opened the app, if any. */
export function LinkScreen({ deepLinkCode }: { deepLinkCode: string }) {
  const isLinked = useSessionStore(({ phase }) => phase === 'linked');
  const [codeText, setCodeText] = useState(deepLinkCode);
  const { state, submitCode, confirmLink, resetFlow } = useLinkFlow(handleLinked);

  const submitDeepLinkCode = useEffectEvent(() => deepLinkCode && submitCode(deepLinkCode));
  useEffect(() => void submitDeepLinkCode(), []);

  return (
    <Screen>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {isLinked && !state.isBusy ? (
          <View style={{ marginLeft: -SPACE.sm }}>
            <BackButton />
          </View>
        ) : (
          <LinkHeader />
        )}
        {state.step === 'confirmation' ? (
          <LinkConfirmation
            preview={state.preview}
            isBusy={state.isBusy}
            failure={state.failure}
            onConfirm={confirmLink}
            onCancel={resetFlow}
          />
        ) : (
          <CodeEntry
            codeText={codeText}
            isBusy={state.isBusy}
            failure={state.failure}
            onChangeCodeText={setCodeText}
            onSubmit={submitCode}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: SPACE.lg,
    padding: GUTTER,
    paddingTop: SPACE.xs,
  },
});
