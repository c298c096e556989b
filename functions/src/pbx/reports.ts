import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';
import { callSchema, type Call } from '@/domain/calls/call';
import { callReportSchema, type CallReport } from '@/domain/calls/report';
import { answerCall, endCall } from '@/domain/calls/transitions';
import type { Company } from '@/domain/directory/company';
import { getCompanyRef, getDocumentRef } from '../core/firestore';
import { runOptimisticTransaction, type OptimisticTransaction } from '../core/optimisticTransaction';
import { getCallRef, saveCall } from './callStore';
import { findExtension } from './extensions';

export function getEarlyReportRef(companyId: string, callId: string): DocumentReference {
  return getDocumentRef(companyId, `earlyCallReports/${callId}`);
}

async function findAnswererId(companyId: string, call: Call, extension: string): Promise<string | null> {
  const attempt = call.attempts.find((candidate) => candidate.extension === extension);
  return (attempt ?? (await findExtension(companyId, extension)))?.userId ?? null;
}

async function applyReport(companyId: string, call: Call, { answer, end }: Partial<CallReport>): Promise<Call> {
  const now = Date.now();
  const answered = answer ? answerCall(call, await findAnswererId(companyId, call, answer.extension), now) : call;
  return end ? endCall(answered, end, now) : answered;
}

/** Applies an answer or an end to its call. Returns null, and keeps the report, when the call is not known yet. */
export function saveReport(companyId: string, callId: string, report: Partial<CallReport>): Promise<Call | null> {
  const callRef = getCallRef(companyId, callId);
  const earlyReportRef = getEarlyReportRef(companyId, callId);
  return runOptimisticTransaction(async (transaction) => {
    const stored = await transaction.read(callRef, callSchema);
    if (stored) return saveCall(transaction, companyId, stored, await applyReport(companyId, stored, report));

    await transaction.prefetch([earlyReportRef]);
    transaction.ensureAbsent(callRef);
    transaction.write(earlyReportRef, { ...report, receivedAt: FieldValue.serverTimestamp() });
    return null;
  });
}

/** Fetches what `readOrBuildCall` reads first. */
export function prefetchCall(transaction: OptimisticTransaction, companyId: string, callId: string): Promise<void> {
  return transaction.prefetch([
    getCallRef(companyId, callId),
    getEarlyReportRef(companyId, callId),
    getCompanyRef(companyId),
  ]);
}

/** Returns the stored call, or else the one that `buildCall` makes, with the reports that came before it applied. */
export async function readOrBuildCall(
  transaction: OptimisticTransaction,
  companyId: string,
  callId: string,
  buildCall: (company: Company) => Promise<Call>,
): Promise<{ stored: Call | null; call: Call }> {
  const callRef = getCallRef(companyId, callId);
  const earlyReportRef = getEarlyReportRef(companyId, callId);
  await prefetchCall(transaction, companyId, callId);
  const stored = await transaction.read(callRef, callSchema);
  if (stored) return { stored, call: stored };

  const company = await transaction.readCompany(companyId);
  const earlyReport = await transaction.read(earlyReportRef, callReportSchema);
  transaction.ensureAbsent(earlyReportRef);
  return { stored, call: await applyReport(companyId, await buildCall(company), earlyReport ?? {}) };
}
