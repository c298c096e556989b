import { z } from 'zod';
import { makeNullable, timestampSchema } from '../fields';

/** The CRM record that matched a call's remote number, as it was when the call started. */
export const contactSchema = z.object({
  kind: z.enum(['customer', 'lead']),
  name: z.string(),
  companyName: makeNullable(z.string()),
  lastActivity: makeNullable(
    z.object({
      type: z.enum(['call', 'chat', 'note', 'meeting', 'email']),
      text: z.string(),
      at: timestampSchema,
      userId: makeNullable(z.string()),
    }),
  ),
  openProposals: z
    .array(
      z.object({
        id: z.string(),
        title: z.string(),
        amount: z.string(),
        currency: z.string(),
        status: z.enum(['draft', 'sent', 'accepted', 'rejected']),
      }),
    )
    .default([]),
  /** Null for a customer, and for a lead of another department. */
  lead: makeNullable(
    z.object({
      status: z.enum(['new', 'contacted', 'qualified', 'won', 'lost']),
      source: z.enum(['web_form', 'chatbot']),
      message: z.string(),
    }),
  ),
});
export type Contact = z.infer<typeof contactSchema>;
