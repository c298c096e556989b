import { combineCleanups } from '@/lib/combineCleanups';
import type { Unsubscribe } from '@/services/backend';
import { startCallLogSync } from './callLogSync';
import { startCallRecovery } from './callRecovery';
import { startDeviceSync } from './deviceSync';
import { startMicrophoneSync } from './microphoneAccess';
import { usePhoneStore } from './phoneStore';
import { startReachability } from './reachability';
import { startExtensionStatusSync, startRegistration } from './registration';

export function startPhone(): Unsubscribe {
  return combineCleanups(
    startCallRecovery(),
    startMicrophoneSync(),
    startExtensionStatusSync(),
    startReachability(),
    startRegistration(),
    // Cleanups run in order: the SIP client has hung up by now, and the device must still see the call end.
    () => usePhoneStore.setState({ call: null }),
    startCallLogSync(),
    startDeviceSync(),
  );
}
