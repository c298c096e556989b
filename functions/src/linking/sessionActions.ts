import type { Transaction } from 'firebase-admin/firestore';
import { extensionSchema, type Extension } from '@/domain/directory/extension';
import { userSchema } from '@/domain/directory/user';
import { AppError } from '@/domain/errors';
import type { Access } from '@/domain/linking/access';
import {
  endSessionAction,
  getServerTimeAction,
  getSipAccountAction,
  refreshTokenAction,
} from '@/domain/linking/actions';
import { handleAction, type ActionHandler } from '../core/callable';
import { firestore, getDocumentRef, requireDocument } from '../core/firestore';
import { getUserRef } from '../core/users';
import { createCustomToken, readSipAccount, revokeDeviceAccess } from './devices';

/** Checks the device again inside `transaction`, so that a concurrent relink cannot be read or undone. */
async function readOwnExtension({ companyId, userId, deviceId }: Access, transaction: Transaction): Promise<Extension> {
  const user = await requireDocument(getUserRef(companyId, userId), userSchema, transaction);
  const extensionRef = getDocumentRef(companyId, `extensions/${user.extensionId}`);
  const extension = await requireDocument(extensionRef, extensionSchema, transaction);
  if (extension.deviceId !== deviceId) throw new AppError('unauthenticated', 'This device is not linked');
  return extension;
}

export const sessionActions: ActionHandler[] = [
  handleAction(getServerTimeAction, async () => Date.now()),

  handleAction(refreshTokenAction, async (_, access) => ({ token: await createCustomToken(access), access })),

  handleAction(getSipAccountAction, (_, caller) =>
    firestore.runTransaction(
      async (transaction) => readSipAccount(caller.companyId, await readOwnExtension(caller, transaction), transaction),
      { readOnly: true },
    ),
  ),

  handleAction(endSessionAction, ({ mode }, caller) =>
    firestore.runTransaction(async (transaction) => {
      const extension = await readOwnExtension(caller, transaction);
      revokeDeviceAccess(transaction, caller.companyId, extension, mode === 'unlink' ? 'unlinked' : 'offline');
      return null;
    }),
  ),
];
