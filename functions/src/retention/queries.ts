import { z } from 'zod';
import { defineQuery } from '@/domain/query';

function defineOldRecordsQuery(path: string, timeField: string) {
  return defineQuery({
    path,
    schema: z.object({ id: z.string() }),
    parameters: { before: [timeField, '<'] },
    orderBy: [[timeField, 'asc']],
    pageSize: 5000,
    isCollectionGroup: true,
  });
}

export const queryOldLinkCodes = defineOldRecordsQuery('linkCodes', 'expiresAt');
export const queryOldMailReplies = defineOldRecordsQuery('mailReplies', 'startedAt');
export const queryOldAnalysisJobs = defineOldRecordsQuery('analysisJobs', 'createdAt');
