import { expect, getButton, getVisibleText, openTab, test } from '@test/support/browserTest';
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
} from '@test/support/chatScreens';
import { getTrayAlerts, setAppState } from '@test/support/notifications';

test('taking over from the bot makes the chat mine, stops the bot and shows teammates who has it', async ({
  company,
  openApp,
}) => {
  const [page, teammatePage] = await Promise.all([openApp('deniz'), openApp('emre')]);
  await openTab(teammatePage, 'Chats');
  await startChat(company, 'Hannah Price', { status: 'bot' });
  await postMessage(company, 'hannah', 'Welcome!', 'bot');

  await openChat(page, 'Hannah Price');
  await expect(getThread(page).getByText(/^Bot · \d\d:\d\d$/)).toBeVisible();
  await getButton(page, 'Take over').click();
  await expect(getThread(page).getByText(/^You took over from the bot/)).toBeVisible();
  expect(await company.readDocument('chats/hannah')).toMatchObject({ status: 'mine', assigneeId: 'deniz' });

  const lateReply = await company.sendRequest('site', 'PUT', '/v1/chats/hannah/messages/late', {
    sender: 'bot',
    body: 'Late',
  });
  expect(lateReply.status).toBe(409);
  await sendText(page, 'Deniz here.');
  await expect(getThread(page).getByText(/^You · .* · Sent$/)).toBeVisible();
  const { messages } = await company.callApi('site', 'GET', '/v1/chats/hannah');
  expect(messages.flatMap(({ body }) => body ?? [])).toEqual(['Hello', 'Welcome!', 'Deniz here.']);

  await expect(getChatRow(teammatePage, 'Hannah Price')).toHaveAccessibleName(
    'Hannah Price, Taken, Deniz Aksoy, Deniz: Deniz here.',
  );
  await getChatRow(teammatePage, 'Hannah Price').click();
  await expect(teammatePage.getByText('Deniz Aksoy has this chat.')).toBeVisible();
  await expect(getButton(teammatePage, 'Take over').or(getComposer(teammatePage))).toHaveCount(0);
});

test('of two agents who take over at once, the second is told the name of the first', async ({ company, openApp }) => {
  const [denizPage, emrePage] = await Promise.all([openApp('deniz'), openApp('emre'), startChat(company, 'Elif Kaya')]);
  await Promise.all([openChat(denizPage, 'Elif Kaya'), openChat(emrePage, 'Elif Kaya')]);
  // Each commit is held until both transactions have read the chat as free.
  const heldCommits = [];
  for (const page of [denizPage, emrePage]) {
    await page.route(COMMIT_URL_PATTERN, (route) =>
      heldCommits.length < 2 ? heldCommits.push(route) : route.continue(),
    );
    await getButton(page, 'Take over').click();
  }
  await expect.poll(() => heldCommits.length).toBe(2);
  await Promise.all(heldCommits.map((route) => route.continue()));

  await expect.poll(async () => (await company.readDocument('chats/elif')).status).toBe('mine');
  const { assigneeId } = await company.readDocument('chats/elif');
  const [winnerPage, loserPage, winnerName] =
    assigneeId === 'deniz' ? [denizPage, emrePage, 'Deniz Aksoy'] : [emrePage, denizPage, 'Emre Koç'];
  await expect(loserPage.getByText(`Already taken by ${winnerName}`)).toBeVisible();
  await expect(getComposer(winnerPage)).toBeVisible();
  await expect(getComposer(loserPage)).toHaveCount(0);
});

