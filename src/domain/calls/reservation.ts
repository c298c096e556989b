import { compact, union } from 'es-toolkit';
import type { User } from '../directory/user';
import type { Call } from './call';
import { findRingingAttempt } from './ringOrder';

/** Returns the users whose phones `call` occupies. */
export function listReservedUserIds(call: Call): string[] {
  return call.endedAt === null ? union(call.connectedUserIds, compact([findRingingAttempt(call)?.userId])) : [];
}

function findReservation(call: Call | null, userId: string): User['activeCall'] {
  if (!call?.expiresAt || !listReservedUserIds(call).includes(userId)) return null;
  return { callId: call.id, expiresAt: call.expiresAt };
}

interface CallChange {
  before: Call | null;
  after: Call;
  /** The call that waits on hold while `after` is a consultation. */
  held: Call | null;
}

/** Returns the user's `activeCall` after a change to one call. A reservation by another call is never released. */
export function getReservation(
  { id, activeCall }: Pick<User, 'id' | 'activeCall'>,
  { before, after, held }: CallChange,
  now: number,
): User['activeCall'] {
  const reservation = findReservation(after, id);
  const hasJoined = reservation !== null && findReservation(before, id) === null;
  const isOnAnotherCall = activeCall !== null && activeCall.callId !== after.id && activeCall.expiresAt > now;
  if (isOnAnotherCall && !hasJoined) return activeCall;
  return reservation ?? findReservation(held, id);
}
