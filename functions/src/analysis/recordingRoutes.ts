import { warn } from 'firebase-functions/logger';
import { z } from 'zod';
import { callSchema } from '@/domain/calls/call';
import { getErrorCode } from '@/domain/errors';
import { idSchema, makeNullable } from '@/domain/fields';
import { contentTypeSchema } from '@/domain/files/fileRules';
import { firestore, getDocumentRef, requireDocument } from '../core/firestore';
import { defineRoute } from '../core/route';
import { commitUpload, createUploadUrl, deleteFile, deleteUpload } from '../files/fileStore';
import { enqueueAnalysis, updateAnalysisFields } from './analysisJobs';
import { assertRecordingAllowed } from './audioFormats';

const MAX_DURATION_SEC = 24 * 60 * 60;

function getUploadKey(companyId: string, callId: string): string {
  return `${companyId}/recordings/${callId}`;
}

function requireCall(companyId: string, callId: string) {
  return requireDocument(getDocumentRef(companyId, `calls/${callId}`), callSchema);
}

async function storeRecording(companyId: string, callId: string, recordingDurationSec: number | null): Promise<void> {
  const uploadKey = getUploadKey(companyId, callId);
  const callRef = getDocumentRef(companyId, `calls/${callId}`);
  const { key: recordingKey } = await commitUpload(uploadKey, assertRecordingAllowed);

  const isStored = await firestore.runTransaction(async (transaction) => {
    const call = await requireDocument(callRef, callSchema, transaction);
    if (call.recordingKey !== null) return false;
    // The sweep fails a call whose recording is late.
    const analysisState = call.analysisState === 'failed' ? 'pending' : call.analysisState;
    updateAnalysisFields(transaction, callRef, { recordingKey, recordingDurationSec, analysisState });
    if (call.answeredAt !== null) enqueueAnalysis(transaction, companyId, callId);
    return true;
  });

  await (isStored ? deleteUpload(uploadKey) : deleteFile(recordingKey)).catch((error: unknown) =>
    warn('An unused copy of a recording was not deleted', { companyId, callId, cause: String(error) }),
  );
}

export const recordingRoutes = [
  defineRoute({
    method: 'POST',
    path: '/v1/recordings',
    body: z.object({ callId: idSchema, bytes: z.coerce.number().int().min(1), contentType: contentTypeSchema }),
    async handle({ companyId, body: { callId, ...file } }) {
      assertRecordingAllowed(file);
      await requireCall(companyId, callId);
      return { uploadUrl: await createUploadUrl(getUploadKey(companyId, callId), file) };
    },
  }),
  defineRoute({
    method: 'POST',
    path: '/v1/recordings/done',
    body: z.object({ callId: idSchema, durationSec: makeNullable(z.coerce.number().min(0).max(MAX_DURATION_SEC)) }),
    async handle({ companyId, body: { callId, durationSec } }) {
      const hasRecording = async () => (await requireCall(companyId, callId)).recordingKey !== null;
      if (await hasRecording()) return { callId };
      try {
        await storeRecording(companyId, callId, durationSec);
      } catch (error) {
        // A concurrent duplicate of this request may have stored the recording and deleted the upload.
        if (getErrorCode(error) === 'internal' || !(await hasRecording())) throw error;
      }
      return { callId };
    },
  }),
];
