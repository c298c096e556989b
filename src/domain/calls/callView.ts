import { compact, uniq } from 'es-toolkit';
import type { Access } from '../linking/access';
import { isInternalCall, type Call } from './call';

export interface CallView extends Pick<Call, 'direction' | 'outcome' | 'remoteNumber'> {
  /** The other end of an internal call. */
  teammateId: string | null;
}

interface CallEnd {
  userId: string | null;
  extension: string;
}

/** Returns the two ends of an internal call at the time when `viewerId` joined it. */
function getEndsAtJoin(call: Call, viewerId: string | null): Record<'caller' | 'callee', CallEnd> {
  const ends = {
    caller: { userId: call.userId, extension: call.fromNumber },
    callee: { userId: call.calleeId, extension: call.remoteNumber },
  };
  if (viewerId === call.userId || viewerId === call.calleeId) return ends;
  const joinIndex = call.transfers.findIndex(({ toUserId }) => toUserId === viewerId);
  for (const { fromUserId, toUserId, toExtension } of call.transfers.slice(0, joinIndex + 1)) {
    const transferredEnd = fromUserId === ends.caller.userId ? 'caller' : 'callee';
    ends[transferredEnd] = { userId: toUserId, extension: toExtension };
  }
  return ends;
}

/** Returns `call` as the user `viewerId` sees it: an internal call is incoming, and may be missed, for its callee. */
export function getCallView(call: Call, viewerId: string | null): CallView {
  const { direction, outcome, remoteNumber } = call;
  if (!isInternalCall(call)) return { direction, outcome, remoteNumber, teammateId: null };
  const { caller, callee } = getEndsAtJoin(call, viewerId);
  if (viewerId !== callee.userId)
    return { direction, outcome, remoteNumber: callee.extension, teammateId: callee.userId };
  const isMissed = call.endedAt !== null && call.answeredAt === null;
  return {
    direction: 'in',
    outcome: isMissed ? 'missed' : outcome,
    remoteNumber: caller.extension,
    teammateId: caller.userId,
  };
}

interface OtherAgent {
  relation: 'from' | 'to' | 'by';
  userId: string | null;
}

/** Returns the other party to the viewer's last transfer of `call`, or else the teammate who handled it last. */
export function findOtherAgent(call: Call, viewerId: string): OtherAgent | null {
  const transfer =
    call.transfers.findLast(({ fromUserId, toUserId }) => fromUserId === viewerId || toUserId === viewerId) ??
    call.transfers.at(-1);
  if (transfer?.toUserId === viewerId) return { relation: 'from', userId: transfer.fromUserId };
  if (transfer) return { relation: 'to', userId: transfer.toUserId };
  return call.userId === viewerId || isInternalCall(call) ? null : { relation: 'by', userId: call.userId };
}

/** Returns the other end of a live internal call, which a transfer changes. */
export function getConnectedTeammateId(call: Call, viewerId: string): string | null {
  const { teammateId } = getCallView(call, viewerId);
  return teammateId && (call.connectedUserIds.find((userId) => userId !== viewerId) ?? teammateId);
}

export type CallFilter = 'all' | 'incoming' | 'outgoing' | 'missed';

/** No id starts with `@`, so a user's key never equals a department's, which is its id. */
function toUserKey(userId: string): string {
  return `@${userId}`;
}

/** Returns the `viewerKeys` argument of the call queries: the user's own key and those of their departments. */
export function listViewerKeys({ userId, departmentIds }: Pick<Access, 'userId' | 'departmentIds'>): string[] {
  return [toUserKey(userId), ...departmentIds];
}

/**
 * Returns, for each history filter, the keys of the viewers whose list holds `call`.
 * Stored on the call, it lets one query cover a user's departments and own calls, and the rules check it.
 */
export function buildAudiences(call: Call): Record<CallFilter, string[]> {
  const viewers = [
    ...compact([call.departmentId]).map((key) => ({ key, view: getCallView(call, null) })),
    ...uniq(compact([...call.participantIds, call.calleeId])).map((userId) => ({
      key: toUserKey(userId),
      view: getCallView(call, userId),
    })),
  ];
  const listKeys = (isListed: (view: CallView) => boolean) =>
    viewers.filter(({ view }) => isListed(view)).map(({ key }) => key);
  return {
    all: listKeys(() => true),
    incoming: listKeys((view) => view.direction === 'in'),
    outgoing: listKeys((view) => view.direction === 'out'),
    missed: listKeys((view) => view.outcome === 'missed'),
  };
}
