import { connectAuthEmulator, type Auth } from 'firebase/auth';
import { connectFunctionsEmulator, type Functions } from 'firebase/functions';
import type { Backend } from '@/services/backend';
import { createFirebaseBackend } from '@/services/firebase/firebaseBackend';
import { PORTS, PROJECT_ID } from './ports';

export const EMULATOR_OPTIONS = { projectId: PROJECT_ID, apiKey: 'emulator' };

export function createEmulatorBackend(
  { auth, functions }: { auth: Auth; functions: Functions },
  host: string,
): Backend {
  connectAuthEmulator(auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(functions, host, PORTS.functions);
  return createFirebaseBackend({
    auth,
    functions,
    firestoreSettings: { host: `${host}:${PORTS.firestore}`, ssl: false },
  });
}
