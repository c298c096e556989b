import { GrpcStatus } from 'firebase-admin/firestore';
import { AppError } from '@/domain/errors';
import type { Access } from '@/domain/linking/access';
import { openThreadAction } from '@/domain/team/actions';
import { buildEmptyThread, getThreadPath, type Recipient } from '@/domain/team/thread';
import { assertDepartmentMember } from '../core/access';
import { handleAction } from '../core/callable';
import { assertReferenceExists, getDocumentRef } from '../core/firestore';
import { hasGrpcStatus } from '../core/grpcStatus';

async function assertValidRecipient(caller: Access, { kind, id }: Recipient): Promise<void> {
  if (kind === 'department') return assertDepartmentMember(caller, id);
  if (id === caller.userId) throw new AppError('invalid_argument', 'id: must not be the caller');
  await assertReferenceExists('id', getDocumentRef(caller.companyId, `users/${id}`));
}

export const openThreadHandler = handleAction(openThreadAction, async (recipient, caller) => {
  await assertValidRecipient(caller, recipient);
  const { id: threadId, ...fields } = buildEmptyThread(caller.userId, recipient);
  try {
    await getDocumentRef(caller.companyId, getThreadPath(threadId)).create(fields);
  } catch (error) {
    if (!hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS)) throw error;
  }
  return { threadId };
});
