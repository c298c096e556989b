import type { DocumentFields } from '@/services/backend';
import { commitDocument, runTransaction } from './companyDatabase';
import type { OutboxEntry } from './outbox';

/**
 * Delivers an outbox entry as a document of `collectionPath`. It does not use `setDocument`, which the SDK would send
 * again on reconnect, after the user has seen it fail.
 */
export function createMessageDocument(
  collectionPath: string,
  { id, isRetry }: OutboxEntry<unknown>,
  fields: DocumentFields,
): Promise<void> {
  const path = `${collectionPath}/${id}`;
  if (!isRetry) return commitDocument(path, fields);
  return runTransaction(async (transaction) => {
    if (!(await transaction.getDocument(path))) transaction.setDocument(path, fields);
  }, 1);
}
