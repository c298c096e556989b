import { compact, uniq } from 'es-toolkit';
import type { Access } from '../linking/access';
import { isInternalCall, type Call } from './call';

export interface CallView extends Pick<Call, 'direction' | 'outcome' | 'remoteNumber'> {
  /** The other end of an internal call. */
  teammateId: string | null;
}

/** Returns the user who transferred `call` away. Either end of an internal call can. */
export function getTransferorId(call: Call): string | null {
  const isCallerConnected = call.connectedUserIds.some((userId) => userId === call.userId);
  return isInternalCall(call) && isCallerConnected ? call.calleeId : call.userId;
}

/** Returns `call` as the user `viewerId` sees it: an internal call is incoming, and may be missed, for its callee. */
export function getCallView(call: Call, viewerId: string | null): CallView {
  const { direction, outcome, remoteNumber } = call;
  if (!isInternalCall(call)) return { direction, outcome, remoteNumber, teammateId: null };
  // The recipient of a transfer takes the transferor's end.
  const isRecipient = viewerId !== null && viewerId !== call.userId && viewerId !== call.calleeId;
  const endUserId = isRecipient ? getTransferorId(call) : viewerId;
  if (endUserId !== call.calleeId) return { direction, outcome, remoteNumber, teammateId: call.calleeId };
  const isMissed = call.endedAt !== null && call.answeredAt === null;
  return {
    direction: 'in',
    outcome: isMissed ? 'missed' : outcome,
    remoteNumber: call.fromNumber,
    teammateId: call.userId,
  };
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
