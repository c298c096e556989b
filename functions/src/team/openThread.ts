import { AppError } from '@/domain/errors';
import type { Access } from '@/domain/linking/access';
import { openThreadAction } from '@/domain/team/actions';
import { buildEmptyThread, getThreadPath, type Recipient } from '@/domain/team/thread';
import { assertDepartmentMember } from '../core/access';
import { handleAction } from '../core/callable';
import { createDocumentIfAbsent, getDocumentRef } from '../core/firestore';
import { assertUserExists } from '../core/users';

async function assertValidRecipient(caller: Access, { kind, id }: Recipient): Promise<void> {
  if (kind === 'department') return assertDepartmentMember(caller, id);
  if (id === caller.userId) throw new AppError('invalid_argument', 'id: must not be the caller');
  await assertUserExists(caller.companyId, 'id', id);
}

export const openThreadHandler = handleAction(openThreadAction, async (recipient, caller) => {
  await assertValidRecipient(caller, recipient);
  const { id: threadId, ...fields } = buildEmptyThread(caller.userId, recipient);
  await createDocumentIfAbsent(getDocumentRef(caller.companyId, getThreadPath(threadId)), fields);
  return { threadId };
});
