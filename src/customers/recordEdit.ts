import { isEqual, pick, pickBy } from 'es-toolkit';
import { SERVER_TIME } from '@/domain/timeValue';
import type { DocumentFields } from '@/services/backend';
import type { NewEdit } from '@/sync/editQueue';

export interface RecordChange {
  path: string;
  customerId: string;
  /** The record as the user saw it, or null to create one. */
  original: DocumentFields | null;
  values: DocumentFields;
  derived?: DocumentFields;
}

/** Returns the edit to queue, or null when nothing changed. Only changed fields are sent, so only they can conflict. */
export function buildRecordEdit({ path, customerId, original, values, derived }: RecordChange): NewEdit | null {
  const edit = { path, subjectPath: `customers/${customerId}`, derived: { ...derived, updatedAt: SERVER_TIME } };
  if (!original) return { ...edit, kind: 'create', changes: values, derived: { ...edit.derived, deleted: false } };

  const changes = pickBy(values, (value, field) => !isEqual(value, original[field]));
  const changedFields = Object.keys(changes);
  return changedFields.length === 0 ? null : { ...edit, kind: 'update', changes, base: pick(original, changedFields) };
}

/** Like `buildRecordEdit`, for a customer or proposal. The edit claims the record, and conflicts if its owner changed. */
export function buildOwnedRecordEdit(change: RecordChange, userId: string): NewEdit | null {
  const edit = buildRecordEdit(change);
  if (!edit) return null;
  return {
    ...edit,
    base: { ...edit.base, ...pick(change.original ?? {}, ['ownerId']) },
    changes: { ...edit.changes, ownerId: userId },
    derived: { ...edit.derived, needsReconcile: true },
  };
}
