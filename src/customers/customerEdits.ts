import { activityTextSchema, type Activity } from '@/domain/customers/activity';
import { buildCustomerIndexFields, type Customer, type CustomerContact } from '@/domain/customers/customer';
import type { Proposal } from '@/domain/customers/proposal';
import { parseInput } from '@/domain/errors';
import { SERVER_TIME, toTimeValue } from '@/domain/timeValue';
import { getNow } from '@/lib/clock';
import { createId } from '@/services/ids';
import { getSession } from '@/session/sessionStore';
import { enqueueEdit } from '@/sync/editQueue';
import { buildOwnedRecordEdit, buildRecordEdit, type RecordChange } from './recordEdit';

// Each function resolves once its edit is stored on the device. `original` is null for a new record.

export type ProposalValues = Pick<Proposal, 'title' | 'amount' | 'currency' | 'status'>;
export type ActivityValues = Pick<Activity, 'type' | 'text' | 'at'>;
type RecordKey = { id: string; customerId: string };

const TOMBSTONE = { deleted: true };

async function enqueueOwnedChange(change: RecordChange): Promise<void> {
  const edit = buildOwnedRecordEdit(change, getSession().access.userId);
  if (edit) await enqueueEdit(edit);
}

async function enqueueChange(change: RecordChange): Promise<void> {
  const edit = buildRecordEdit(change);
  if (edit) await enqueueEdit(edit);
}

export function saveCustomer(id: string, original: Customer | null, values: CustomerContact): Promise<void> {
  const derived = { ...buildCustomerIndexFields(values), ...(!original && { createdAt: SERVER_TIME }) };
  return enqueueOwnedChange({ path: `customers/${id}`, customerId: id, original, values, derived });
}

export function deleteCustomer(original: Customer): Promise<void> {
  return enqueueOwnedChange({ path: `customers/${original.id}`, customerId: original.id, original, values: TOMBSTONE });
}

export function saveProposal({ id, customerId }: RecordKey, original: Proposal | null, values: ProposalValues) {
  const derived = original ? {} : { customerId };
  return enqueueOwnedChange({ path: `proposals/${id}`, customerId, original, values, derived });
}

export function deleteProposal(original: Proposal): Promise<void> {
  const { id, customerId } = original;
  return enqueueOwnedChange({ path: `proposals/${id}`, customerId, original, values: TOMBSTONE });
}

export function saveActivity({ id, customerId }: RecordKey, original: Activity | null, values: ActivityValues) {
  return enqueueChange({
    path: `activities/${id}`,
    customerId,
    original: original && { ...original, at: toTimeValue(original.at) },
    values: { ...values, at: toTimeValue(values.at) },
    derived: original ? {} : { customerId, userId: getSession().access.userId },
  });
}

export function deleteActivity(original: Activity): Promise<void> {
  const { id, customerId } = original;
  return enqueueChange({ path: `activities/${id}`, customerId, original, values: TOMBSTONE });
}

/** Adds a note to the customer's timeline. Rejects with `invalid_argument` when `text` is empty or too long. */
export async function addCustomerNote(customerId: string, text: string): Promise<void> {
  const values = { type: 'note', text: parseInput(activityTextSchema, text), at: getNow() } as const;
  await saveActivity({ id: createId(), customerId }, null, values);
}
