import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '@/domain/action';
import { redeemLinkCodeAction } from '@/domain/linking/actions';
import { HOST } from '@dev/addresses';
import { createEmulatorBackend, EMULATOR_OPTIONS } from '@dev/emulatorBackend';

const CALL_TIMEOUT_MS = 80_000;

/** A phone without screens: the app's real Firebase adapter, not yet linked. */
export function createPhoneClient() {
  const app = initializeApp(EMULATOR_OPTIONS, randomUUID());
  const backend = createEmulatorBackend(
    { auth: initializeAuth(app), functions: getFunctions(app, FUNCTIONS_REGION) },
    HOST,
  );
  return {
    ...backend,
    callAction: (action, input = {}) =>
      backend.callFunction(action.callable, { action: action.name, input }, CALL_TIMEOUT_MS),
    close: () => deleteApp(app),
  };
}

/** Links a new phone client to `userId`, replacing any previous one. */
export async function linkPhoneClient(company, userId: string) {
  const client = createPhoneClient();
  const { code } = await company.createLinkCode(userId);
  const { token, ...session } = await client.callAction(redeemLinkCodeAction, { code, attemptSecret: randomUUID() });
  await client.signIn(token);

  const toAbsolutePath = (path: string) => `companies/${company.companyId}/${path}`;
  return {
    ...client,
    session,
    toAbsolutePath,
    fetchDocument: (path: string) => client.database.fetchDocument(toAbsolutePath(path)),
    setDocument: (path: string, fields) => client.database.setDocument(toAbsolutePath(path), fields),
    updateDocument: (path: string, fields) => client.database.updateDocument(toAbsolutePath(path), fields),
  };
}
