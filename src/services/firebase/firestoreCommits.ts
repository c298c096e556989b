import {
  doc,
  runTransaction,
  serverTimestamp,
  setDoc,
  Timestamp,
  type Firestore,
  type Transaction,
} from 'firebase/firestore/lite';
import type { DatabaseCommits, DatabaseTransaction } from '../backend';
import { rethrowAsAppError } from './firebaseErrors';
import { createValueEncoder } from './firestoreValues';

const { encodeFields } = createValueEncoder(serverTimestamp, Timestamp.fromMillis);

function wrapTransaction(firestore: Firestore, transaction: Transaction): DatabaseTransaction {
  return {
    async getDocument(path) {
      const snapshot = await transaction.get(doc(firestore, path));
      return snapshot.exists() ? { id: snapshot.id, fields: snapshot.data(), cursor: null } : null;
    },
    setDocument: (path, fields) => transaction.set(doc(firestore, path), encodeFields(fields)),
    updateDocument: (path, fields) => transaction.update(doc(firestore, path), encodeFields(fields)),
    deleteDocument: (path) => transaction.delete(doc(firestore, path)),
  };
}

/**
 * Runs the writes that must never be queued on Firestore Lite. The full SDK awaits a commit on the queue that also
 * serves its listeners and reconnection, so a commit on a dead connection would stop all live data.
 */
export function createFirestoreCommits(firestore: Firestore): DatabaseCommits {
  return {
    commitDocument: (path, fields) => setDoc(doc(firestore, path), encodeFields(fields)).catch(rethrowAsAppError),

    runTransaction: (run, maxAttempts) =>
      runTransaction(firestore, (transaction) => run(wrapTransaction(firestore, transaction)), { maxAttempts }).catch(
        rethrowAsAppError,
      ),
  };
}
