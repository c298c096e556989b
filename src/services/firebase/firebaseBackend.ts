import { signInWithCustomToken, signOut, type Auth } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  setLogLevel,
  terminate,
  type FirestoreSettings,
} from 'firebase/firestore';
import {
  initializeFirestore as initializeFirestoreLite,
  setLogLevel as setLiteLogLevel,
} from 'firebase/firestore/lite';
import { httpsCallable, type Functions } from 'firebase/functions';
import type { Backend } from '../backend';
import { rethrowAsAppError } from './firebaseErrors';
import { createFirestoreCommits } from './firestoreCommits';
import { createFirestoreDatabase } from './firestoreDatabase';

interface FirebaseClients {
  auth: Auth;
  functions: Functions;
  firestoreSettings?: FirestoreSettings;
}

export function createFirebaseBackend({ auth, functions, firestoreSettings = {} }: FirebaseClients): Backend {
  // The SDK logs each lost connection as an error. The app shows that state and handles every listener error itself.
  setLogLevel('silent');
  setLiteLogLevel('silent');
  // The app's mirror is its cache. By default the SDK would also keep up to 40 MB of documents that no screen shows.
  const createFirestore = () =>
    initializeFirestore(auth.app, {
      ...firestoreSettings,
      localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
    });
  let firestore = createFirestore();

  return {
    database: {
      ...createFirestoreDatabase(() => firestore),
      ...createFirestoreCommits(initializeFirestoreLite(auth.app, firestoreSettings)),
    },

    async callFunction(name, body, timeoutMs) {
      const sendRequest = httpsCallable(functions, name, { timeout: timeoutMs });
      return (await sendRequest(body).catch(rethrowAsAppError)).data;
    },

    async signIn(customToken) {
      await signInWithCustomToken(auth, customToken).catch(rethrowAsAppError);
    },

    isSignedIn: () => auth.currentUser !== null,

    async signOut() {
      const termination = terminate(firestore);
      firestore = createFirestore();
      await Promise.all([termination, signOut(auth)]);
    },
  };
}
