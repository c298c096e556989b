import { runSweep } from '@dev/stack/sweep';
import { getButton } from '@test/support/browserTest';
import { deliverMail, readSentMail, setMailEnabled } from '@test/support/mailbox';
import { openHubCard } from '@test/support/team';
import { advanceUntilHidden, advanceUntilVisible, expect, FAILURE_MODES, getAlert, getToast, test } from './faultTest';

const getThreadRow = (page, subject: string) => page.getByRole('button', { name: subject });
const deliverOrder = (company, subject: string) =>
  deliverMail(company, { from: 'elif@customer.example', subject, text: 'Hello' });

async function openInbox(company, openApp) {
  await Promise.all([deliverOrder(company, 'First order'), setMailEnabled(company, true)]);
  const page = await openApp('deniz');
  await openHubCard(page, 'Inbox');
  await page.getByRole('heading', { name: 'Inbox' }).waitFor();
  await page.waitForFunction(() => Object.keys(sessionStorage).some((key) => key.endsWith('mail?threads')));
  return page;
}

test('an idle Inbox learns from the sweep that the mailbox is down', async ({ company, openApp, setServiceMode }) => {
  const page = await openInbox(company, openApp);

  await setServiceMode('mailbox', 'down');
  await runSweep();
  await expect(getAlert(page, 'The mailbox can’t be reached')).toBeVisible();

  await setServiceMode('mailbox', 'up');
  await advanceUntilHidden(getAlert(page, 'The mailbox can’t be reached'));
});

for (const mode of FAILURE_MODES) {
  test.describe(`while the mailbox is ${mode}`, () => {
    test('the Inbox keeps its list and says why, then catches up', async ({ company, openApp, setServiceMode }) => {
      const page = await openInbox(company, openApp);

      await setServiceMode('mailbox', mode);
      await Promise.all([page.waitForRequest('**/mail'), page.reload()]);
      await deliverOrder(company, 'Second order');
      await advanceUntilVisible(getAlert(page, 'The mailbox can’t be reached'));
      await expect(getThreadRow(page, 'First order')).toBeVisible();

      await setServiceMode('mailbox', 'up');
      await advanceUntilHidden(getAlert(page, 'The mailbox can’t be reached'));
      await expect(getThreadRow(page, 'Second order')).toBeVisible();
    });

    test('a reply keeps its draft, and is then sent once', async ({ company, openApp, setServiceMode }) => {
      const page = await openInbox(company, openApp);
      await getThreadRow(page, 'First order').click();
      await page.getByLabel('Write a reply').fill('It ships on Friday.');

      await setServiceMode('mailbox', mode);
      await getButton(page, 'Send reply').click();
      await expect(getToast(page, 'Your draft is kept.')).toBeVisible({ timeout: 45_000 });

      await setServiceMode('mailbox', 'up');
      await getButton(page, 'Send reply').click();
      await expect(page.getByLabel('Write a reply')).toHaveValue('');
      expect((await readSentMail(company)).submissions).toMatchObject([
        { source: expect.stringContaining('It ships on Friday.') },
      ]);
    });
  });
}
