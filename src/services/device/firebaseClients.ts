import { initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '@/domain/action';
import { secureStorage } from './secureStorage';

// The React Native build of firebase/auth exports this function, but the package's typings describe its web build.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export function createFirebaseClients(options: FirebaseOptions) {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(secureStorage) }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
