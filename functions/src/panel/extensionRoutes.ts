import type { z } from 'zod';
import { companySchema } from '@/domain/directory/company';
import { extensionInputSchema, extensionSchema } from '@/domain/directory/extension';
import { queryExtensionByNumber } from '@/domain/directory/queries';
import { userSchema } from '@/domain/directory/user';
import { listEmergencyNumbers } from '@/domain/emergencyNumbers';
import { AppError } from '@/domain/errors';
import { firestore, getCompanyRef, getDocumentRef, readDocument, readQuery, requireDocument } from '../core/firestore';
import { defineRoute, idParamsSchema } from '../core/route';
import { getUserRef } from '../core/users';
import { revokeDeviceAccess } from '../linking/devices';
import { createLinkCode } from '../linking/linkCodes';

const NO_EXTENSION = { extensionId: null, extensionNumber: null };

async function saveExtension(companyId: string, id: string, { userId, number }: z.infer<typeof extensionInputSchema>) {
  const extensionRef = getDocumentRef(companyId, `extensions/${id}`);
  const userRef = getUserRef(companyId, userId);
  await firestore.runTransaction(async (transaction) => {
    const { defaultCountry } = await requireDocument(getCompanyRef(companyId), companySchema, transaction);
    if (listEmergencyNumbers(defaultCountry).includes(number)) {
      throw new AppError('invalid_argument', `number: ${number} is an emergency number in ${defaultCountry}`);
    }
    const user = await readDocument(userRef, userSchema, transaction);
    if (!user || user.deleted) throw new AppError('invalid_argument', `userId: users/${userId} does not exist`);
    if (user.extensionId && user.extensionId !== id) {
      throw new AppError('conflict', `userId: ${userId} already has extension ${user.extensionId}`);
    }
    const [sameNumber] = await readQuery(companyId, queryExtensionByNumber({ number }), transaction);
    if (sameNumber && sameNumber.id !== id) {
      throw new AppError('conflict', `number: ${number} belongs to extension ${sameNumber.id}`);
    }

    const stored = await readDocument(extensionRef, extensionSchema, transaction);
    if (stored && stored.userId !== userId) {
      revokeDeviceAccess(transaction, companyId, stored, 'unlinked');
      transaction.update(getUserRef(companyId, stored.userId), NO_EXTENSION);
    }
    if (stored) transaction.update(extensionRef, { userId, number });
    else transaction.set(extensionRef, { userId, number, deviceId: null, linkedAt: null, status: 'unlinked' });
    transaction.update(userRef, { extensionId: id, extensionNumber: number });
  });
}

async function deleteExtension(companyId: string, id: string) {
  const extensionRef = getDocumentRef(companyId, `extensions/${id}`);
  await firestore.runTransaction(async (transaction) => {
    const stored = await readDocument(extensionRef, extensionSchema, transaction);
    if (!stored) return;
    revokeDeviceAccess(transaction, companyId, stored, 'unlinked');
    transaction.update(getUserRef(companyId, stored.userId), NO_EXTENSION);
    transaction.delete(extensionRef);
  });
}

export const extensionRoutes = [
  defineRoute({
    method: 'PUT',
    path: '/v1/extensions/:id',
    params: idParamsSchema,
    body: extensionInputSchema,
    async handle({ companyId, params: { id }, body }) {
      await saveExtension(companyId, id, body);
      return { id };
    },
  }),
  defineRoute({
    method: 'GET',
    path: '/v1/extensions/:id',
    params: idParamsSchema,
    async handle({ companyId, params: { id } }) {
      const { userId, number, status } = await requireDocument(
        getDocumentRef(companyId, `extensions/${id}`),
        extensionSchema,
      );
      return { id, userId, number, status };
    },
  }),
  defineRoute({
    method: 'DELETE',
    path: '/v1/extensions/:id',
    params: idParamsSchema,
    async handle({ companyId, params: { id } }) {
      await deleteExtension(companyId, id);
      return { id };
    },
  }),
  defineRoute({
    method: 'POST',
    path: '/v1/extensions/:id/link-codes',
    params: idParamsSchema,
    handle: ({ companyId, params: { id } }) => createLinkCode(companyId, id),
  }),
  defineRoute({
    method: 'POST',
    path: '/v1/extensions/:id/unlink',
    params: idParamsSchema,
    async handle({ companyId, params: { id } }) {
      await firestore.runTransaction(async (transaction) => {
        const extension = await requireDocument(
          getDocumentRef(companyId, `extensions/${id}`),
          extensionSchema,
          transaction,
        );
        revokeDeviceAccess(transaction, companyId, extension, 'unlinked');
      });
      return { id, status: 'unlinked' };
    },
  }),
];
