import type { DocumentFields } from '@/services/backend';
import { runTransaction } from './companyDatabase';
import type { OutboxEntry } from './outbox';

/**
 * Delivers an outbox entry as a document of `collectionPath`. It is a transaction because the SDK would send a
 * plain write again on reconnect, after the user has seen it fail. A first attempt reads nothing: one round trip.
 */
export function createMessageDocument(
  collectionPath: string,
  { id, isRetry }: OutboxEntry<unknown>,
  fields: DocumentFields,
): Promise<void> {
  const path = `${collectionPath}/${id}`;
  return runTransaction(async (transaction) => {
    if (isRetry && (await transaction.getDocument(path))) return;
    transaction.setDocument(path, fields);
  }, 1);
}
