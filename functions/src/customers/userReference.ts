import { assertReferenceExists, getDocumentRef } from '../core/firestore';

/** Throws `invalid_argument` naming `field` when an optional `userId` is given and is not a current user. */
export async function assertUserExists(companyId: string, field: string, userId?: string | null): Promise<void> {
  if (userId) await assertReferenceExists(field, getDocumentRef(companyId, `users/${userId}`));
}
