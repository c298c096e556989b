import { isEqual, mapValues } from 'es-toolkit';
import { z } from 'zod';
import { timestampSchema } from '@/domain/fields';
import { isTimeValue } from '@/domain/timeValue';
import type { DocumentFields } from '@/services/backend';

/** How many edit ids a document remembers in `operationIds`. The rules enforce the same limit. */
const MAX_OPERATION_ID_COUNT = 10;

const fieldsSchema = z.record(z.string(), z.unknown());

export const queuedEditSchema = z.object({
  id: z.string(),
  kind: z.enum(['create', 'update']),
  /** The document to write, relative to the company. */
  path: z.string(),
  /** The document whose row shows this edit's marker: for a note, its lead. */
  subjectPath: z.string(),
  /** The values that the user saw. The edit conflicts when the server holds another value for one of them. */
  base: fieldsSchema,
  /** The values that the user chose. */
  changes: fieldsSchema,
  /** Fields that are written with `changes` but never compared or shown, such as `updatedAt`. */
  derived: fieldsSchema,
  queuedAt: z.number(),
  conflict: z
    .object({
      /** `changed`: another write came first. `denied`: the rules refused. `missing`: the document is gone. */
      reason: z.enum(['changed', 'denied', 'missing']),
      /** The server's values for the fields in `base` and `changes`, with times as epoch milliseconds. */
      serverValues: fieldsSchema,
    })
    .nullable(),
});
export type QueuedEdit = z.infer<typeof queuedEditSchema>;
export type EditConflict = NonNullable<QueuedEdit['conflict']>;

export type ReplayPlan =
  | { result: 'apply'; fields: DocumentFields }
  | { result: 'already_applied' }
  | { result: 'conflict'; conflict: EditConflict };

/** Reduces every representation of a time to epoch milliseconds, and an absent field to null. */
function normalizeValue(value: unknown): unknown {
  if (isTimeValue(value)) return value.$time;
  return timestampSchema.safeParse(value).data ?? value ?? null;
}

/** Returns the edit's `changes` in the form of a conflict's `serverValues`, so that one formatter shows both. */
export function getOwnValues({ changes }: QueuedEdit): DocumentFields {
  return mapValues(changes, normalizeValue);
}

export function createConflict(
  reason: EditConflict['reason'],
  edit: QueuedEdit,
  serverFields: DocumentFields | null,
): EditConflict {
  const serverValues = serverFields
    ? mapValues({ ...edit.base, ...edit.changes }, (_, field) => normalizeValue(serverFields[field]))
    : {};
  return { reason, serverValues };
}

/** Decides what replaying `edit` does, given the document's current `serverFields` (null when it does not exist). */
export function planReplay(edit: QueuedEdit, serverFields: DocumentFields | null): ReplayPlan {
  const fields = { ...edit.derived, ...edit.changes };
  if (edit.kind === 'create') return serverFields ? { result: 'already_applied' } : { result: 'apply', fields };
  if (!serverFields) return { result: 'conflict', conflict: createConflict('missing', edit, null) };

  const matchesServer = (values: DocumentFields, field: string) =>
    field in values && isEqual(normalizeValue(values[field]), normalizeValue(serverFields[field]));

  const operationIds = z.array(z.string()).catch([]).parse(serverFields.operationIds);
  if (
    operationIds.includes(edit.id) ||
    Object.keys(edit.changes).every((field) => matchesServer(edit.changes, field))
  ) {
    return { result: 'already_applied' };
  }
  if (serverFields.deleted === true) return { result: 'conflict', conflict: createConflict('missing', edit, null) };
  if (!Object.keys(edit.base).every((field) => matchesServer(edit.base, field) || matchesServer(edit.changes, field))) {
    return { result: 'conflict', conflict: createConflict('changed', edit, serverFields) };
  }
  return {
    result: 'apply',
    fields: { ...fields, operationIds: [...operationIds, edit.id].slice(-MAX_OPERATION_ID_COUNT) },
  };
}

/** Returns the oldest edit that can be sent. A conflict holds back only the later edits of the same document. */
export function findNextEdit(edits: readonly QueuedEdit[]): QueuedEdit | undefined {
  const blockedPaths = new Set(edits.filter((edit) => edit.conflict).map((edit) => edit.path));
  return edits.find((edit) => !blockedPaths.has(edit.path));
}
