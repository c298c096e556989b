import { isEqual, omit, pick } from 'es-toolkit';
import { z } from 'zod';
import type { DocumentFields } from '@/services/backend';
import { createPersistedStore } from '@/session/scopedStore';

const fieldsSchema = z.record(z.string(), z.unknown());

const formDraftSchema = z.object({
  /** The fields as typed, valid or not. */
  values: fieldsSchema,
  /** What the edited record held in those fields when the user saw it. */
  base: fieldsSchema,
});
export type FormDraft = z.infer<typeof formDraftSchema>;

const useFormDraftStore = createPersistedStore('formDrafts', z.record(z.string(), formDraftSchema), {});

export function useHasFormDraft(key: string): boolean {
  return useFormDraftStore((drafts) => key in drafts);
}

export function getFormDraft(key: string): FormDraft | null {
  return useFormDraftStore.getState()[key] ?? null;
}

export function setFormDraft(key: string, draft: FormDraft | null): void {
  if (isEqual(draft, getFormDraft(key))) return;
  useFormDraftStore.setState((drafts) => (draft ? { ...drafts, [key]: draft } : omit(drafts, [key])), true);
}

/**
 * Returns null when nothing was changed. The draft of an `original` holds only the changed fields, so that the
 * others show the record's latest values when it is restored.
 */
export function buildFormDraft(
  values: DocumentFields,
  initialValues: DocumentFields,
  original: DocumentFields | null,
): FormDraft | null {
  const changedFields = Object.keys(values).filter((field) => !isEqual(values[field], initialValues[field]));
  if (changedFields.length === 0) return null;
  return original ? { values: pick(values, changedFields), base: pick(original, changedFields) } : { values, base: {} };
}

/** Returns the form's values with `draft` applied, or null when it changes nothing or does not fit the form. */
export function applyFormDraft<Values extends DocumentFields>(
  draft: FormDraft,
  initialValues: Values,
  schema: z.ZodType,
): Values | null {
  const values = { ...initialValues, ...pick(draft.values, Object.keys(initialValues)) };
  const hasWrongType = schema.safeParse(values).error?.issues.some(({ code }) => code === 'invalid_type');
  return hasWrongType || isEqual(values, initialValues) ? null : values;
}
