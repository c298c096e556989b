import { callSchema } from '@/domain/calls/call';

export const NOW = Date.UTC(2027, 0, 8, 12);

export function buildCall(fields = {}) {
  const number = '+905551112233';
  return callSchema.parse({
    id: 'call',
    direction: 'in',
    fromNumber: number,
    toNumber: '+902125550100',
    remoteNumber: number,
    departmentId: 'sales',
    startedAt: NOW,
    updatedAt: NOW,
    ...fields,
  });
}

export function buildOutgoingCall(fields = {}) {
  return buildCall({
    direction: 'out',
    userId: 'deniz',
    participantIds: ['deniz'],
    connectedUserIds: ['deniz'],
    ...fields,
  });
}

/** Returns a ring candidate who may be rung, unless `changes` to it or to its user prevent that. */
export function buildCandidate(id: string, { isLinked = true, heartbeatAt = NOW, ...changes } = {}) {
  const user = {
    id,
    extensionNumber: '101',
    activeCall: null,
    availability: 'available',
    notificationSettings: { calls: true },
    isOnline: true,
    hasMicrophone: true,
    ...changes,
  };
  return { user, isLinked, heartbeatAt };
}
