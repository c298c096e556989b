import {
  disconnectServer,
  expect,
  getButton,
  getVisibleText,
  listLabelsInVisualOrder,
  openTab,
  reconnectServer,
  test,
  VIEWPORTS,
  waitUntilStored,
} from '@test/support/browserTest';
import {
  chooseMenuItem,
  getChatRow,
  getComposer,
  getThread,
  openOwnChat,
  postMessage,
  startChat,
  takeOverChat,
} from '@test/support/chatScreens';
import { refuseReads } from '@test/support/refuseReads';

const listVisitorNames = async (rows) => (await listLabelsInVisualOrder(rows)).map((label) => label.split(',')[0]);

test('chats appear live, longest wait first, with counts for each filter', async ({ company, openApp }) => {
  const page = await openApp('deniz');
  await openTab(page, 'Chats');
  await expect(getVisibleText(page, 'No open chats')).toBeVisible();

  await startChat(company, 'Zoe Support', { departmentId: 'support', messages: [] });
  await startChat(company, 'Elif Kaya');
  await startChat(company, 'Hannah Price', { status: 'bot' });
  await startChat(company, 'Camille Laurent');
  const rows = page.getByRole('button', { name: /, Unassigned, / });
  await expect.poll(() => listVisitorNames(rows)).toEqual(['Elif Kaya', 'Camille Laurent', 'Hannah Price']);
  await expect(page.getByRole('radio')).toHaveText(['Open3', 'Waiting2', 'Mine0', 'Bot1', 'Closed0']);
  await expect(page.getByRole('tab', { name: 'Chats, 2' })).toBeVisible();

  const waitTime = rows.first().getByText(/^\d:\d\d$/);
  await expect(waitTime).not.toHaveText(await waitTime.innerText());

  await page.getByRole('radio', { name: 'Bot' }).click();
  await expect(rows).toHaveText([/Hannah Price/]);
  await page.getByRole('radio', { name: 'Mine' }).click();
  await expect(getVisibleText(page, 'No chats with you')).toBeVisible();
  await getButton(page, 'Show open chats').click();
  await expect(rows).toHaveCount(3);
});

test('on a tablet each chat has its own draft, and the selection survives rotation', async ({ company, openApp }) => {
  await startChat(company, 'Elif Kaya');
  const page = await openOwnChat({ company, openApp }, { viewport: VIEWPORTS.tablet });
  await expect(getButton(page, 'Product card')).toBeVisible();
  await getComposer(page).fill('₺8,900');
  await takeOverChat(page, 'Elif Kaya');
  await expect(getComposer(page)).toHaveValue('');
  await getChatRow(page, 'Oliver Bennett').click();
  await expect(getComposer(page)).toHaveValue('₺8,900');

  await page.setViewportSize({ width: 600, height: 960 });
  await expect(getButton(page, 'Back')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Oliver Bennett' })).toBeVisible();

  await page.setViewportSize(VIEWPORTS.tablet);
  await expect(getChatRow(page, 'Elif Kaya')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Oliver Bennett' })).toBeVisible();
  await expect(getComposer(page)).toHaveValue('₺8,900');
});

test('after a restart offline, the chat and its draft are back and sending waits for the server', async ({
  company,
  openApp,
}) => {
  await startChat(company, 'Elif Kaya');
  const page = await openOwnChat({ company, openApp });
  await getComposer(page).fill('Half a reply');
  await waitUntilStored(page, 'mirror/chats/oliver/messages');
  await waitUntilStored(page, '"status":"mine"');
  await disconnectServer(page);
  await page.reload();

  await expect(getVisibleText(page, 'You’re offline. You can send when you reconnect.')).toBeVisible();
  await expect(getThread(page)).toContainText('Hello');
  await expect(getComposer(page)).toHaveValue('Half a reply');
  await expect(getButton(page, 'Send')).toBeDisabled();
  await expect(getButton(page, 'Attach')).toBeDisabled();

  await getButton(page, 'Back').click();
  await openTab(page, 'Chats');
  await getChatRow(page, 'Elif Kaya').click();
  await expect(getVisibleText(page, 'Not saved on this phone')).toBeVisible();
  await expect(getButton(page, 'Take over')).toBeDisabled();

  await postMessage(company, 'elif', 'Anyone there?');
  await reconnectServer(page);
  await expect(getThread(page)).toContainText('Anyone there?');
  await expect(getButton(page, 'Take over')).toBeEnabled();
});

test('a swipe takes a chat over and opens it, and its menu leads to the lead form', async ({ company, openApp }) => {
  const [page] = await Promise.all([openApp('deniz'), startChat(company, 'Elif Kaya')]);
  await openTab(page, 'Chats');
  await getChatRow(page, 'Elif Kaya').hover({ position: { x: 40, y: 40 } });
  const { y } = await getChatRow(page, 'Elif Kaya').boundingBox();
  await page.mouse.down();
  await page.mouse.move(300, y + 40, { steps: 10 });
  await page.mouse.up();
  await expect(getComposer(page)).toBeVisible();

  await chooseMenuItem(page, 'Chat actions', 'Make a lead');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Elif Kaya');
});

test('a link to a chat that does not exist says so', async ({ openApp }) => {
  const page = await openApp('deniz');
  await page.goto('/chat/unknown');
  await expect(getVisibleText(page, 'This chat doesn’t exist')).toBeVisible();
});

test('a list that fails to load recovers with Retry', async ({ company, openApp }) => {
  const [page] = await Promise.all([openApp('deniz'), startChat(company, 'Elif Kaya')]);
  const allowReads = await refuseReads(page, 'chats');
  await openTab(page, 'Chats');
  await expect(getVisibleText(page, 'This didn’t load')).toBeVisible();
  await allowReads();
  await getButton(page, 'Retry').click();
  await expect(getChatRow(page, 'Elif Kaya')).toBeVisible();
});
