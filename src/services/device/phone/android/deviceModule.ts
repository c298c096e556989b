import { requireNativeModule } from 'expo';

/** Implemented in modules/ahize-device. */
interface DeviceModule {
  /** True while the keyguard is showing or the screen is off. */
  isDeviceLocked(): boolean;
  /** Keeps the CPU running while the screen is off. */
  setWakeLockHeld(isHeld: boolean): void;
  /** Lets the app turn the screen on and draw over the lock screen. */
  setShowWhenLocked(isEnabled: boolean): Promise<void>;
  requestUnlock(): Promise<boolean>;
}

export const deviceModule = requireNativeModule<DeviceModule>('AhizeDevice');
