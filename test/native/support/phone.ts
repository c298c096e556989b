import { AppState, DeviceEventEmitter } from 'react-native';
import { createDevicePhone } from '@/services/device/phone/devicePhone';
import type { SystemCall } from '@/services/phone';
import { registerServices } from '@/services/services';
import { flushPromises } from './nativeModules';

export const CALL: SystemCall = {
  id: '0b8f6c1e-52a4-4f0e-9d37-6a1c2e7b9f40',
  phase: 'ringing',
  title: 'Ayşe Demir',
  number: '+905551112233',
  isMuted: false,
  isHeld: false,
};

const reportError = jest.fn();
afterEach(() => expect(reportError).not.toHaveBeenCalled());

/** Creates the platform's real adapters, in the foreground, and records what they report. */
export function createTestPhone() {
  registerServices({ reportError });
  DeviceEventEmitter.removeAllListeners();
  AppState.currentState = 'active';
  const phone = createDevicePhone();
  const onCommand = jest.fn();
  const onRoutes = jest.fn();
  phone.systemCalls.watchCommands(onCommand);
  phone.audio.watchRoutes(onRoutes);

  async function showCall(changes: Partial<SystemCall> | null) {
    phone.systemCalls.showCall(changes && { ...CALL, ...changes });
    await flushPromises();
  }

  return { ...phone, onCommand, onRoutes, showCall };
}
