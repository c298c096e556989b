import { z } from 'zod';
import { makeNullable } from '../fields';

/** What the PBX has reported about a call. `earlyCallReports/{callId}` keeps it until the call's start is reported. */
export const callReportSchema = z.object({
  id: z.string(),
  answer: makeNullable(z.object({ extension: z.string() })),
  end: makeNullable(z.object({ sipStatus: z.int().optional(), cause: z.int().optional() })),
});
export type CallReport = z.infer<typeof callReportSchema>;
