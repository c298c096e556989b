import { defineQuery } from '../query';
import { callSchema } from './call';
import { callBackSchema } from './callBack';
import type { CallFilter } from './callView';
import { callReportSchema } from './report';

/** `viewerKeys` comes from `listViewerKeys`. The result includes live calls, whose `endedAt` is null. */
function defineHistoryQuery(filter: CallFilter) {
  return defineQuery({
    path: 'calls',
    schema: callSchema,
    parameters: { viewerKeys: [`audiences.${filter}`, 'array-contains-any'] },
    orderBy: [['startedAt', 'desc']],
    pageSize: 30,
  });
}

export const queryCalls = defineHistoryQuery('all');
export const queryIncomingCalls = defineHistoryQuery('incoming');
export const queryOutgoingCalls = defineHistoryQuery('outgoing');
export const queryMissedCalls = defineHistoryQuery('missed');

export const queryExpiredCalls = defineQuery({
  path: 'calls',
  schema: callSchema,
  parameters: { before: ['expiresAt', '<'] },
  orderBy: [['expiresAt', 'asc']],
  pageSize: 200,
  isCollectionGroup: true,
});

export const queryEarlyReports = defineQuery({
  path: 'earlyCallReports',
  schema: callReportSchema,
  parameters: { before: ['receivedAt', '<'] },
  orderBy: [['receivedAt', 'asc']],
  pageSize: 200,
  isCollectionGroup: true,
});

export const queryCallBacks = defineQuery({
  path: 'callBacks',
  schema: callBackSchema,
  filters: [['isOpen', '==', true]],
  parameters: { departmentIds: ['departmentId', 'in'] },
  orderBy: [['lastMissedAt', 'desc']],
  pageSize: 20,
});

export const queryCallBacksByNumber = defineQuery({
  path: 'callBacks',
  schema: callBackSchema,
  filters: [['isOpen', '==', true]],
  parameters: { number: ['number', '=='] },
  pageSize: 50,
});