test('a manager’s reassignment refuses the agent’s messages and loses none of their text', async ({
  company,
  openApp,
}) => {
  const [page, managerPage] = await Promise.all([openOwnChat({ company, openApp }), openApp('selin')]);
  // The manager prepares first, because a held commit times out.
  await openChat(managerPage, 'Oliver Bennett');
  await chooseMenuItem(managerPage, 'Chat actions', 'Reassign');
  const heldCommits = [];
  await page.route(COMMIT_URL_PATTERN, (route) => heldCommits.push(route));
  await sendText(page, 'The price is 8,900.');
  await getComposer(page).fill('And delivery');
  await expect.poll(() => heldCommits.length).toBe(1);

  await managerPage.getByRole('button', { name: 'Emre Koç' }).click();
  await expect(getVisibleText(page, 'With Emre Koç')).toBeVisible();
  await heldCommits[0].continue();

  await expect(getThread(page)).toContainText('Selin Yurt passed the chat to Emre Koç');
  await expect(getThread(page)).toContainText('The price is 8,900.Not sent · This chat is no longer yours');
  await expect(getComposer(page)).toHaveValue('And delivery');
  await expect(getButton(page, 'Send')).toBeDisabled();
  expect(await readAgentMessages(company, 'oliver')).toEqual([]);
});

test('only the owner clears unread messages, and only by seeing them', async ({ company, openApp }) => {
  const [page, managerPage] = await Promise.all([openOwnChat({ company, openApp }), openApp('selin')]);
  const readUnreadCount = async () => (await company.readDocument('chats/oliver')).unread;
  await expect.poll(readUnreadCount).toBe(0);

  await setAppState(page, 'background');
  for (const body of ['One', 'Two', 'Three']) await postMessage(company, 'oliver', body);
  await expect(getTrayAlerts(page)).toContainText(['Three']);
  await getButton(page, 'Back').click();
  await setAppState(page, 'active');
  await openChat(managerPage, 'Oliver Bennett');
  await expect(getThread(managerPage)).toContainText('Three');
  await expect(page.getByRole('tab', { name: 'Chats, 1' })).toBeVisible();
  await expect(getChatRow(page, 'Oliver Bennett')).toHaveAccessibleName(/3 unread/);
  expect(await readUnreadCount()).toBe(3);

  await getChatRow(page, 'Oliver Bennett').click();
  await expect.poll(readUnreadCount).toBe(0);
  await getButton(page, 'Back').click();
  await expect(getChatRow(page, 'Oliver Bennett')).toHaveAccessibleName('Oliver Bennett, Mine, You, Three');
  await expect(page.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
  await expect(getTrayAlerts(page)).toHaveCount(0);
});

test('a chat that is handed back or closed can be taken over again', async ({ company, openApp }) => {
  const page = await openOwnChat({ company, openApp });
  await chooseMenuItem(page, 'Chat actions', 'Hand back to the queue');
  await expect(getThread(page)).toContainText('You handed the chat back to the queue');
  await getButton(page, 'Take over').click();

  await chooseMenuItem(page, 'Close chat', 'Close chat');
  await expect(getThread(page)).toContainText('You closed the chat');
  await expect(getButton(page, 'Take over').or(getComposer(page))).toHaveCount(0);

  await postMessage(company, 'oliver', 'One more question');
  await getButton(page, 'Take over').click();
  await expect(getComposer(page)).toBeVisible();
});

test('a chat is passed to a teammate, who passes it to another department', async ({ company, openApp }) => {
  const [page, teammatePage] = await Promise.all([openOwnChat({ company, openApp }), openApp('emre')]);
  await chooseMenuItem(page, 'Chat actions', 'Pass to a teammate');
  await page.getByRole('button', { name: 'Emre Koç' }).click();

  await openChat(teammatePage, 'Oliver Bennett');
  await expect(getThread(teammatePage)).toContainText('Deniz Aksoy passed the chat to you');
  await chooseMenuItem(teammatePage, 'Chat actions', 'Pass to a department');
  await getButton(teammatePage, 'Support').click();

  await expect(getVisibleText(teammatePage, 'Another department has this chat')).toBeVisible();
  expect(await company.readDocument('chats/oliver')).toMatchObject({ departmentId: 'support', status: 'waiting' });
});
