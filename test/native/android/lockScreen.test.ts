import { deviceModule, setAppState } from '../support/nativeModules';
import { CALL, createTestPhone } from '../support/phone';

let phone;
let isDataHidden;

beforeEach(() => {
  deviceModule.isDeviceLocked.mockReturnValue(true);
  phone = createTestPhone();
  phone.lockScreen.watchLock((isLocked) => (isDataHidden = isLocked));
});

test('data is hidden before the app is allowed over the lock screen', () => {
  phone.systemCalls.showCall(CALL);
  expect(isDataHidden).toBe(true);
  expect(deviceModule.setShowWhenLocked).not.toHaveBeenCalled();
});

test('locking the phone during a call hides data', async () => {
  deviceModule.isDeviceLocked.mockReturnValueOnce(false);
  await phone.showCall({ phase: 'connected' });
  expect(isDataHidden).toBe(false);
  await setAppState('background');
  expect(isDataHidden).toBe(true);
});

test('after a call, data stays hidden until the lock screen has covered the app', async () => {
  await phone.showCall({ phase: 'connected' });
  await phone.showCall(null);
  expect(deviceModule.setShowWhenLocked).toHaveBeenLastCalledWith(false);
  expect(isDataHidden).toBe(true);
  await setAppState('background');
  expect(isDataHidden).toBe(false);
});

test('resuming without a call hides nothing, even while the keyguard is still closing', async () => {
  await setAppState('active');
  expect(isDataHidden).toBe(false);
});

test.each([
  [true, false],
  [false, true],
])('an unlock that resolves to %s leaves data hidden: %s', async (isUnlocked, expected) => {
  deviceModule.requestUnlock.mockResolvedValue(isUnlocked);
  await phone.showCall({ phase: 'connected' });
  await phone.lockScreen.requestUnlock();
  expect(isDataHidden).toBe(expected);
});
