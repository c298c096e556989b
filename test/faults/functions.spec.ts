import { buildEmptyThread } from '@/domain/team/thread';
import { CALL_RENEWAL_INTERVAL_MS } from '@/domain/calls/actions';
import { getButton, getVisibleText } from '@test/support/browserTest';
import { getThread, sendText } from '@test/support/chatScreens';
import { answerCall, ringIn, waitUntilRoutable } from '@test/support/phoneTest';
import { getRow, openHubCard } from '@test/support/team';
import { advanceUntilVisible, expect, FAILURE_MODES, getAlert, test } from './faultTest';

for (const mode of FAILURE_MODES) {
  test.describe(`while the Functions are ${mode}`, () => {
    test('a starting app says that it cannot ring, then registers', async ({ company, openApp, setServiceMode }) => {
      const page = await openApp('deniz');

      await setServiceMode('functions', mode);
      await page.reload();
      await expect(page.getByRole('tablist')).toBeVisible();
      await advanceUntilVisible(getAlert(page, 'Phone system unreachable'));

      await setServiceMode('functions', 'up');
      await advanceUntilVisible(getVisibleText(page, 'Registered'));
      await waitUntilRoutable(company, 'deniz');
    });

    test('the first message to a teammate is kept for Retry', async ({ company, openApp, setServiceMode }) => {
      const page = await openApp('deniz');
      await openHubCard(page, 'Team');
      await page.getByRole('radio', { name: 'Members' }).click();
      await getRow(page, 'Emre Koç').click();

      await setServiceMode('functions', mode);
      await sendText(page, 'Are the chairs in?');
      await advanceUntilVisible(getAlert(page, 'Not sent'));

      await setServiceMode('functions', 'up');
      await getButton(page, 'Retry').click();
      await expect(getThread(page)).toContainText('Sent');
      const thread = buildEmptyThread('deniz', { kind: 'user', id: 'emre' });
      expect(await company.readCollection(`threads/${thread.id}/messages`)).toMatchObject([
        { text: 'Are the chairs in?' },
      ]);
    });
  });
}

test('a call’s renewal that failed is repeated before the next is due', async ({
  company,
  openPhone,
  setServiceMode,
}) => {
  const page = await openPhone('deniz');
  const call = await ringIn(company);
  await answerCall(page);
  await expect.poll(call.readLog).toMatchObject({ connectedUserIds: ['deniz'] });
  const readExpiry = async () => (await call.readLog()).expiresAt.toMillis();
  const initialExpiry = await readExpiry();

  await setServiceMode('functions', 'down');
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.postData()?.includes('renewCall')),
    page.clock.fastForward(CALL_RENEWAL_INTERVAL_MS),
  ]);
  await setServiceMode('functions', 'up');

  await expect.poll(readExpiry).toBeGreaterThan(initialExpiry);
});
