import { claimCallBackAction, leaveCallAction, renewCallAction, reportTransferAction } from '@/domain/calls/actions';
import { callSchema, type Call } from '@/domain/calls/call';
import { callBackSchema } from '@/domain/calls/callBack';
import { listReservedUserIds } from '@/domain/calls/reservation';
import { answerCall, closeCall, leaveCall, renewLease, transferCall } from '@/domain/calls/transitions';
import { AppError } from '@/domain/errors';
import type { Access } from '@/domain/linking/access';
import { assertDepartmentMember } from '../core/access';
import { handleAction, type ActionHandler } from '../core/callable';
import { requireDocument } from '../core/firestore';
import { claimCallBack, getCallBackRef } from './callBacks';
import { changeCall, getCallRef } from './callStore';
import { followUpCall } from './followUp';

/** Like `changeCall`, for a call that the caller's phone took part in or is reserved for. */
function changeOwnCall({ companyId, userId }: Access, callId: string, transition: (call: Call) => Call): Promise<Call> {
  return changeCall(companyId, callId, (call) => {
    if (![...call.participantIds, ...listReservedUserIds(call)].includes(userId)) {
      throw new AppError('forbidden', `callId: the caller is not on call ${callId}`);
    }
    return transition(call);
  });
}

async function completeTransfer(caller: Access, callId: string, consultationCallId: string): Promise<void> {
  const { companyId, userId } = caller;
  const consultation = await requireDocument(getCallRef(companyId, consultationCallId), callSchema);
  const { heldCall, calleeId } = consultation;
  if (consultation.userId !== userId || heldCall?.id !== callId || !calleeId) {
    throw new AppError('forbidden', `consultationCallId: the caller did not place it during call ${callId}`);
  }
  if (heldCall.isTransferred) return;
  if (consultation.endedAt !== null && consultation.answeredAt === null) {
    throw new AppError('conflict', 'consultationCallId: the teammate did not answer');
  }

  const now = Date.now();
  const transfer = { fromUserId: userId, toUserId: calleeId, toExtension: consultation.toNumber };
  await changeOwnCall(caller, callId, (call) => {
    if (call.isEndReported && (call.endedAt ?? now) < (consultation.answeredAt ?? consultation.startedAt)) {
      throw new AppError('conflict', 'callId: the call ended before the teammate answered');
    }
    // A transfer implies both answers, whose reports may still be on their way.
    return transferCall(answerCall(call, userId, now), transfer, now);
  });
  await changeCall(companyId, consultationCallId, (call) => ({
    ...closeCall(answerCall(call, calleeId, now), now),
    heldCall: { ...heldCall, isTransferred: true },
  }));
}

export const callActions: ActionHandler[] = [
  handleAction(reportTransferAction, async ({ callId, consultationCallId }, caller) => {
    await completeTransfer(caller, callId, consultationCallId);
    return null;
  }),

  handleAction(renewCallAction, async ({ callId }, caller) => {
    await changeOwnCall(caller, callId, (call) => renewLease(call, Date.now()));
    return null;
  }),

  handleAction(leaveCallAction, async ({ callId }, caller) => {
    const call = await changeOwnCall(caller, callId, (stored) => leaveCall(stored, caller.userId, Date.now()));
    await followUpCall(caller.companyId, call);
    return null;
  }),

  handleAction(claimCallBackAction, async ({ callBackId }, caller) => {
    const { departmentId } = await requireDocument(getCallBackRef(caller.companyId, callBackId), callBackSchema);
    assertDepartmentMember(caller, departmentId);
    return { claimantId: await claimCallBack(caller.companyId, callBackId, caller.userId) };
  }),
];
