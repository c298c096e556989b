import { z } from 'zod';

/** `leadCounts/{status}/byDepartment/{departmentId}`: the number of leads from each source. */
export const leadCountsSchema = z.object({ id: z.string(), web_form: z.number(), chatbot: z.number() });
export type LeadCounts = z.infer<typeof leadCountsSchema>;
