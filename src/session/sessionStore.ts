import { pick } from 'es-toolkit';
import { z } from 'zod';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Company } from '@/domain/directory/company';
import type { User } from '@/domain/directory/user';
import type { Access } from '@/domain/linking/access';
import { redeemLinkCodeAction } from '@/domain/linking/actions';

export const sessionSchema = redeemLinkCodeAction.output.omit({ token: true });
export type Session = z.infer<typeof sessionSchema>;

interface SessionState {
  phase: 'restoring' | 'unlinked' | 'linked';
  /** Kept after the session ends, because screens render once more before they unmount. */
  session: Session | null;
  /** True when the server ended the last session: the extension was relinked or unlinked, or the user was removed. */
  wasRevoked: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ phase: 'restoring', session: null, wasRevoked: false }));

function selectSession({ session }: SessionState): Session {
  if (!session) throw new Error('The session was read before this device was linked');
  return session;
}

export function getSession(): Session {
  return selectSession(useSessionStore.getState());
}

export function updateSession(changes: Partial<Session>): void {
  useSessionStore.setState({ session: { ...getSession(), ...changes } });
}

/** Returns the linked user's id, role and departments. */
export function useAccess(): Access {
  return useSessionStore((state) => selectSession(state).access);
}

export function useOwnUser(): User {
  return useSessionStore((state) => selectSession(state).user);
}

/** For rows: unlike `useOwnUser`, it does not render them again whenever a call reserves or releases the user. */
export function useOwnIdentity() {
  return useSessionStore(
    useShallow((state) => pick(selectSession(state).user, ['id', 'name', 'avatarUrl', 'extensionNumber'])),
  );
}

export function useCompany(): Company {
  return useSessionStore((state) => selectSession(state).company);
}
