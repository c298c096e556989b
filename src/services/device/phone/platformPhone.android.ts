import { batteryOptimization } from './android/batteryOptimization';
import { createCallAudio } from './android/callAudio';
import { createForegroundService } from './android/foregroundService';
import { createLockScreen } from './android/lockScreen';
import { createCommandWatcher, createRingPresenter } from './android/systemCalls';
import type { PlatformPhone } from './platformPhone';

export function createPlatformPhone(): PlatformPhone {
  const updateService = createForegroundService();
  const presentRing = createRingPresenter();
  const { setHasCall, ...lockScreen } = createLockScreen();
  return {
    audio: createCallAudio(),
    systemCalls: {
      showCall(call) {
        // The app hides its data before it is allowed over the lock screen.
        setHasCall(call !== null);
        presentRing(call);
        updateService({ call });
      },
      watchCommands: createCommandWatcher(),
    },
    lockScreen,
    batteryOptimization,
    keepReachable() {
      updateService({ isOnShift: true });
      return () => updateService({ isOnShift: false });
    },
  };
}
