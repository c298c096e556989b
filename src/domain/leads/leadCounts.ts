import { z } from 'zod';
import type { LeadStatus } from './lead';

/** A department's number of leads from each source, for one status. `id` is the department's. */
export const leadCountsSchema = z.object({ id: z.string(), web_form: z.int(), chatbot: z.int() });

/** Returns the collection of the counts of `status`. */
export function getLeadCountsPath(status: LeadStatus): string {
  return `leadCounts/${status}/byDepartment`;
}
