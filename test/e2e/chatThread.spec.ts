import { delay, range } from 'es-toolkit';
import { HOST } from '@dev/addresses';
import { expect, getButton, test, VIEWPORTS } from '@test/support/browserTest';
import {
  chooseMenuItem,
  COMMIT_URL_PATTERN,
  getChatRow,
  getComposer,
  getThread,
  openChat,
  openOwnChat,
  postMessage,
  readAgentMessages,
  sendText,
  startChat,
  takeOverChat,
} from '@test/support/chatScreens';

const buildMessage = (chatId, body, sentAt) => ({ chatId, sender: 'visitor', kind: 'text', body, sentAt });

async function addHistory(company, chatId, messageCount) {
  const batch = company.getRef(`chats/${chatId}`).firestore.batch();
  for (const index of range(messageCount)) {
    const sentAt = new Date(Date.now() - (messageCount - index) * 60_000);
    const message = buildMessage(chatId, `Message ${index}`, sentAt);
    batch.set(company.getRef(`chats/${chatId}/messages/history-${index}`), message);
  }
  await batch.commit();
}

const getBubble = (page, text) => getThread(page).getByText(text, { exact: true });
const readAgentTexts = async (company) => (await readAgentMessages(company, 'oliver')).map(({ body }) => body);

/** Node does not resolve the `*.localhost` name that the page uses for the emulator. */
async function replayRequest(request) {
  const url = Object.assign(new URL(request.url()), { hostname: HOST });
  const headers = { authorization: request.headers().authorization };
  const response = await fetch(url, { method: 'POST', headers, body: request.postData() });
  expect(response.status).toBe(200);
}

