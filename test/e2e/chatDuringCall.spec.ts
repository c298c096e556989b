import { expect } from '@test/support/browserTest';
import { getComposer, getThread, openOwnChat, postMessage } from '@test/support/chatScreens';
import { answerCall, ringIn, test } from '@test/support/phoneTest';

test('a call and a restart lose neither the draft nor the unread mark of a message that came meanwhile', async ({
  company,
  openPhone,
}) => {
  const page = await openOwnChat({ company, openApp: openPhone });
  const readUnreadCount = async () => (await company.readDocument('chats/oliver')).unread;
  await getComposer(page).fill('Half a reply');
  await expect.poll(readUnreadCount).toBe(0);

  await ringIn(company);
  await page.getByRole('button', { name: 'Answer' }).waitFor();
  await postMessage(company, 'oliver', 'Are you there?');
  await answerCall(page);
  await expect(page.getByRole('region', { name: 'Messages', includeHidden: true })).toContainText('Are you there?');
  expect(await readUnreadCount()).toBe(1);

  await page.reload();
  await expect(getComposer(page)).toHaveValue('Half a reply');
  await expect(getThread(page)).toContainText('Are you there?');
});
