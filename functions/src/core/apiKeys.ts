import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { AppError } from '@/domain/errors';
import { firestore, getDocumentRef } from './firestore';
import { hashSecret } from './hash';
import type { OptimisticTransaction } from './optimisticTransaction';

export const apiScopeSchema = z.enum(['panel', 'site', 'pbx']);
export type ApiScope = z.infer<typeof apiScopeSchema>;

const apiKeySchema = z.object({ companyId: z.string(), scope: apiScopeSchema });

/** Creates the company's key for `scope` and revokes the previous one. Only the key's hash is stored. */
export async function rotateApiKey(companyId: string, scope: ApiScope): Promise<string> {
  const key = `ahize_${scope}_${randomBytes(32).toString('base64url')}`;
  const hashesRef = getDocumentRef(companyId, 'secrets/apiKeyHashes');
  await firestore.runTransaction(async (transaction) => {
    const previousHash: string | undefined = (await transaction.get(hashesRef)).get(scope);
    if (previousHash) transaction.delete(firestore.doc(`apiKeys/${previousHash}`));
    transaction.create(firestore.doc(`apiKeys/${hashSecret(key)}`), { companyId, scope });
    transaction.set(hashesRef, { [scope]: hashSecret(key) }, { merge: true });
  });
  return key;
}

/** The keys that this instance found valid at their last use. It grants nothing: every request reads its key again. */
const knownKeysByHash = new Map<string, z.infer<typeof apiKeySchema>>();

function hashBearerKey(authorization: string | undefined): string {
  const key = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
  return key ? hashSecret(key) : '';
}

/** Returns the company of a known key, without a read. The key may since have been revoked, but never changes company. */
export function findKnownCompanyId(authorization: string | undefined, scope: ApiScope): string | null {
  const record = knownKeysByHash.get(hashBearerKey(authorization));
  return record?.scope === scope ? record.companyId : null;
}

/** Returns the id of the company that owns the bearer key in `authorization`, or throws `unauthenticated`. */
export async function authenticateApiKey(
  authorization: string | undefined,
  scope: ApiScope,
  transaction: OptimisticTransaction,
): Promise<string> {
  const hash = hashBearerKey(authorization);
  const record = hash ? await transaction.read(firestore.doc(`apiKeys/${hash}`), apiKeySchema) : null;
  if (record) knownKeysByHash.set(hash, record);
  else knownKeysByHash.delete(hash);
  if (record?.scope !== scope) throw new AppError('unauthenticated', `Authorization: expected a valid ${scope} key`);
  return record.companyId;
}
