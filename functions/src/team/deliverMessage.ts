import { compact } from 'es-toolkit';
import { departmentSchema } from '@/domain/directory/department';
import { queryDepartmentMembers } from '@/domain/directory/queries';
import type { User } from '@/domain/directory/user';
import { getThreadPath, teamThreadSchema, type TeamMessage, type TeamThread } from '@/domain/team/thread';
import { toPreview } from '@/domain/text';
import { firestore, getDocumentRef, readAllPages, readDocument } from '../core/firestore';
import { readUser } from '../core/users';
import { createNotification, type Alert } from '../notifications/notify';
import { recountUnread } from './recountUnread';

/** Makes `message` the thread's preview unless a later one is. Returns the thread, or null when it does not exist. */
function savePreview(companyId: string, { threadId, authorId, text, sentAt }: TeamMessage): Promise<TeamThread | null> {
  const ref = getDocumentRef(companyId, getThreadPath(threadId));
  return firestore.runTransaction(async (transaction) => {
    const thread = await readDocument(ref, teamThreadSchema, transaction);
    if (thread && sentAt > (thread.lastMessageAt ?? 0)) {
      transaction.update(ref, { preview: { authorId, text: toPreview(text) }, lastMessageAt: new Date(sentAt) });
    }
    return thread;
  });
}

async function readMembers(companyId: string, { departmentId, memberIds }: TeamThread): Promise<User[]> {
  if (departmentId !== null) return readAllPages(companyId, queryDepartmentMembers({ departmentId }));
  return compact(await Promise.all(memberIds.map((userId) => readUser(companyId, userId))));
}

async function buildAlert(companyId: string, { departmentId }: TeamThread, message: TeamMessage): Promise<Alert> {
  const [author, department] = await Promise.all([
    readUser(companyId, message.authorId),
    departmentId ? readDocument(getDocumentRef(companyId, `departments/${departmentId}`), departmentSchema) : null,
  ]);
  return {
    kind: 'team_message',
    subjectPath: getThreadPath(message.threadId),
    eventKey: message.id,
    departmentId,
    name: compact([author?.name, department?.name]).join(' · '),
    preview: toPreview(message.text),
  };
}

/** Updates the preview and each member's unread count, and alerts those who have not read `message`. */
export async function deliverTeamMessage(companyId: string, message: TeamMessage): Promise<void> {
  const thread = await savePreview(companyId, message);
  if (!thread) return;
  const [members, alert] = await Promise.all([readMembers(companyId, thread), buildAlert(companyId, thread, message)]);
  await Promise.all(
    members.map(async (member) => {
      const wasUnread = await recountUnread(companyId, member.id, thread, message);
      if (wasUnread && member.id !== message.authorId) await createNotification(companyId, member, alert);
    }),
  );
}
