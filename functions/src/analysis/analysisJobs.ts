import { FieldValue, Timestamp, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { callSchema, type Call } from '@/domain/calls/call';
import { userSchema } from '@/domain/directory/user';
import { getErrorCode } from '@/domain/errors';
import type { Language } from '@/domain/fields';
import { firestore, getDocumentRef, readCompany, readDocument } from '../core/firestore';
import { readFile } from '../files/fileStore';
import { analyzeRecording } from './analysisEndpoint';
import { analysisJobSchema } from './analysisJob';
import type { Analysis } from './summaryPrompt';

const RETRY_DELAYS_MS = [1, 5, 30, 120, 720].map((minutes) => minutes * 60_000);

export function getAnalysisJobRef(companyId: string, callId: string): DocumentReference {
  return getDocumentRef(companyId, `analysisJobs/${callId}`);
}

export function enqueueAnalysis(transaction: Transaction, companyId: string, callId: string): void {
  transaction.set(getAnalysisJobRef(companyId, callId), { createdAt: FieldValue.serverTimestamp() });
}

type AnalysisFields = Pick<Call, 'recordingKey' | 'recordingDurationSec' | 'summary' | 'sentiment' | 'analysisState'>;

export function updateAnalysisFields(
  transaction: Transaction,
  callRef: DocumentReference,
  fields: Partial<AnalysisFields>,
): void {
  transaction.update(callRef, { ...fields, updatedAt: FieldValue.serverTimestamp() });
}

async function readAgentLanguage(companyId: string, userId: string | null): Promise<Language> {
  const agent = userId ? await readDocument(getDocumentRef(companyId, `users/${userId}`), userSchema) : null;
  return (agent ?? (await readCompany(companyId))).language;
}

/** Ends in `ready` or `failed`, and schedules a retry if an outage was the cause. A repeated run never replaces a summary. */
export async function runAnalysisJob(companyId: string, callId: string): Promise<void> {
  const callRef = getDocumentRef(companyId, `calls/${callId}`);
  const call = await readDocument(callRef, callSchema);
  if (!call?.recordingKey || call.analysisState === 'ready') return;

  const language = await readAgentLanguage(companyId, call.userId);
  let analysis: Analysis | null = null;
  let isOutage = false;
  try {
    analysis = await analyzeRecording(await readFile(call.recordingKey), { companyId, language });
  } catch (error) {
    isOutage = getErrorCode(error) === 'unavailable';
    warn('Call analysis failed', { companyId, callId, cause: String(error) });
  }

  await firestore.runTransaction(async (transaction) => {
    const currentCall = await readDocument(callRef, callSchema, transaction);
    if (!currentCall || currentCall.analysisState === 'ready') return;
    const jobRef = getAnalysisJobRef(companyId, callId);
    const job = isOutage ? await readDocument(jobRef, analysisJobSchema, transaction) : null;
    updateAnalysisFields(transaction, callRef, { ...analysis, analysisState: analysis ? 'ready' : 'failed' });

    if (!job || job.retryAt !== null) return;
    const delayMs = RETRY_DELAYS_MS[job.retryCount];
    if (delayMs)
      transaction.update(jobRef, {
        retryCount: job.retryCount + 1,
        retryAt: Timestamp.fromMillis(Date.now() + delayMs),
      });
  });
}
