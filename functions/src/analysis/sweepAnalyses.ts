import { chunk } from 'es-toolkit';
import { callSchema } from '@/domain/calls/call';
import { firestore, getDocumentRef, readCollectionGroup, readDocument } from '../core/firestore';
import { analysisJobSchema, enqueueAnalysis, getAnalysisJobRef, updateAnalysisFields } from './analysisJobs';
import { choosePendingAction } from './pendingAnalysis';
import { queryPendingAnalyses } from './queries';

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

export async function sweepAnalyses(now: number): Promise<void> {
  const pendingCalls = await readCollectionGroup(queryPendingAnalyses({}));
  for (const batch of chunk(pendingCalls, CONCURRENT_TRANSACTION_COUNT)) {
    await Promise.all(batch.map(({ companyId, item }) => sweepCall(companyId, item.id, now)));
  }
}
