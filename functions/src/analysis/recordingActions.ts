import { callSchema } from '@/domain/calls/call';
import { AppError } from '@/domain/errors';
import { getRecordingLinkAction } from '@/domain/recordings/actions';
import { canHearRecording } from '@/domain/recordings/recordingAccess';
import { handleAction } from '../core/callable';
import { getDocumentRef, requireDocument } from '../core/firestore';
import { createDownloadLink } from '../files/fileStore';

export const recordingActions = [
  handleAction(getRecordingLinkAction, async ({ callId }, caller) => {
    const call = await requireDocument(getDocumentRef(caller.companyId, `calls/${callId}`), callSchema);
    if (!canHearRecording(caller, call)) {
      throw new AppError('forbidden', 'The caller neither took part in this call nor manages its department');
    }
    if (call.recordingKey === null) throw new AppError('not_found', `callId: ${callId} has no recording`);
    return createDownloadLink(call.recordingKey, `call-${callId}`);
  }),
];
