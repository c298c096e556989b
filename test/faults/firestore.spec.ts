import { REQUEST_TIMEOUT_MS } from '@/lib/timeout';
import { getButton, getVisibleText, openTab } from '@test/support/browserTest';
import { COMMIT_URL_PATTERN, getComposer, getThread, openOwnChat, readAgentMessages } from '@test/support/chatScreens';
import { putLead } from '@test/support/leads';
import { addNote, getLeadRows, getStepper, openLead } from '@test/support/leadScreens';
import { setAppState } from '@test/support/notifications';
import { advanceUntilHidden, advanceUntilVisible, expect, FAILURE_MODES, getAlert, test } from './faultTest';

const OFFLINE_TEXT = 'Changes send when you reconnect';

for (const mode of FAILURE_MODES) {
  test.describe(`while Firestore is ${mode}`, () => {
    test('an idle phone says that it is offline, then catches up', async ({ company, openApp, setServiceMode }) => {
      const [page] = await Promise.all([openApp('deniz'), putLead(company)]);
      await openTab(page, 'Leads');
      await expect(getLeadRows(page)).toHaveCount(1);

      await setServiceMode('firestore', mode);
      await putLead(company, { name: 'İpek Işık' });
      await advanceUntilVisible(getAlert(page, OFFLINE_TEXT));
      await expect(getLeadRows(page)).toHaveCount(1);

      await setServiceMode('firestore', 'up');
      await advanceUntilHidden(getAlert(page, OFFLINE_TEXT));
      await expect(getLeadRows(page)).toHaveCount(2);
    });

    test('a note is queued, then saved once', async ({ company, openApp, setServiceMode }) => {
      const [page, leadId] = await Promise.all([openApp('deniz'), putLead(company, {}, { assigneeId: 'deniz' })]);
      await openLead(page);
      await expect(getStepper(page)).toBeVisible();

      await setServiceMode('firestore', mode);
      await addNote(page, 'Wants lockable doors');
      await advanceUntilVisible(getAlert(page, OFFLINE_TEXT));
      await expect(getVisibleText(page, 'Change queued')).toBeVisible();

      await setServiceMode('firestore', 'up');
      await advanceUntilHidden(getVisibleText(page, 'Change queued'));
      expect(await company.readCollection(`leads/${leadId}/notes`)).toMatchObject([{ text: 'Wants lockable doors' }]);
    });
  });
}

test('a phone that returns to the foreground notices a hang before its next heartbeat', async ({
  openPhone,
  setServiceMode,
}) => {
  const page = await openPhone('deniz');
  await setAppState(page, 'background');
  await setServiceMode('firestore', 'hanging');

  await setAppState(page, 'active');
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + REQUEST_TIMEOUT_MS + 1_000);

  await expect(getAlert(page, OFFLINE_TEXT)).toBeVisible();
});

async function sendDuringOutage({ company, openApp, setServiceMode }, mode: string) {
  const page = await openOwnChat({ company, openApp });
  await getComposer(page).fill('We deliver on Friday');
  // Any request that fails first would disable Send, so the outage starts with this message's request.
  await page.route(COMMIT_URL_PATTERN, (route) => setServiceMode('firestore', mode).then(() => route.continue()), {
    times: 1,
  });
  await getButton(page, 'Send').click();
  await advanceUntilVisible(getAlert(page, 'Not sent · The server couldn’t be reached'));
  await setServiceMode('firestore', 'up');
  await advanceUntilHidden(page.getByText('You can send when you reconnect'));
  return page;
}

test('a message that Firestore never received is sent by Retry', async ({ company, openApp, setServiceMode }) => {
  const page = await sendDuringOutage({ company, openApp, setServiceMode }, 'down');

  await getButton(page, 'Retry').click();

  await expect(getThread(page)).toContainText('Sent');
  expect(await readAgentMessages(company, 'oliver')).toMatchObject([{ body: 'We deliver on Friday' }]);
});

test('a message that timed out is stored once, whenever its request arrives', async ({
  company,
  openApp,
  setServiceMode,
}) => {
  const page = await sendDuringOutage({ company, openApp, setServiceMode }, 'hanging');

  // The button is gone if the held request has already been applied.
  await getButton(page, 'Retry').evaluateAll((buttons) => buttons[0]?.click());

  await expect(getThread(page)).toContainText('Sent');
  expect(await readAgentMessages(company, 'oliver')).toMatchObject([{ body: 'We deliver on Friday' }]);
});
