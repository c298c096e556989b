import * as Notifications from 'expo-notifications';
import { beforeEach, expect, test, vi } from 'vitest';
import { createDeviceTray } from './deviceTray';

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('expo-notifications', () => import('@test/doubles/expoNotifications'));

const { system } = Notifications;
const ALERT = { subjectPath: 'leads/a', type: 'leads', title: 'New lead', body: 'Twelve desks' } as const;

beforeEach(() => system.reset());

test('an alert is presented on the channel of its type', async () => {
  const tray = createDeviceTray();
  await tray.configureChannels({ calls: 'Appels', chats: 'Chats', leads: 'Prospects', team: 'Équipe' });
  await tray.presentAlert(ALERT);
  expect(system.channels.get(system.presented.get('leads/a').trigger.channelId).name).toBe('Prospects');
});

test('an alert does not replace the pending reminder of its subject', async () => {
  const tray = createDeviceTray();
  await tray.replaceScheduledAlerts([{ ...ALERT, delayMs: 1_500 }]);
  await tray.presentAlert(ALERT);
  expect([...system.pending.values()]).toMatchObject([{ trigger: { seconds: 2 } }]);
});

test('nothing that was requested before removeAllAlerts outlives it', async () => {
  const tray = createDeviceTray();
  await Promise.all([
    tray.replaceScheduledAlerts([{ ...ALERT, delayMs: 1_000 }]),
    tray.presentAlert(ALERT),
    tray.removeAllAlerts(),
  ]);
  expect([system.pending.size, system.presented.size]).toEqual([0, 0]);
});

test('the tap on a reminder that launched the app is reported once', async () => {
  const tray = createDeviceTray();
  await tray.replaceScheduledAlerts([{ ...ALERT, delayMs: 1_000 }]);
  system.lastResponse = { notification: { request: [...system.pending.values()][0] } };
  const listener = vi.fn();
  tray.onTap(listener)();
  tray.onTap(listener)();
  expect(listener.mock.calls).toEqual([['leads/a']]);
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('the system permission %j reads as %s', async (permission, expected) => {
  system.permission = permission;
  expect(await createDeviceTray().getPermission()).toBe(expected);
});
