import type { DocumentReference } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';
import { AppError } from '@/domain/errors';
import { accessSchema, isDepartmentManager, isDepartmentMember, type Access } from '@/domain/linking/access';
import { firestore, readDocument } from './firestore';
import { deriveId } from './hash';

/** Returns the Auth uid of a user. Two companies may use the same user id. */
export function deriveUid(companyId: string, userId: string): string {
  return deriveId(companyId, userId);
}

/** The document exists only while the user has a linked phone. */
export function getAccessRef(companyId: string, userId: string): DocumentReference {
  return firestore.doc(`access/${deriveUid(companyId, userId)}`);
}

/** Returns the caller's current access. Throws `unauthenticated` for a signed-out, replaced or removed phone. */
export async function authenticateCaller({ auth }: CallableRequest): Promise<Access> {
  const access = auth ? await readDocument(firestore.doc(`access/${auth.uid}`), accessSchema) : null;
  if (!access || access.deviceId !== auth?.token.deviceId)
    throw new AppError('unauthenticated', 'This device is not linked');
  return access;
}

export function assertDepartmentMember(caller: Access, departmentId: string): void {
  if (!isDepartmentMember(caller, departmentId))
    throw new AppError('forbidden', 'The caller is not in this department');
}

export function assertDepartmentManager(caller: Access, departmentId: string): void {
  if (!isDepartmentManager(caller, departmentId))
    throw new AppError('forbidden', 'The caller does not manage this department');
}
