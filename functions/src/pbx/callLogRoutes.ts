import { callSchema } from '@/domain/calls/call';
import { AppError } from '@/domain/errors';
import { getDocumentRef, requireDocument } from '../core/firestore';
import { defineRoute, idParamsSchema } from '../core/route';
import { createDownloadLink } from '../files/fileStore';
import { defineChangeFeed } from '../panel/changeFeed';

const FEED_FIELDS = [
  'direction',
  'fromNumber',
  'toNumber',
  'userId',
  'calleeId',
  'transferredToId',
  'departmentId',
  'customerId',
  'leadId',
  'attempts',
  'startedAt',
  'answeredAt',
  'endedAt',
  'outcome',
  'recordingUrl',
  'recordingKey',
  'recordingDurationSec',
  'summary',
  'sentiment',
  'analysisState',
];

export const callLogRoutes = [
  // The panel stores feed items, so `recordingUrl` is the route below rather than a signed link, which expires.
  defineChangeFeed('calls', FEED_FIELDS, (snapshot) => ({
    ...snapshot.data(),
    recordingUrl: snapshot.get('recordingKey') ? `/v1/calls/${snapshot.id}/recording` : null,
  })),

  defineRoute({
    method: 'GET',
    path: '/v1/calls/:id/recording',
    params: idParamsSchema,
    async handle({ companyId, params: { id } }) {
      const { recordingKey } = await requireDocument(getDocumentRef(companyId, `calls/${id}`), callSchema);
      if (recordingKey === null) throw new AppError('not_found', `id: call ${id} has no recording`);
      const { url, expiresAt } = await createDownloadLink(recordingKey, `call-${id}`);
      return { url, expiresAt: new Date(expiresAt).toISOString() };
    },
  }),
];
