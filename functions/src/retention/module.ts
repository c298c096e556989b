import { toTimeValue } from '@/domain/timeValue';
import { deleteCollectionGroupPage } from '../core/deleteDocuments';
import type { ServerModule } from '../core/serverModule';
import { queryOldAnalysisJobs, queryOldLinkCodes, queryOldMailReplies } from './queries';

/** Longer than any retry of a reply or an analysis. Within it, a link code is refused as expired, not as unknown. */
const RECORD_RETENTION_MS = 30 * 24 * 3_600_000;

async function deleteOldRecords(now: number): Promise<void> {
  const before = toTimeValue(now - RECORD_RETENTION_MS);
  const queries = [queryOldLinkCodes, queryOldMailReplies, queryOldAnalysisJobs];
  await Promise.all(queries.map((bindQuery) => deleteCollectionGroupPage(bindQuery({ before }))));
}

export const retentionModule: ServerModule = { sweep: deleteOldRecords };
