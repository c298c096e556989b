import { callSchema, isInternalCall, type Call } from '@/domain/calls/call';
import { readDocument } from '../core/firestore';
import { readUser } from '../core/users';
import { saveCallActivity } from '../customers/callerRecord';
import { recordLeadCall } from '../leads/leadCalls';
import { clearNotifications, notifyDepartment, notifyUser, type Alert } from '../notifications/notify';
import { addMissedCall, claimCallBack, clearCallBacks, deriveCallBackId, releaseCallBack } from './callBacks';
import { getCallRef } from './callStore';

/** The alert's `name` is the caller's name or else their number, and is empty for a withheld number. */
async function alertMissedCall(companyId: string, call: Call, callerName: string | undefined): Promise<void> {
  const { id, departmentId, calleeId, fromNumber } = call;
  const alert: Alert = {
    kind: 'call_missed',
    subjectPath: `calls/${id}`,
    eventKey: id,
    departmentId,
    name: callerName ?? fromNumber,
    preview: callerName ? fromNumber : '',
  };
  if (departmentId) await notifyDepartment(companyId, { ...alert, departmentId });
  else if (calleeId) await notifyUser(companyId, calleeId, alert);
}

async function followUpAnsweredCall(companyId: string, call: Call): Promise<void> {
  await Promise.all([
    clearCallBacks(companyId, call.remoteNumber, call.endedAt ?? Date.now()),
    // A call whose end was reported before its answer has been announced as missed.
    call.endedAt !== null && clearNotifications(companyId, `calls/${call.id}`),
  ]);
}

async function followUpMissedCall(companyId: string, call: Call): Promise<void> {
  const teammate = await readUser(companyId, call.userId);
  await Promise.all([
    addMissedCall(companyId, call),
    alertMissedCall(companyId, call, (teammate ?? call.contact)?.name),
  ]);
  // An answer reported at the same moment may have found nothing to clear yet.
  const latest = await readDocument(getCallRef(companyId, call.id), callSchema);
  if (latest?.answeredAt) await followUpAnsweredCall(companyId, latest);
}

async function updateCallBacksAndAlerts(companyId: string, call: Call): Promise<void> {
  const { userId, departmentId, endedAt } = call;
  if (call.answeredAt !== null) return followUpAnsweredCall(companyId, call);
  const isMissedByTeammate = isInternalCall(call) && endedAt !== null && call.calleeId !== userId;
  if (call.outcome === 'missed' || isMissedByTeammate) return followUpMissedCall(companyId, call);
  if (!userId || !departmentId) return;

  // Dialling the number from any screen counts as calling back, until that attempt fails.
  const callBackId = deriveCallBackId(departmentId, call.remoteNumber);
  if (endedAt === null) await claimCallBack(companyId, callBackId, userId);
  else await releaseCallBack(companyId, callBackId, userId);
}

async function updateTimelines(companyId: string, call: Call): Promise<void> {
  const { id: callId, customerId, userId, outcome, startedAt, remoteNumber: phone } = call;
  if (call.endedAt === null || outcome === null || !phone || isInternalCall(call)) return;
  await Promise.all([
    customerId && saveCallActivity(companyId, { customerId, callId, userId, at: startedAt }),
    userId && recordLeadCall(companyId, { phone, callId, userId, outcome, startedAt }),
  ]);
}

/** Brings alerts, call-backs, the customer and the lead in line with `call`. A repeated report runs it again safely. */
export async function followUpCall(companyId: string, call: Call): Promise<void> {
  await Promise.all([updateCallBacksAndAlerts(companyId, call), updateTimelines(companyId, call)]);
}
