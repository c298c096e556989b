import { z } from 'zod';
import { callOutcomeSchema } from '../calls/outcome';
import { applyDefault, idSchema, makeNullable, nameSchema, timestampSchema } from '../fields';
import type { SearchFields } from '../search';

export const leadSourceSchema = z.enum(['web_form', 'chatbot']);
export type LeadSource = z.infer<typeof leadSourceSchema>;

export const leadStatusSchema = z.enum(['new', 'contacted', 'qualified', 'won', 'lost']);
export type LeadStatus = z.infer<typeof leadStatusSchema>;

const MAX_CONTACT_LENGTH = 254;
export const MAX_LEAD_MESSAGE_LENGTH = 10_000;

/** Web forms send a field that was left blank as an empty string. */
const optionalTextSchema = makeNullable(z.string().trim().max(MAX_CONTACT_LENGTH)).transform((text) => text || null);

export const leadInputSchema = z.object({
  departmentId: idSchema,
  source: leadSourceSchema,
  name: nameSchema,
  /** The format of `phone` and `email` is not checked, because a visitor's typo must not cost a lead. */
  phone: optionalTextSchema,
  email: optionalTextSchema,
  message: applyDefault(z.string().trim().max(MAX_LEAD_MESSAGE_LENGTH), ''),
  chatId: optionalTextSchema.pipe(idSchema.nullable()),
});
export type LeadInput = z.infer<typeof leadInputSchema>;

const leadCallSchema = z.object({
  callId: z.string(),
  userId: z.string(),
  outcome: callOutcomeSchema,
  startedAt: timestampSchema,
});
export type LeadCall = z.infer<typeof leadCallSchema>;

export const leadSchema = leadInputSchema.extend({
  id: z.string(),
  status: leadStatusSchema,
  assigneeId: makeNullable(z.string()),
  customerId: makeNullable(z.string()),
  /** The department's first lead with the same phone or email. */
  duplicateOfId: makeNullable(z.string()),
  followUpAt: makeNullable(timestampSchema),
  /** Equals `followUpAt` until the server has sent the reminder, and is null afterwards. */
  reminderAt: makeNullable(timestampSchema),
  lastCall: makeNullable(leadCallSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  operationIds: z.array(z.string()).default([]),
});
export type Lead = z.infer<typeof leadSchema>;

export function getLeadPath(leadId: string): string {
  return `leads/${leadId}`;
}

export function getLeadSearchFields({ name, email, phone }: Pick<Lead, 'name' | 'email' | 'phone'>): SearchFields {
  return { texts: [name, email], phones: [phone] };
}
