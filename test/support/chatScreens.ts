import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expect, getButton, openTab } from './browserTest';

/** The request that commits a Firestore transaction. */
export const COMMIT_URL_PATTERN = /documents:commit/;

export function postMessage(company, chatId: string, body: string, sender = 'visitor') {
  return company.callApi('site', 'PUT', `/v1/chats/${chatId}/messages/${randomUUID()}`, { sender, body });
}

/** Starts a sales chat through the site API. Its id is the visitor's first name in lower case. */
export async function startChat(company, visitorName: string, { messages = ['Hello'], ...fields } = {}) {
  const chatId = visitorName.split(' ')[0].toLowerCase();
  const chat = { departmentId: 'sales', visitorName, visitorPage: '/chairs', status: 'waiting', ...fields };
  await company.callApi('site', 'PUT', `/v1/chats/${chatId}`, chat);
  for (const body of messages) await postMessage(company, chatId, body);
}

export async function readAgentMessages(company, chatId: string) {
  const messages = await company.readCollection(`chats/${chatId}/messages`);
  return messages.filter(({ sender }) => sender === 'agent').sort((first, second) => first.sentAt - second.sentAt);
}

export const getChatRow = (page: Page, visitorName: string) =>
  page.getByRole('button', { name: new RegExp(`^${visitorName},`) });
export const getThread = (page: Page) => page.getByRole('region', { name: 'Messages' });
export const getComposer = (page: Page) => page.getByRole('textbox', { name: 'Message' });

export async function openChat(page: Page, visitorName: string) {
  await openTab(page, 'Chats');
  await getChatRow(page, visitorName).click();
}

export async function takeOverChat(page: Page, visitorName: string) {
  await openChat(page, visitorName);
  await getButton(page, 'Take over').click();
  await expect(getComposer(page)).toBeVisible();
}

/** Returns Deniz's phone, showing Oliver's chat after taking it over. */
export async function openOwnChat({ company, openApp }, contextOptions = {}): Promise<Page> {
  const [page] = await Promise.all([openApp('deniz', contextOptions), startChat(company, 'Oliver Bennett')]);
  await takeOverChat(page, 'Oliver Bennett');
  return page;
}

export async function sendText(page: Page, text: string) {
  await getComposer(page).fill(text);
  await getButton(page, 'Send').click();
}

/** Presses the button that opens a sheet or a dialog, then one of its items. */
export async function chooseMenuItem(page: Page, buttonName: string, itemName: string) {
  await getButton(page, buttonName).click();
  await page
    .getByRole('dialog')
    .or(page.getByRole('alertdialog'))
    .getByRole('button', { name: itemName, exact: true })
    .click();
}

export async function pickFile(page: Page, openPicker: () => Promise<void>, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles(file);
}
