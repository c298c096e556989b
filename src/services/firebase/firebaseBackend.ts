import { signInWithCustomToken, signOut, type Auth } from 'firebase/auth';
import { initializeFirestore, setLogLevel, terminate, type FirestoreSettings } from 'firebase/firestore';
import {
  initializeFirestore as initializeFirestoreLite,
  setLogLevel as setLiteLogLevel,
} from 'firebase/firestore/lite';
import { httpsCallable, type Functions } from 'firebase/functions';
import type { Backend } from '../backend';
import { rethrowAsAppError } from './firebaseErrors';
import { createFirestoreDatabase } from './firestoreDatabase';
import { createTransactionRunner } from './firestoreTransactions';

interface FirebaseClients {
  auth: Auth;
  functions: Functions;
  firestoreSettings?: FirestoreSettings;
}

export function createFirebaseBackend({ auth, functions, firestoreSettings = {} }: FirebaseClients): Backend {
  // The SDK logs each lost connection as an error. The app shows that state and handles every listener error itself.
  setLogLevel('silent');
  setLiteLogLevel('silent');
  let firestore = initializeFirestore(auth.app, firestoreSettings);

  return {
    database: {
      ...createFirestoreDatabase(() => firestore),
      runTransaction: createTransactionRunner(initializeFirestoreLite(auth.app, firestoreSettings)),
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
      firestore = initializeFirestore(auth.app, firestoreSettings);
      await Promise.all([termination, signOut(auth)]);
    },
  };
}
