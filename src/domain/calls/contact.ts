import { z } from 'zod';
import { activitySchema } from '../customers/activity';
import { customerSchema } from '../customers/customer';
import { proposalSchema } from '../customers/proposal';
import { makeNullable } from '../fields';
import { leadSchema } from '../leads/lead';

/** The CRM record that matched a call's remote number, as it was when the call started. */
export const contactSchema = z.object({
  kind: z.enum(['customer', 'lead']),
  name: z.string(),
  companyName: makeNullable(z.string()),
  lastActivity: makeNullable(activitySchema.pick({ type: true, text: true, at: true, userId: true, callId: true })),
  /** The latest ten. The count and the totals cover them all. */
  openProposals: z
    .array(proposalSchema.pick({ id: true, title: true, amount: true, currency: true, status: true }))
    .default([]),
  openProposalCount: customerSchema.shape.openProposalCount,
  openProposalTotals: customerSchema.shape.openProposalTotals,
  /** Null for a customer, and for a lead of another department. */
  lead: makeNullable(leadSchema.pick({ status: true, source: true, message: true })),
});
export type Contact = z.infer<typeof contactSchema>;
