import { chunk } from 'es-toolkit';
import { callSchema } from '@/domain/calls/call';
import { toTimeValue } from '@/domain/timeValue';
import { firestore, getDocumentRef, readCollectionGroup, readDocument } from '../core/firestore';
import { analysisJobSchema } from './analysisJob';
import { enqueueAnalysis, getAnalysisJobRef, updateAnalysisFields } from './analysisJobs';
import { choosePendingAction } from './pendingAnalysis';
import { queryDueAnalysisRetries, queryPendingAnalyses } from './queries';

const CONCURRENT_TRANSACTION_COUNT = 25;

function sweepCall(companyId: string, callId: string, now: number): Promise<void> {
  const callRef = getDocumentRef(companyId, `calls/${callId}`);
  return firestore.runTransaction(async (transaction) => {
    const call = await readDocument(callRef, callSchema, transaction);
    if (call?.analysisState !== 'pending') return;
    const job = await readDocument(getAnalysisJobRef(companyId, callId), analysisJobSchema, transaction);
    const action = choosePendingAction(call, job?.createdAt ?? null, now);
    if (action === 'enqueue') enqueueAnalysis(transaction, companyId, callId);
    if (action === 'fail') updateAnalysisFields(transaction, callRef, { analysisState: 'failed' });
  });
}

async function startDueRetries(now: number): Promise<void> {
  const dueJobs = await readCollectionGroup(queryDueAnalysisRetries({ now: toTimeValue(now) }));
  await Promise.all(
    dueJobs.map(({ companyId, item }) => getAnalysisJobRef(companyId, item.id).update({ retryAt: null })),
  );
}

export async function sweepAnalyses(now: number): Promise<void> {
  await startDueRetries(now);
  const pendingCalls = await readCollectionGroup(queryPendingAnalyses({}));
  for (const batch of chunk(pendingCalls, CONCURRENT_TRANSACTION_COUNT)) {
    await Promise.all(batch.map(({ companyId, item }) => sweepCall(companyId, item.id, now)));
  }
}
