import { createTrigger } from '../core/trigger';
import { FILE_STORE_SECRETS } from '../files/fileStore';
import { analysisApiKey, MAX_ANALYSIS_TIMEOUT_SEC } from './analysisEndpoint';
import { analysisJobSchema } from './analysisJob';
import { runAnalysisJob } from './analysisJobs';

export const onAnalysisJobWritten = createTrigger(
  'analysisJobs/{callId}',
  analysisJobSchema,
  async ({ companyId, after }) => {
    if (after?.retryAt === null) await runAnalysisJob(companyId, after.id);
  },
  {
    secrets: [analysisApiKey, ...FILE_STORE_SECRETS],
    // Leaves a minute to download the recording and store the result.
    timeoutSeconds: MAX_ANALYSIS_TIMEOUT_SEC + 60,
    // Each job holds a few copies of its recording in memory.
    memory: '2GiB',
    concurrency: 4,
  },
);
