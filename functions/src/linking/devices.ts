import { randomBytes, randomUUID } from 'node:crypto';
import { FieldValue, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { sipSettingsSchema } from '@/domain/directory/company';
import type { Extension } from '@/domain/directory/extension';
import type { User } from '@/domain/directory/user';
import type { Access } from '@/domain/linking/access';
import type { SipAccount } from '@/domain/linking/actions';
import { deriveUid, getAccessRef } from '../core/access';
import { getDocumentRef, readDocument } from '../core/firestore';
import { getUserRef } from '../core/users';

function getSipPasswordRef(companyId: string, extensionId: string): DocumentReference {
  return getDocumentRef(companyId, `sipPasswords/${extensionId}`);
}

export function buildAccess(companyId: string, user: User, deviceId: string): Access {
  return { companyId, userId: user.id, deviceId, role: user.role, departmentIds: user.departmentIds };
}

/** Makes a new device the only one with access to the user's data and SIP account. Returns its id. */
export function grantDeviceAccess(
  transaction: Transaction,
  companyId: string,
  extension: Extension,
  user: User,
): string {
  const deviceId = randomUUID();
  transaction.set(getAccessRef(companyId, user.id), buildAccess(companyId, user, deviceId));
  transaction.set(getSipPasswordRef(companyId, extension.id), { password: randomBytes(24).toString('hex') });
  transaction.update(getDocumentRef(companyId, `extensions/${extension.id}`), {
    deviceId,
    linkedAt: FieldValue.serverTimestamp(),
    status: 'linked',
  });
  return deviceId;
}

/** Cuts the extension's device off from data, callables and SIP. */
export function revokeDeviceAccess(
  transaction: Transaction,
  companyId: string,
  extension: Pick<Extension, 'id' | 'userId'>,
  status: 'unlinked' | 'offline',
): void {
  transaction.delete(getAccessRef(companyId, extension.userId));
  transaction.delete(getSipPasswordRef(companyId, extension.id));
  transaction.delete(getDocumentRef(companyId, `heartbeats/${extension.userId}`));
  transaction.update(getUserRef(companyId, extension.userId), { isOnline: false });
  transaction.update(getDocumentRef(companyId, `extensions/${extension.id}`), {
    deviceId: null,
    linkedAt: null,
    status,
  });
}

/** Returns null when the company has no PBX or the extension has no linked device. */
export async function readSipAccount(
  companyId: string,
  extension: Extension,
  transaction?: Transaction,
): Promise<SipAccount | null> {
  const [settings, secret] = await Promise.all([
    readDocument(getDocumentRef(companyId, 'secrets/sip'), sipSettingsSchema, transaction),
    readDocument(getSipPasswordRef(companyId, extension.id), z.object({ password: z.string() }), transaction),
  ]);
  return settings && secret ? { ...settings, ...secret, extensionNumber: extension.number } : null;
}

export async function createCustomToken(access: Access): Promise<string> {
  // Loaded on demand, to keep it out of the cold start of the other Functions.
  const { getAuth } = await import('firebase-admin/auth');
  return getAuth().createCustomToken(deriveUid(access.companyId, access.userId), access);
}
