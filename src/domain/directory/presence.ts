import { z } from 'zod';
import { timestampSchema } from '../fields';
import type { Availability, User } from './user';

export const HEARTBEAT_INTERVAL_MS = 30_000;
/** Three missed heartbeats. */
export const HEARTBEAT_TIMEOUT_MS = 90_000;

/** `heartbeats/{userId}`. No phone listens to it, so a heartbeat costs one write whatever the team's size. */
export const heartbeatSchema = z.object({ id: z.string(), at: timestampSchema });

export type Presence = Availability | 'on_call' | 'offline';

export function getPresence(user: Pick<User, 'isOnline' | 'availability' | 'activeCall'>, now: number): Presence {
  if (user.activeCall && user.activeCall.expiresAt > now) return 'on_call';
  if (user.availability === 'off_shift') return 'off_shift';
  return user.isOnline ? user.availability : 'offline';
}