async function scrollUpTo(page, text) {
  await getThread(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -500);
    await expect(getBubble(page, text)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}

test.describe('a long thread', () => {
  let page;

  test.beforeEach(async ({ company, openApp }) => {
    [page] = await Promise.all([openApp('deniz'), startChat(company, 'Oliver Bennett')]);
    await addHistory(company, 'oliver', 110);
    await takeOverChat(page, 'Oliver Bennett');
    await expect(getThread(page).getByText(/^You took over/)).toBeInViewport();
  });

  test('pages back to its first message with a bounded number of mounted rows', async () => {
    await scrollUpTo(page, 'Message 0');
    expect(
      await getThread(page)
        .getByText(/^Message \d+$/)
        .count(),
    ).toBeLessThan(70);
    await expect(getButton(page, 'Earlier messages')).toHaveCount(0);
    await expect(getButton(page, 'Jump to the latest message')).toBeVisible();

    await sendText(page, 'A reply from far above');
    await expect(getBubble(page, 'A reply from far above')).toBeInViewport();
  });

  test('keeps its last message in view when a keyboard takes half of the screen', async () => {
    await page.setViewportSize({ ...VIEWPORTS.phone, height: 420 });
    await getComposer(page).fill('One\nTwo\nThree\nFour');
    await expect(getThread(page).getByText(/^You took over/)).toBeInViewport();
  });

  test('follows bursts of messages that push the oldest ones out of its page', async ({ company }) => {
    for (const lastBody of ['End of burst 1', 'End of burst 2', 'End of burst 3']) {
      for (const body of ['Tall\n'.repeat(20), 'One', 'Two', 'Three', lastBody]) {
        await company
          .getRef('chats/oliver')
          .collection('messages')
          .add(buildMessage('oliver', body, new Date()));
        await delay(10);
      }
      await expect(getBubble(page, lastBody)).toBeInViewport();
    }
  });

  test('stays in place and offers a jump to new messages when scrolled up', async ({ company }) => {
    await getThread(page).hover();
    await page.mouse.wheel(0, -500);
    await expect(getButton(page, 'Jump to the latest message')).toBeVisible();
    await expect(getBubble(page, 'Message 90')).toBeInViewport();
    for (const body of ['First unseen', 'Second unseen']) await postMessage(company, 'oliver', body);
    await expect(getButton(page, '2 new messages')).toBeVisible();
    await expect(getBubble(page, 'Message 90')).toBeInViewport();

    await getButton(page, '2 new messages').click();
    await expect(getBubble(page, 'Second unseen')).toBeInViewport();
    await expect(getThread(page).getByRole('button', { name: /new message|^Jump/ })).toHaveCount(0);
  });
});

test('a visitor’s text is shown as typed inside its bubble, and can be copied or followed', async ({
  company,
  openApp,
}) => {
  const texts = [
    'W'.repeat(4000),
    '<b>hi</b>',
    'مرحبا، هل لديكم توصيل؟',
    '👍🏽🪑',
    'See https://lodosofis.example/a?b=1.',
  ];
  const permissions = ['microphone', 'notifications', 'clipboard-read', 'clipboard-write'];
  const [page] = await Promise.all([
    openApp('deniz', { permissions }),
    startChat(company, 'Elif Kaya', { messages: texts }),
  ]);
  await openChat(page, 'Elif Kaya');

  for (const text of texts) {
    await expect(getBubble(page, text)).toBeInViewport();
    const rightEdge = await getBubble(page, text).evaluate(
      (element) => element.getBoundingClientRect().x + element.scrollWidth,
    );
    expect(rightEdge).toBeLessThan(VIEWPORTS.phone.width * 0.85);
  }

  await getBubble(page, '<b>hi</b>').hover();
  await page.mouse.down();
  await getButton(page, 'Copy').waitFor();
  await page.mouse.up();
  await getButton(page, 'Copy').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('<b>hi</b>');

  await page
    .context()
    .route('https://lodosofis.example/**', (route) => route.fulfill({ body: '', contentType: 'text/html' }));
  const [linkedPage] = await Promise.all([
    page.context().waitForEvent('page'),
    getThread(page).getByRole('link').click(),
  ]);
  await expect(linkedPage).toHaveURL('https://lodosofis.example/a?b=1');
});

test('messages interrupted by a restart come back as failed, and Retry sends them in order', async ({
  company,
  openApp,
}) => {
  const page = await openOwnChat({ company, openApp });
  // Held in the page, because Chromium can release an intercepted request when its page unloads.
  await page.evaluate((urlPattern) => {
    const sendRequest = window.fetch;
    window.fetch = (url, options) => (urlPattern.test(url) ? new Promise(() => {}) : sendRequest(url, options));
  }, COMMIT_URL_PATTERN);
  await sendText(page, 'First');
  await sendText(page, 'Second');
  await expect(getThread(page).getByText(/^You · .* · Sending…$/)).toBeVisible();

  await page.reload();
  await expect(getBubble(page, 'Not sent')).toBeVisible();
  await getButton(page, 'Retry').click();
  await expect(getThread(page).getByText(/^You · .* · Sent$/)).toBeVisible();
  expect(await readAgentTexts(company)).toEqual(['First', 'Second']);
});

test('a retry after a lost acknowledgement does not double the message', async ({ company, openApp }) => {
  const page = await openOwnChat({ company, openApp });
  const heldCommits = [];
  await page.route(COMMIT_URL_PATTERN, (route) => heldCommits.push(route));
  await sendText(page, 'Only once');
  await expect.poll(() => heldCommits.length).toBe(1);
  await heldCommits[0].abort();
  await page.unroute(COMMIT_URL_PATTERN);
  await expect(getBubble(page, 'Not sent · The server couldn’t be reached')).toBeVisible();

  // The first attempt reaches the server only after Retry was tapped, so no listener can have revealed it.
  await page.route(/documents:batchGet/, async (route) => {
    await replayRequest(heldCommits[0].request());
    await route.continue();
  });
  await Promise.all([page.waitForResponse(COMMIT_URL_PATTERN), getButton(page, 'Retry').click()]);

  await expect(getThread(page).getByText(/^You · .* · Sent$/)).toBeVisible();
  await expect(getBubble(page, 'Only once')).toHaveCount(1);
  expect(await readAgentTexts(company)).toEqual(['Only once']);
});

test('a failed message is flagged in the list, and is never sent once deleted', async ({ company, openApp }) => {
  const page = await openOwnChat({ company, openApp });
  await page.route(COMMIT_URL_PATTERN, (route) => route.abort(), { times: 1 });
  await sendText(page, 'Wrong price');
  await getButton(page, 'Back').click();
  await expect(getChatRow(page, 'Oliver Bennett')).toContainText('Not sent');
  await getChatRow(page, 'Oliver Bennett').click();
  await chooseMenuItem(page, 'Delete', 'Delete');
  await sendText(page, 'Right price');
  await expect.poll(() => readAgentTexts(company)).toEqual(['Right price']);
  await expect(getBubble(page, 'Wrong price')).toHaveCount(0);
});
