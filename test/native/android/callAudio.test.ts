import { sum } from 'es-toolkit';
import { DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native';
import { inCallManager } from '../support/nativeModules';
import { createTestPhone } from '../support/phone';

let phone;
beforeEach(() => {
  phone = createTestPhone();
});

test('the phone rings with the user’s ringtone and vibrates for more than two minutes', () => {
  phone.audio.setMode('ringtone');
  const [ringtone, , vibrationPatternMs] = inCallManager.startRingtoneWithVibration.mock.lastCall;
  expect(ringtone).toBe('_DEFAULT_');
  expect(sum(vibrationPatternMs)).toBeGreaterThan(120_000);
});

test.each([
  ['ringback', ['start', 'stopRingtone', 'startRingback']],
  ['call', ['start', 'stopRingtone', 'stopRingback']],
  ['idle', ['stop', 'stopRingtone', 'stopRingback']],
])('the mode %s calls %j', (mode, expectedMethods) => {
  phone.audio.setMode(mode);
  const calledMethods = Object.keys(inCallManager).filter((name) => inCallManager[name].mock.calls.length > 0);
  expect(new Set(calledMethods)).toEqual(new Set(expectedMethods));
});

test('the routes follow a headset, in a stable order', () => {
  DeviceEventEmitter.emit('onAudioDeviceChanged', {
    availableAudioDeviceList: '["WIRED_HEADSET","SPEAKER_PHONE","EARPIECE"]',
    selectedAudioDevice: 'WIRED_HEADSET',
  });
  expect(phone.onRoutes).toHaveBeenCalledWith({ available: ['earpiece', 'speaker', 'wired'], current: 'wired' });
});

test('a report without a selected device is ignored', () => {
  DeviceEventEmitter.emit('onAudioDeviceChanged', { availableAudioDeviceList: '[]', selectedAudioDevice: 'NONE' });
  expect(phone.onRoutes).not.toHaveBeenCalled();
});

test.each([
  ['earpiece', 'EARPIECE'],
  ['speaker', 'SPEAKER_PHONE'],
  ['wired', 'WIRED_HEADSET'],
  ['bluetooth', 'BLUETOOTH'],
])('the route %s selects the device %s', async (route, expectedDevice) => {
  await phone.audio.selectRoute(route);
  expect(inCallManager.chooseAudioRoute).toHaveBeenCalledWith(expectedDevice);
});

test('Android 12 asks for Bluetooth after the microphone, and a refusal does not block calls', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
  const requestPermission = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  expect(await phone.microphone.requestPermission()).toBe('granted');
  expect(requestPermission).toHaveBeenCalledWith('android.permission.BLUETOOTH_CONNECT');
});
