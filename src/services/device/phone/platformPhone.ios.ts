import { AppState } from 'react-native';
import { createCallAudio } from './ios/callAudio';
import { createCallKit } from './ios/callKit';
import type { PlatformPhone } from './platformPhone';

export function createPlatformPhone(): PlatformPhone {
  return {
    audio: createCallAudio(),
    systemCalls: createCallKit(),
    lockScreen: null,
    batteryOptimization: null,
    keepReachable(onSuspendableChange) {
      const subscription = AppState.addEventListener('change', (state) => onSuspendableChange(state === 'background'));
      return () => subscription.remove();
    },
  };
}
