import type { DocumentData, Transaction } from 'firebase-admin/firestore';
import { CUSTOMER_COUNTS_PATH } from '@/domain/customers/customer';
import { leadStatusSchema } from '@/domain/leads/lead';
import { getLeadCountsPath } from '@/domain/leads/leadCounts';
import { MAILBOX_SUMMARY_PATH } from '@/domain/mail/mail';
import { buildDepartmentThread, getThreadPath } from '@/domain/team/thread';
import { WIDGET_SNAPSHOTS_PATH } from '@/domain/widgets/widgetSnapshot';
import { getDocumentRef } from '../core/firestore';

// Phones listen to these documents from the moment they link, so each is created together with its owner.
// Tests depend on it: the emulator can deliver a creation so late that the SDK discards it as outdated.

type InitialDocument = [path: string, fields: DocumentData];

export function listCompanyDocuments(): InitialDocument[] {
  return [
    [CUSTOMER_COUNTS_PATH, { countByLetter: {} }],
    [MAILBOX_SUMMARY_PATH, { version: null, unreadCount: null, latestThread: null }],
  ];
}

export function listDepartmentDocuments(departmentId: string): InitialDocument[] {
  const { id: threadId, ...thread } = buildDepartmentThread(departmentId);
  return [
    [`callBackCounts/${departmentId}`, { openCount: 0 }],
    [`chatCounts/${departmentId}`, { open: 0, waiting: 0, bot: 0, closed: 0 }],
    ...leadStatusSchema.options.map((status): InitialDocument => [
      `${getLeadCountsPath(status)}/${departmentId}`,
      { web_form: 0, chatbot: 0 },
    ]),
    [`${WIDGET_SNAPSHOTS_PATH}/${departmentId}`, { newLeadCount: 0, latestLeads: [] }],
    [getThreadPath(threadId), thread],
  ];
}

export function listUserDocuments(userId: string): InitialDocument[] {
  return [[`userChatCounts/${userId}`, { mine: 0, unread: 0 }]];
}

/** Creates those of `documents` that are absent. It reads, so call it before the transaction's other writes. */
export async function createInitialDocuments(
  transaction: Transaction,
  companyId: string,
  documents: InitialDocument[],
): Promise<void> {
  const snapshots = await transaction.getAll(...documents.map(([path]) => getDocumentRef(companyId, path)));
  for (const [index, [path, fields]] of documents.entries()) {
    if (!snapshots[index]?.exists) transaction.create(getDocumentRef(companyId, path), fields);
  }
}
