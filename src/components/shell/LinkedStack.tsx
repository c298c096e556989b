import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { closeDialog } from '@/lib/dialog';
import { SPACE } from '@/theme/metrics';
import { OngoingCallBar } from '../phone/OngoingCallBar';
import { CallBarContext } from '../screen/Screen';
import { STACK_PROPS } from './stackProps';

const CALL_BAR = <OngoingCallBar style={{ marginHorizontal: SPACE.lg, marginVertical: SPACE.sm }} />;

export function LinkedStack() {
  // An open dialog can name a customer, so it does not outlive the session.
  useEffect(() => () => closeDialog(false), []);
  return (
    <CallBarContext value={CALL_BAR}>
      <Stack {...STACK_PROPS} />
    </CallBarContext>
  );
}
