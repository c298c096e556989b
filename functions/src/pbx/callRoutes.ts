import { isInternalCall, type Call } from '@/domain/calls/call';
import { findStepAttempt } from '@/domain/calls/ringOrder';
import { toSipDisplayName } from '@/domain/calls/sipHeaders';
import { defineRoute } from '../core/route';
import { followUpCall } from './followUp';
import { routeIncomingCall } from './incomingCalls';
import { prefetchIncomingCall } from './numberLookup';
import { startOutgoingCall } from './outgoingCalls';
import { saveReport } from './reports';
import { answeredRequestSchema, endedRequestSchema, nextRequestSchema, startedRequestSchema } from './requests';

export interface RingReply {
  /** Empty when no phone is to ring. */
  extension: string;
  timeoutSec: number;
  /** Empty for an unknown caller. */
  callerName: string;
  departmentId: string;
}

export interface StartedReply extends RingReply {
  /** The status with which to refuse a call to a teammate who must not be rung; otherwise 0. */
  sipStatus: number;
}

function buildRingReply(call: Call, step: number, callerName: string): RingReply {
  const attempt = call.endedAt === null ? findStepAttempt(call, step) : undefined;
  return {
    extension: attempt?.extension ?? '',
    timeoutSec: attempt ? (call.ringTimeoutSec ?? 0) : 0,
    callerName: toSipDisplayName(callerName),
    departmentId: call.departmentId ?? '',
  };
}

function getRefusalStatus(call: Call): number {
  if (!isInternalCall(call) || findStepAttempt(call, 0)) return 0;
  const isBusy = call.calleeId === call.userId || call.attempts[0]?.skipReason === 'on_call';
  return isBusy ? 486 : 480;
}

export const callRoutes = [
  defineRoute({
    method: 'POST',
    path: '/v1/next',
    body: nextRequestSchema,
    prefetch: ({ companyId, body }, transaction) => prefetchIncomingCall(transaction, companyId, body),
    async handle({ companyId, body }, prefetched) {
      const call = await routeIncomingCall(companyId, body, prefetched);
      await followUpCall(companyId, call);
      return buildRingReply(call, body.step, call.contact?.name ?? '');
    },
  }),
  defineRoute({
    method: 'POST',
    path: '/v1/started',
    body: startedRequestSchema,
    async handle({ companyId, body }): Promise<StartedReply> {
      const { call, user } = await startOutgoingCall(companyId, body);
      await followUpCall(companyId, call);
      return { ...buildRingReply(call, 0, user.name), sipStatus: getRefusalStatus(call) };
    },
  }),
  defineRoute({
    method: 'POST',
    path: '/v1/answered',
    body: answeredRequestSchema,
    async handle({ companyId, body: { callId, ...answer } }) {
      const call = await saveReport(companyId, callId, { answer });
      if (call) await followUpCall(companyId, call);
      return { callId };
    },
  }),
  defineRoute({
    method: 'POST',
    path: '/v1/ended',
    body: endedRequestSchema,
    async handle({ companyId, body: { callId, ...end } }) {
      const call = await saveReport(companyId, callId, { end });
      if (call) await followUpCall(companyId, call);
      return { callId };
    },
  }),
];
