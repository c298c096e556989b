import { getVisibleText, waitUntilStored } from '@test/support/browserTest';
import { getCallRow, logCall } from '@test/support/callLog';
import { startChat } from '@test/support/chatScreens';
import { getAlertBanner } from '@test/support/notifications';
import { answerCall, getCallScreen, ringIn, waitUntilRoutable } from '@test/support/phoneTest';
import { expect, getToast, test } from './faultTest';

const DAY_MS = 86_400_000;

async function setWrongTime(page, offsetDays: number) {
  await page.clock.setSystemTime(Date.now() + offsetDays * DAY_MS);
  await page.clock.fastForward('20');
  await expect(getToast(page, 'This phone’s date or time is wrong')).toBeVisible({ timeout: 45_000 });
}

test('with the clock set ahead, a new chat alerts and a call is timed', async ({ company, openPhone }) => {
  const page = await openPhone('deniz');
  await setWrongTime(page, 3);

  await startChat(company, 'Oliver Bennett');
  await expect(getAlertBanner(page)).toContainText('Oliver Bennett');

  await waitUntilRoutable(company, 'deniz');
  await ringIn(company);
  await answerCall(page);
  await expect(getCallScreen(page).getByText(/^00:\d\d$/)).toBeVisible();
});

test('with the clock set back, dates are right after a restart without the server', async ({
  company,
  openPhone,
  setServiceMode,
}) => {
  const [page] = await Promise.all([
    openPhone('deniz'),
    logCall(company, 'logged', { direction: 'out', outcome: 'busy', minutesAgo: 0 }),
  ]);
  await getCallRow(page, '+90 555 111 22 33').click();
  await waitUntilStored(page, '"id":"logged"');
  await setWrongTime(page, -3);

  await setServiceMode('firestore', 'down');
  await page.reload();

  await expect(getVisibleText(page, /Busy · Today/)).toBeVisible();
});
