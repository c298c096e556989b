import { runSweep } from '@dev/stack/sweep';
import {
  disconnectServer,
  dropReply,
  expect,
  getVisibleText,
  openTab,
  test,
  VIEWPORTS,
  waitUntilStored,
} from '@test/support/browserTest';
import { deliverMail, deliverMailThread, readSentMail, setMailEnabled } from '@test/support/mailbox';

const MAIL_FUNCTION_URL = '**/europe-west1/mail';
/** Longer than the time for which a listener outlives its screen. */
const LISTENER_RELEASE_DELAY_MS = 25_000;

const getThreadRow = (page, subject: string) => page.getByRole('button', { name: subject });

async function openInbox(openApp, options?) {
  const page = await openApp('deniz', options);
  await page.goto('/more/inbox');
  return page;
}

async function sendReply(page, text: string) {
  await page.getByLabel('Write a reply').fill(text);
  await page.getByRole('button', { name: 'Send reply' }).click();
}

test('with the mail add-on off, Inbox shows a notice and loads no threads', async ({ company, openApp }) => {
  await deliverMail(company, { from: 'elif@customer.example', subject: 'Hidden', text: 'Hello' });
  const page = await openApp('deniz');
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await page.goto('/more/inbox');

  await expect(getVisibleText(page, 'The mail add-on is off')).toBeVisible();
  expect(requestedUrls.filter((url) => url.endsWith('/mail'))).toEqual([]);
});

test('an empty inbox says so, and new mail appears without a refresh', async ({ company, openApp }) => {
  const page = await openInbox(openApp);
  await setMailEnabled(company, true);
  await expect(getVisibleText(page, 'No mail yet')).toBeVisible();

  await deliverMail(company, { from: 'elif@customer.example', subject: 'First order', text: 'Hello' });
  await runSweep();

  await expect(getThreadRow(page, 'First order')).toHaveAccessibleName(/Unread$/);
  await expect(page.getByRole('tab', { name: 'More, 1' })).toBeVisible();
});

test('a long thread opens at its latest message, and shows the earlier ones on request', async ({
  company,
  openApp,
}) => {
  await setMailEnabled(company, true);
  await deliverMailThread(company, 'Delivery', 12);
  const page = await openInbox(openApp);

  await getThreadRow(page, 'Delivery').click();
  await expect(getVisibleText(page, '12 messages')).toBeVisible();
  await expect(getVisibleText(page, 'Question 12')).toBeInViewport();

  await page.getByRole('button', { name: 'Earlier messages' }).click();
  await expect(getVisibleText(page, 'Question 1')).toBeVisible();
});

test('a hidden inbox does not ask for new mail until it is shown again', async ({ company, openApp }) => {
  await setMailEnabled(company, true);
  const page = await openApp('deniz');
  await page.clock.install();
  await page.goto('/more/inbox');
  await expect(getVisibleText(page, 'No mail yet')).toBeVisible();
  await openTab(page, 'Calls');
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeHidden();
  await page.clock.runFor(LISTENER_RELEASE_DELAY_MS);
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await deliverMail(company, { from: 'elif@customer.example', subject: 'First order', text: 'Hello' });
  await runSweep();
  await expect(page.getByRole('tab', { name: 'More, 1' })).toBeVisible();
  expect(requestedUrls.filter((url) => url.endsWith('/mail'))).toEqual([]);

  await openTab(page, 'More');
  await expect(getThreadRow(page, 'First order')).toBeVisible();
});

