import { AppState } from 'react-native';
import { createStore } from 'zustand';
import type { LockScreen } from '@/services/phone';
import { deviceModule } from './deviceModule';

export function createLockScreen(): LockScreen & { setHasCall(value: boolean): void } {
  const lockStore = createStore(() => false);
  let hasCall = false;

  function refreshLock(): void {
    // After a call, the app stays visible until the lock screen covers it and so pauses it.
    const isLeavingLockScreen = lockStore.getState() && AppState.currentState === 'active';
    lockStore.setState((hasCall || isLeavingLockScreen) && deviceModule.isDeviceLocked());
  }

  AppState.addEventListener('change', refreshLock);
  AppState.addEventListener('focus', refreshLock);

  return {
    setHasCall(value) {
      hasCall = value;
      refreshLock();
    },

    watchLock(onChange) {
      onChange(lockStore.getState());
      return lockStore.subscribe((isLocked) => onChange(isLocked));
    },

    async requestUnlock() {
      const isUnlocked = await deviceModule.requestUnlock();
      if (isUnlocked) lockStore.setState(false);
      return isUnlocked;
    },
  };
}
