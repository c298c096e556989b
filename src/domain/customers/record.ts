import { z } from 'zod';
import { timestampSchema } from '../fields';

/** The fields that customers, proposals and activities share. A deleted record stays as a tombstone. */
export const recordSchema = z.object({
  id: z.string(),
  deleted: z.boolean(),
  updatedAt: timestampSchema,
  operationIds: z.array(z.string()).default([]),
});

/** True for the record's owner, and for anyone while it has none: editing an unowned record claims it. */
export function canEditRecord(record: { ownerId: string | null }, userId: string): boolean {
  return record.ownerId === null || record.ownerId === userId;
}
