import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { userSchema, type User } from '@/domain/directory/user';
import { assertReferenceExists, getDocumentRef, readDocument } from './firestore';

export function getUserRef(companyId: string, userId: string): DocumentReference {
  return getDocumentRef(companyId, `users/${userId}`);
}

/** Returns null for a null or unknown `userId`. A removed user is returned with `deleted` set. */
export async function readUser(
  companyId: string,
  userId: string | null,
  transaction?: Transaction,
): Promise<User | null> {
  return userId ? readDocument(getUserRef(companyId, userId), userSchema, transaction) : null;
}

/** Throws `invalid_argument` naming `field` when an optional `userId` is given and is not a current user. */
export async function assertUserExists(companyId: string, field: string, userId?: string | null): Promise<void> {
  if (userId) await assertReferenceExists(field, getUserRef(companyId, userId));
}
