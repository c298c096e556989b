import { getRecordingPermissionsAsync } from 'expo-audio';
import i18next from 'i18next';
import notifee, { AndroidForegroundServiceType } from 'react-native-notify-kit';
import { setLanguage } from '@/i18n/i18n';
import { deviceModule, flushPromises, notifyKit, setAppState } from '../support/nativeModules';
import { createTestPhone } from '../support/phone';

const SPECIAL_USE = AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE;
const MICROPHONE = AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE;

const registerForegroundService = jest.spyOn(notifee, 'registerForegroundService');
const findService = () =>
  notifyKit.displayNotification.mock.calls.flat().findLast(({ android }) => android.asForegroundService);
const getServiceTypes = () => findService()?.android.foregroundServiceTypes;

let phone;
beforeEach(() => {
  i18next.off('languageChanged');
  phone = createTestPhone();
});

async function startShift(onSuspendableChange = jest.fn()) {
  const endShift = phone.keepReachable(onSuspendableChange);
  await flushPromises();
  return () => (endShift(), flushPromises());
}

test('a shift runs the service without the microphone, and holds the wake lock', async () => {
  await startShift();
  expect(getServiceTypes()).toEqual([SPECIAL_USE]);
  expect(deviceModule.setWakeLockHeld).toHaveBeenLastCalledWith(true);
});

test('the app is never suspendable during a shift', async () => {
  const onSuspendableChange = jest.fn();
  await startShift(onSuspendableChange);
  await setAppState('background');
  expect(onSuspendableChange).not.toHaveBeenCalled();
});

test('the end of the shift stops the service and releases the wake lock', async () => {
  const endShift = await startShift();
  await endShift();
  expect(notifyKit.stopForegroundService).toHaveBeenCalledTimes(1);
  expect(deviceModule.setWakeLockHeld).toHaveBeenLastCalledWith(false);
});

test('the headless task lasts as long as the shift', async () => {
  const endShift = await startShift();
  const onTaskEnd = jest.fn();
  registerForegroundService.mock.lastCall[0]().then(onTaskEnd);
  await flushPromises();
  expect(onTaskEnd).not.toHaveBeenCalled();
  await endShift();
  expect(onTaskEnd).toHaveBeenCalled();
});

test('the service has the microphone from the answer to the end of the call', async () => {
  await startShift();
  await phone.showCall({ phase: 'ringing' });
  expect(getServiceTypes()).toEqual([SPECIAL_USE]);
  await phone.showCall({ phase: 'connected' });
  expect(getServiceTypes()).toEqual([SPECIAL_USE, MICROPHONE]);
  await phone.showCall(null);
  expect(getServiceTypes()).toEqual([SPECIAL_USE]);
});

test('a call answered in the background gets the microphone only once the app is open', async () => {
  await startShift();
  await setAppState('background');
  await phone.showCall({ phase: 'connected' });
  expect(getServiceTypes()).toEqual([SPECIAL_USE]);
  await setAppState('active');
  expect(getServiceTypes()).toEqual([SPECIAL_USE, MICROPHONE]);
});

test('a call keeps the microphone when it changes in the background', async () => {
  await phone.showCall({ phase: 'dialing' });
  await setAppState('background');
  await phone.showCall({ phase: 'connected' });
  expect(getServiceTypes()).toEqual([SPECIAL_USE, MICROPHONE]);
});

test('the microphone type is not requested without its permission', async () => {
  getRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await phone.showCall({ phase: 'connected' });
  expect(getServiceTypes()).toEqual([SPECIAL_USE]);
});

test('a call keeps the service running after the shift ends', async () => {
  const endShift = await startShift();
  await phone.showCall({ phase: 'connected' });
  await endShift();
  expect(notifyKit.stopForegroundService).not.toHaveBeenCalled();
});

test('a shift that starts in the background starts the service when the app is opened', async () => {
  await setAppState('background');
  await startShift();
  expect(findService()).toBeUndefined();
  await setAppState('active');
  expect(findService()).toBeDefined();
});

test('the notification follows a change of language', async () => {
  await startShift();
  setLanguage('tr');
  await flushPromises();
  expect(findService().title).toBe('Mesaidesiniz');
});

test('the battery restriction is read again when the user returns from the settings', async () => {
  const onChange = jest.fn();
  notifyKit.isBatteryOptimizationEnabled.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  phone.batteryOptimization.watchRestriction(onChange);
  await setAppState('active');
  expect(onChange.mock.calls).toEqual([[true], [false]]);
});
