import notifee, { EventType } from 'react-native-notify-kit';
import { setLanguage } from '@/i18n/i18n';
import { deviceModule, notifyKit, setAppState } from '../support/nativeModules';
import { CALL, createTestPhone } from '../support/phone';

const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
const findRing = () => notifyKit.displayNotification.mock.calls.flat().findLast(({ id }) => id === 'incoming-call');

let phone;
beforeEach(async () => {
  setLanguage('en');
  phone = createTestPhone();
  await setAppState('background');
});

test('a call in the background opens the app full-screen, over the lock screen', async () => {
  await phone.showCall({ phase: 'ringing' });
  expect(deviceModule.setShowWhenLocked).toHaveBeenLastCalledWith(true);
  expect(findRing()).toMatchObject({
    title: CALL.title,
    android: { category: 'call', fullScreenAction: { launchActivity: 'default' } },
  });
});

test('a call in the foreground gets its notification only when the user leaves the app', async () => {
  await setAppState('active');
  await phone.showCall({ phase: 'ringing' });
  expect(findRing()).toBeUndefined();
  await setAppState('background');
  expect(findRing()).toBeDefined();
});

test('markup in a caller’s name stays text', async () => {
  await phone.showCall({ title: '<b>A & B</b>' });
  expect(findRing().title).toBe('&lt;b&gt;A &amp; B&lt;/b&gt;');
});

test('the buttons are in the user’s language', async () => {
  setLanguage('fr');
  await phone.showCall({ phase: 'ringing' });
  expect(findRing().android.actions.map(({ title }) => title)).toEqual(['Refuser', 'Répondre']);
});

test.each([
  ['Answer', 'answer'],
  ['Decline', 'hangUp'],
])('the button %s sends the command %s', async (buttonTitle, type) => {
  await phone.showCall({ phase: 'ringing' });
  const notification = findRing();
  const { pressAction } = notification.android.actions.find(({ title }) => title === buttonTitle);
  await onBackgroundEvent.mock.lastCall[0]({ type: EventType.ACTION_PRESS, detail: { notification, pressAction } });
  expect(phone.onCommand.mock.calls).toEqual([[CALL.id, { type }]]);
});

test('a caller who leaves at once leaves no notification behind', async () => {
  await Promise.all([phone.showCall({ phase: 'ringing' }), phone.showCall(null)]);
  const [displayOrder] = notifyKit.displayNotification.mock.invocationCallOrder;
  expect(notifyKit.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual(['incoming-call']);
  expect(notifyKit.cancelAllNotificationsWithIds.mock.invocationCallOrder.at(-1)).toBeGreaterThan(displayOrder);
});
