import { z } from 'zod';
import { makeNullable, timestampSchema } from '@/domain/fields';

/** `analysisJobs/{callId}`. Writing it starts the analysis; a trigger on calls would fire on every ring as well. */
export const analysisJobSchema = z.object({
  id: z.string(),
  createdAt: timestampSchema,
  retryCount: z.number().default(0),
  /** Set while the job waits for its next attempt. The sweep clears it, which runs the job again. */
  retryAt: makeNullable(timestampSchema),
});
