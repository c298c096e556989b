import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { buildSearchTokens } from '@/domain/search';
import { buildEmptyThread } from '@/domain/team/thread';
import { openTab } from './browserTest';

export const SALES_RECIPIENT = { kind: 'department', id: 'sales' };
export const DENIZ_RECIPIENT = { kind: 'user', id: 'deniz' };

/** Writes a message as the author's phone would, and creates its thread first. Returns the thread's id. */
export async function postTeamMessage(company, authorId: string, recipient, text: string) {
  const { id: threadId, departmentId, memberIds } = buildEmptyThread(authorId, recipient);
  await company.getRef(`threads/${threadId}`).set({ departmentId, memberIds }, { merge: true });
  await company
    .getRef(`threads/${threadId}/messages/${randomUUID()}`)
    .set({ threadId, authorId, text, sentAt: FieldValue.serverTimestamp() });
  return threadId;
}

/** Adds up to 500 users without a department, named `Member 000` and so on, in one batch. */
export async function addMembers(company, memberCount: number) {
  const template = await company.readDocument('users/emre');
  const batch = company.getRef('users/emre').firestore.batch();
  for (const index of range(memberCount)) {
    const digits = String(index).padStart(3, '0');
    const name = `Member ${digits}`;
    batch.set(company.getRef(`users/member-${digits}`), {
      ...template,
      name,
      sortName: name.toLowerCase(),
      searchTokens: buildSearchTokens({ texts: [name] }),
      departmentIds: [],
      extensionId: null,
      extensionNumber: `7${digits}`,
    });
  }
  await batch.commit();
}

/** Finds a row or a hub card by the first part of its label. */
export function getRow(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title},`) });
}

export async function openHubCard(page: Page, title: string) {
  await openTab(page, 'More');
  await getRow(page, title).click();
}