test.describe('with mail', () => {
  test.use({ sampleSets: 'mail' });

  test('a thread opens beside the list, is marked read, and folds its quoted text', async ({ openApp }) => {
    const page = await openInbox(openApp, { viewport: VIEWPORTS.tablet });
    await getThreadRow(page, 'Devis, version 2').click();
    await expect(page.getByRole('button', { name: 'Mesures de l’atelier.csv' })).toBeVisible();
    await expect(getThreadRow(page, 'Devis, version 2')).not.toHaveAccessibleName(/Unread$/);
    await expect(page.getByText('Deniz Aksoy a écrit')).toBeHidden();

    await page.getByRole('button', { name: 'Show quoted text' }).click();

    await expect(page.getByText('Deniz Aksoy a écrit')).toBeVisible();
  });

  test('an attachment downloads under its name', async ({ openApp }) => {
    const page = await openInbox(openApp);
    await getThreadRow(page, 'Devis, version 2').click();
    const response = page
      .context()
      .waitForEvent('response', (candidate) => 'content-disposition' in candidate.headers());

    await page.getByRole('button', { name: 'Mesures de l’atelier.csv' }).click();

    expect(decodeURIComponent((await response).headers()['content-disposition'])).toContain('Mesures de l’atelier.csv');
  });

  test('a reply names its Reply-To recipient first, and is sent once although its acknowledgement is lost', async ({
    company,
    openApp,
  }) => {
    const page = await openInbox(openApp);
    await getThreadRow(page, 'Toplu alım fiyatı').click();
    await expect(page.getByText('Reply to Elif Kaya <elif@customer.example>')).toBeVisible();
    await page.route(MAIL_FUNCTION_URL, async (route) => {
      if (route.request().postDataJSON().data.action !== 'sendMailReply') return route.continue();
      await dropReply(route);
    });
    await sendReply(page, 'Yüzde on indirim yapabiliriz.');
    await expect(page.getByText('Your draft is kept.')).toBeVisible();

    await page.unroute(MAIL_FUNCTION_URL);
    await page.getByRole('button', { name: 'Send reply' }).click();

    await expect(page.getByText('2 messages')).toBeVisible();
    await expect(page.getByLabel('Write a reply')).toHaveValue('');
    expect(await readSentMail(company)).toMatchObject({ submissions: [{ recipients: ['elif@customer.example'] }] });
  });

  test('a refused reply says why and keeps the draft across a restart', async ({ company, openApp }) => {
    await deliverMail(company, { from: 'nobody@gone.invalid', subject: 'Old address', text: 'Hello' });
    const page = await openInbox(openApp);
    await getThreadRow(page, 'Old address').click();

    await sendReply(page, 'Are you there?');
    await expect(page.getByText('The mail server refused this address.')).toBeVisible();
    await page.reload();

    await expect(page.getByLabel('Write a reply')).toHaveValue('Are you there?');
  });

  test('switching the add-on off removes the threads from the screen and from storage', async ({
    company,
    openApp,
  }) => {
    const page = await openInbox(openApp);
    const readStorage = () => page.evaluate(() => JSON.stringify(sessionStorage));
    await expect.poll(readStorage).toContain('Fatura bilgileri');

    await setMailEnabled(company, false);

    await expect(getVisibleText(page, 'The mail add-on is off')).toBeVisible();
    await expect.poll(readStorage).not.toMatch(/Fatura bilgileri|Devis/);
  });

  test('offline, the list opens from the cache', async ({ openApp }) => {
    const page = await openInbox(openApp);
    await waitUntilStored(page, 'Fatura bilgileri');
    await disconnectServer(page);

    await page.reload();

    await expect(page.getByRole('alert').filter({ hasText: 'Offline' })).toBeVisible();
    await expect(getThreadRow(page, 'Fatura bilgileri')).toBeVisible();
  });

  test('a failed load offers Retry', async ({ openApp }) => {
    const page = await openApp('deniz');
    await page.route(MAIL_FUNCTION_URL, (route) => route.abort());
    await page.goto('/more/inbox');
    await expect(page.getByText('This didn’t load')).toBeVisible();

    await page.unroute(MAIL_FUNCTION_URL);
    await page.getByRole('button', { name: 'Retry' }).click();

    await expect(getThreadRow(page, 'Fatura bilgileri')).toBeVisible();
  });
});
