import Big from 'big.js';
import { groupBy, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { idSchema, makeNullable, nameSchema } from '../fields';
import { amountSchema, currencySchema } from '../money';
import { recordSchema } from './record';

export const proposalStatusSchema = z.enum(['draft', 'sent', 'accepted', 'rejected']);
export type ProposalStatus = z.infer<typeof proposalStatusSchema>;
export const OPEN_PROPOSAL_STATUSES: readonly ProposalStatus[] = ['draft', 'sent'];

const moneySchema = z.object({ amount: amountSchema, currency: currencySchema });
export type Money = z.infer<typeof moneySchema>;

export const proposalInputSchema = moneySchema.extend({
  customerId: idSchema,
  title: nameSchema,
  status: proposalStatusSchema,
});

export const proposalSchema = recordSchema.extend({ ...proposalInputSchema.shape, ownerId: makeNullable(z.string()) });
export type Proposal = z.infer<typeof proposalSchema>;

/** Returns one exact total per currency, ordered by currency code. */
export function sumByCurrency(values: readonly Money[]): Money[] {
  const totals = Object.entries(groupBy(values, ({ currency }) => currency)).map(([currency, group]) => ({
    amount: group.reduce((total, { amount }) => total.plus(amount), new Big(0)).toFixed(2),
    currency,
  }));
  return sortBy(totals, ['currency']);
}
