import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  endAt,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query as createQuery,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  updateDoc,
  where,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import type { BoundQuery } from '@/domain/query';
import type { Database, DatabaseCommits, QueryRange, StoredDocument } from '../backend';
import { convertFirebaseError, rethrowAsAppError } from './firebaseErrors';
import { createValueEncoder } from './firestoreValues';

/** Without metadata changes, a listener is not told when the server confirms a cached result. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

const { encodeValue, encodeFields } = createValueEncoder(serverTimestamp, Timestamp.fromMillis);

function decodeSnapshot(snapshot: QueryDocumentSnapshot): StoredDocument {
  return { id: snapshot.id, fields: snapshot.data({ serverTimestamps: 'estimate' }), cursor: snapshot };
}

function decodeOptionalSnapshot(snapshot: DocumentSnapshot): StoredDocument | null {
  return snapshot.exists() ? decodeSnapshot(snapshot) : null;
}

function buildQuery(firestore: Firestore, query: BoundQuery<unknown>, range: QueryRange): Query {
  return createQuery(
    collection(firestore, query.path),
    ...query.filters.map(([field, operator, value]) => where(field, operator, encodeValue(value))),
    ...query.orderBy.map(([field, direction]) => orderBy(field, direction)),
    ...(range.startAfter ? [startAfter(range.startAfter)] : []),
    ...(range.endAt ? [endAt(range.endAt)] : []),
    ...(range.limit ? [limit(range.limit)] : []),
  );
}

/** `getFirestore` returns the current instance, which the backend replaces at sign-out. */
export function createFirestoreDatabase(getFirestore: () => Firestore): Omit<Database, keyof DatabaseCommits> {
  return {
    watchDocument: (path, listener) =>
      onSnapshot(
        doc(getFirestore(), path),
        LISTEN_OPTIONS,
        (snapshot) => listener.onSnapshot(decodeOptionalSnapshot(snapshot), snapshot.metadata.fromCache),
        (error) => listener.onError(convertFirebaseError(error)),
      ),

    watchQuery(query, range, listener) {
      const documents: StoredDocument[] = [];
      return onSnapshot(
        buildQuery(getFirestore(), query, range),
        LISTEN_OPTIONS,
        (snapshot) => {
          for (const change of snapshot.docChanges()) {
            if (change.type !== 'added') documents.splice(change.oldIndex, 1);
            if (change.type !== 'removed') documents.splice(change.newIndex, 0, decodeSnapshot(change.doc));
          }
          listener.onSnapshot([...documents], snapshot.metadata.fromCache);
        },
        (error) => listener.onError(convertFirebaseError(error)),
      );
    },

    fetchDocument: (path) =>
      getDocFromServer(doc(getFirestore(), path)).then(decodeOptionalSnapshot, rethrowAsAppError),

    fetchQuery: (query, range) =>
      getDocsFromServer(buildQuery(getFirestore(), query, range)).then(
        ({ docs }) => docs.map(decodeSnapshot),
        rethrowAsAppError,
      ),

    setDocument: (path, fields) => setDoc(doc(getFirestore(), path), encodeFields(fields)).catch(rethrowAsAppError),

    updateDocument: (path, fields) =>
      updateDoc(doc(getFirestore(), path), encodeFields(fields)).catch(rethrowAsAppError),

    async reconnect() {
      const firestore = getFirestore();
      await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]).catch(rethrowAsAppError);
    },
  };
}
