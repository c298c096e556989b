import { z } from 'zod';
import type { User } from '../directory/user';
import { timestampSchema } from '../fields';
import { isDepartmentManager, type Access } from '../linking/access';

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

export function isManagerOf(access: Access, user: User): boolean {
  return user.departmentIds.some((departmentId) => isDepartmentManager(access, departmentId));
}

/** A manager reassigns unowned customers and those of their own departments' members. */
export function canReassignFrom(access: Access, owner: User | null): boolean {
  return owner ? isManagerOf(access, owner) : access.role === 'manager';
}
