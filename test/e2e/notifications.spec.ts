import { range } from 'es-toolkit';
import { runSweep } from '@dev/stack/sweep';
import {
  disconnectServer,
  expect,
  getButton,
  getVisibleText,
  openTab,
  reconnectServer,
  test,
} from '@test/support/browserTest';
import { getChatRow, getThread, openOwnChat, postMessage, startChat, takeOverChat } from '@test/support/chatScreens';
import { getAlertBanner, getTrayAlerts, setAppState, tapTrayAlert } from '@test/support/notifications';

function putLead(company, name: string, departmentId = 'sales') {
  const lead = { departmentId, source: 'web_form', name, message: 'Twelve desks' };
  return company.callApi('site', 'PUT', `/v1/leads/${name.toLowerCase()}`, lead);
}

async function waitForNotifications(company, kind: string, expected: object[]) {
  await expect
    .poll(async () => {
      const notifications = await company.readCollection('notifications');
      return notifications.filter((notification) => notification.userId === 'deniz' && notification.kind === kind);
    })
    .toMatchObject(expected);
}

test('a new lead shows a banner in the recipient’s language, which opens the lead', async ({ company, openApp }) => {
  const page = await openApp('deniz', { language: 'fr' });
  await putLead(company, 'Oya');
  await getAlertBanner(page)
    .filter({ hasText: /Nouveau prospect · Oya\s+Twelve desks/ })
    .click();
  await expect(page).toHaveURL(/\/lead\/oya$/);
  await waitForNotifications(company, 'lead_new', [{ isCleared: true }]);
});

for (const isColdStart of [false, true]) {
  test(`a tapped alert opens the chat with its message, from ${isColdStart ? 'a cold start' : 'the background'}`, async ({
    company,
    openApp,
  }) => {
    const page = await openOwnChat({ company, openApp });
    await getButton(page, 'Back').click();
    await setAppState(page, 'background');
    await postMessage(company, 'oliver', 'Is oak in stock?');

    await tapTrayAlert(page, 'Is oak in stock?', { isColdStart });
    await expect(getThread(page)).toContainText('Is oak in stock?');
    await getButton(page, 'Back').click();
    await expect(page.getByRole('tablist')).toBeVisible();
  });
}

test('an alert leaves the tray when a teammate takes the chat', async ({ company, openApp }) => {
  const [page, teammatePage] = await Promise.all([openApp('deniz'), openApp('emre')]);
  await setAppState(page, 'background');
  await startChat(company, 'Elif Kaya');
  await expect(getTrayAlerts(page)).toHaveText([/^Waiting for an agent · Elif Kaya/]);
  await takeOverChat(teammatePage, 'Elif Kaya');
  await expect(getTrayAlerts(page)).toHaveCount(0);
});

test('an alert stays when a manager reads the chat, and clears when its owner does', async ({ company, openApp }) => {
  const [page, managerPage] = await Promise.all([openOwnChat({ company, openApp }), openApp('selin')]);
  await getButton(page, 'Back').click();
  await setAppState(page, 'background');
  for (const body of ['First', 'Second', 'Third']) await postMessage(company, 'oliver', body);
  await expect(getTrayAlerts(page)).toHaveText([/Third/]);

  await managerPage.goto('/chat/oliver');
  await expect(getThread(managerPage)).toContainText('Third');
  await setAppState(page, 'active');
  await expect(getTrayAlerts(page)).toHaveCount(1);

  await getChatRow(page, 'Oliver Bennett').click();
  await expect(getTrayAlerts(page)).toHaveCount(0);
});

test('the chat on screen raises no alert', async ({ company, openApp }) => {
  const [page] = await Promise.all([openApp('deniz'), startChat(company, 'Elif Kaya', { status: 'bot' })]);
  await page.goto('/chat/elif');
  await expect(getThread(page)).toContainText('Hello');
  await company.callApi('site', 'POST', '/v1/chats/elif/handoff');
  await waitForNotifications(company, 'chat_waiting', [{ isCleared: true }]);
  expect(await getAlertBanner(page).count()).toBe(0);
});

test('a restart repeats no alert', async ({ company, openApp }) => {
  const page = await openApp('deniz');
  await putLead(company, 'Oya');
  await expect(getAlertBanner(page)).toBeVisible();

  await disconnectServer(page);
  await page.reload();
  await setAppState(page, 'background');
  await reconnectServer(page);
  await putLead(company, 'Nur');
  await expect(getTrayAlerts(page)).toHaveText([/^New lead · NurTwelve desks/]);
});

test('coming back online gives one alert for everything that was missed', async ({ company, openApp }) => {
  const page = await openApp('deniz');
  await setAppState(page, 'background');
  await disconnectServer(page);
  for (const index of range(6)) await putLead(company, `Lead${index}`);
  await putLead(company, 'Foreign', 'support');
  await waitForNotifications(
    company,
    'lead_new',
    range(6).map(() => ({})),
  );

  await reconnectServer(page);
  await expect(getTrayAlerts(page)).toHaveText([/And 5 more alerts/]);
});

test('a phone that presents its own reminder ignores the server’s copy', async ({ company, openApp }) => {
  const page = await openApp('deniz');
  await page.evaluate(() => sessionStorage.setItem('dev/tray/isAppSuspendedInBackground', 'true'));
  await putLead(company, 'Oya');
  await page.goto('/lead/oya');
  await waitForNotifications(company, 'lead_new', [{ isCleared: true }]);
  await getButton(page, 'Back').click();
  await setAppState(page, 'background');

  const dueAt = new Date(Date.now() + 5_000);
  await company.getRef('leads/oya').update({ assigneeId: 'deniz', followUpAt: dueAt, reminderAt: dueAt });
  await expect(getTrayAlerts(page)).toHaveText([/^Time to follow up · Oya/]);
  await getButton(page, 'Empty').click();

  await runSweep();
  await waitForNotifications(company, 'lead_follow_up', [{ isCleared: false }]);
  await putLead(company, 'Nur');
  await expect(getTrayAlerts(page)).toHaveText([/^New lead · Nur/]);
});

test('unlinking the phone empties its tray', async ({ company, openApp }) => {
  const page = await openApp('deniz');
  await setAppState(page, 'background');
  await page.evaluate(() => window.emitTestAlert());
  await expect(getTrayAlerts(page)).toHaveCount(1);
  await company.callApi('panel', 'POST', '/v1/extensions/deniz/unlink');
  await expect(getTrayAlerts(page)).toHaveCount(0);
});

test('a denied permission shows a warning until it is granted in the system settings', async ({ openApp }) => {
  const page = await openApp('deniz', { permissions: ['microphone'] });
  await openTab(page, 'Chats');
  await expect(page.getByRole('alert')).toContainText('Calls ring only while the app is open.');
  await getButton(page, 'Open settings').click();

  await setAppState(page, 'background');
  await page.context().grantPermissions(['microphone', 'notifications']);
  await setAppState(page, 'active');
  await expect(getVisibleText(page, 'Notifications are off')).toHaveCount(0);
});
