import { pick } from 'es-toolkit';
import type { z } from 'zod';
import { companySchema } from '@/domain/directory/company';
import { extensionSchema, type Extension } from '@/domain/directory/extension';
import { userSchema, type OwnUserFields } from '@/domain/directory/user';
import { setLanguage } from '@/i18n/i18n';
import { parseStoredJson } from '@/lib/json';
import type { Unsubscribe } from '@/services/backend';
import { reportUnexpectedError } from '@/services/errorReporting';
import { updateDocument } from '@/sync/companyDatabase';
import { useLiveDocument } from '@/sync/useLiveDocument';
import { watchDocument } from '@/sync/watchDocument';
import { getSession, sessionSchema, updateSession, type Session } from './sessionStore';
import { readUserEntry, writeUserEntry } from './userStorage';

const PROFILE_ENTRY = 'profile';
const profileSchema = sessionSchema.pick({ user: true, company: true });

/** Returns the user and company as last seen, which is newer than the copy stored with the session. */
export function readSavedProfile(): z.infer<typeof profileSchema> | null {
  return parseStoredJson(readUserEntry(PROFILE_ENTRY), profileSchema);
}

function saveProfile(changes: Partial<Session>): void {
  updateSession(changes);
  setLanguage(getSession().user.language);
  writeUserEntry(PROFILE_ENTRY, JSON.stringify(pick(getSession(), ['user', 'company']))).catch(reportUnexpectedError);
}

/** Keeps the session's user and company, and the app's language, current. */
export function startProfileSync(): Unsubscribe {
  const { user: initialUser } = getSession();
  setLanguage(initialUser.language);
  const stopUser = watchDocument(`users/${initialUser.id}`, userSchema, (user) => user && saveProfile({ user }));
  const stopCompany = watchDocument('', companySchema, (company) => company && saveProfile({ company }));
  return () => {
    stopUser();
    stopCompany();
  };
}

/** Applies `changes` on this device at once. The promise settles when the server has accepted them. */
export function updateOwnUser(changes: Partial<OwnUserFields>): Promise<void> {
  const { user } = getSession();
  saveProfile({ user: { ...user, ...changes } });
  return updateDocument(`users/${user.id}`, changes);
}

export function useOwnExtension(): Extension | null {
  return useLiveDocument(`extensions/${getSession().extensionId}`, extensionSchema).item;
}
