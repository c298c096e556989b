import { FieldValue, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { z } from 'zod';
import { callSchema, type Call } from '@/domain/calls/call';
import { userSchema } from '@/domain/directory/user';
import { timestampSchema, type Language } from '@/domain/fields';
import { firestore, getDocumentRef, readCompany, readDocument } from '../core/firestore';
import { readFile } from '../files/fileStore';
import { analyzeRecording } from './analysisEndpoint';
import type { Analysis } from './summaryPrompt';

/** `analysisJobs/{callId}`. Creating it starts the analysis; a trigger on calls would fire on every ring as well. */
export const analysisJobSchema = z.object({ id: z.string(), createdAt: timestampSchema });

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

/** Ends in `ready` or `failed`. A repeated run never replaces a summary. */
export async function runAnalysisJob(companyId: string, callId: string): Promise<void> {
  const callRef = getDocumentRef(companyId, `calls/${callId}`);
  const call = await readDocument(callRef, callSchema);
  if (!call?.recordingKey || call.analysisState === 'ready') return;

  const language = await readAgentLanguage(companyId, call.userId);
  let analysis: Analysis | null = null;
  try {
    analysis = await analyzeRecording(await readFile(call.recordingKey), { companyId, language });
  } catch (error) {
    warn('Call analysis failed', { companyId, callId, cause: String(error) });
  }

  await firestore.runTransaction(async (transaction) => {
    const currentCall = await readDocument(callRef, callSchema, transaction);
    if (!currentCall || currentCall.analysisState === 'ready') return;
    updateAnalysisFields(transaction, callRef, { ...analysis, analysisState: analysis ? 'ready' : 'failed' });
  });
}
