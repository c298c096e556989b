import '@testing-library/react-native/dont-cleanup-after-each';
import { act, fireEvent, screen } from '@testing-library/react-native';
// Before the router, whose dependencies it mocks.
import 'expo-router/testing-library';
import { router } from 'expo-router';
import { DeviceEventEmitter, Platform } from 'react-native';
import { endSession } from '@/session/sessionLifecycle';
import { renderLinkedApp } from './support/linkedApp';
import { deviceModule, notifyKit } from './support/nativeModules';
import { CALL } from './support/phone';

// The app starts once in a process, so these tests share it.
let app;

const emitSipEvent = (event) => act(async () => app.sipListener.onEvent({ legId: CALL.id, ...event }));
const ringPhone = () =>
  emitSipEvent({
    type: 'invited',
    party: { callId: 'call', departmentId: null, number: CALL.number, name: CALL.title },
  });

beforeAll(async () => {
  notifyKit.isBatteryOptimizationEnabled.mockResolvedValue(true);
  app = await renderLinkedApp();
  await act(async () => app.sipListener.onRegistration('registered'));
  expect(app.reportError).not.toHaveBeenCalled();
});

afterAll(async () => {
  await act(() => endSession('sign_out'));
  screen.unmount();
});

test.each([
  ['/chats', 'Chats'],
  ['/leads', 'Leads'],
  ['/customers', 'Customers'],
  ['/more', 'More'],
  ['/more/calendar', /./],
  ['/more/team', 'Team'],
  ['/more/inbox', 'Inbox'],
  ['/more/traffic', 'Traffic'],
  ['/more/settings', 'Settings'],
  ['/event-form', 'New event'],
  ['/calls', 'Calls'],
])('%s renders with the native libraries', async (href, title) => {
  await act(async () => router.navigate(href));
  expect(app.reportError).not.toHaveBeenCalled();
  expect(screen.getAllByRole('heading', { name: title })).not.toEqual([]);
});

if (Platform.OS === 'ios') {
  test('a call that is answered in CallKit is answered on the line', async () => {
    await ringPhone();
    await act(async () => DeviceEventEmitter.emit('RNCallKeepPerformAnswerCallAction', { callUUID: CALL.id }));
    expect(app.sipClient.answer).toHaveBeenCalledWith(CALL.id);
    expect(screen.getByRole('button', { name: 'Hang up' })).toBeOnTheScreen();
  });
}

if (Platform.OS === 'android') {
  test('the battery banner opens the system’s exemption screen', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Turn off' }));
    expect(notifyKit.openBatteryOptimizationSettings).toHaveBeenCalledTimes(1);
  });

  test('over the lock screen, a call shows its caller and nothing else of the app', async () => {
    deviceModule.isDeviceLocked.mockReturnValue(true);
    await ringPhone();
    expect(screen.getByText(CALL.title)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Unlock to see the record' })).toBeOnTheScreen();
    expect(screen.queryAllByRole('tab')).toEqual([]);
  });
}
