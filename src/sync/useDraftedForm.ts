import { zodResolver } from '@hookform/resolvers/zod';
import { cloneDeep } from 'es-toolkit';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import type { DocumentFields } from '@/services/backend';
import { applyFormDraft, buildFormDraft, getFormDraft, setFormDraft, useHasFormDraft } from './formDrafts';

interface DraftedFormOptions<Values, Output, Item> {
  /** Identifies the form across restarts, such as `customers/{id}`. */
  draftKey: string;
  schema: z.ZodType<Output, Values>;
  initialValues: NoInfer<Values & DefaultValues<Values>>;
  /** The record being edited, whose fields have the names of the form's. */
  original?: Item | null;
}

export interface DraftControls {
  isDirty: boolean;
  /** True when the form opened with the unsaved input of an earlier visit. */
  isRestored: boolean;
  /** Returns the form to its initial values. */
  resetForm(): void;
  /** Deletes the draft and stores no more input. Call it when the form was saved or discarded. */
  closeDraft(): void;
}

export interface DraftedForm<Values extends FieldValues, Output, Item> extends UseFormReturn<Values, unknown, Output> {
  draft: DraftControls;
  initialValues: Values;
  /** The record as the user saw it. Save over this one, so that a newer change to a restored field is a conflict. */
  original: Item | null;
}

/** `useForm` whose unsaved input survives a killed app. Apart from `schema`, the options are read once. */
export function useDraftedForm<Values extends FieldValues, Output, Item extends DocumentFields = never>(
  options: DraftedFormOptions<Values, Output, Item>,
): DraftedForm<Values, Output, Item> {
  const [{ draftKey, initialValues, original: loadedRecord = null }] = useState(options);
  const [restoredDraft, setRestoredDraft] = useState(() => {
    const draft = getFormDraft(draftKey);
    const values = draft && applyFormDraft(draft, initialValues, options.schema);
    return draft && values ? { values, base: draft.base } : null;
  });
  const original = useMemo(
    () => loadedRecord && { ...loadedRecord, ...restoredDraft?.base },
    [loadedRecord, restoredDraft],
  );
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(options.schema),
    defaultValues: restoredDraft?.values ?? initialValues,
  });
  const isClosed = useRef(false);

  // A subscription rather than `watch`, which would render the whole form on every keystroke.
  useEffect(() => {
    function storeDraft(): void {
      if (isClosed.current) return;
      // react-hook-form mutates nested values in place.
      setFormDraft(draftKey, buildFormDraft(cloneDeep(form.getValues()), initialValues, original));
    }
    storeDraft();
    return form.subscribe({ formState: { values: true }, callback: storeDraft });
  }, [form, draftKey, initialValues, original]);

  const draft = {
    isDirty: useHasFormDraft(draftKey),
    isRestored: restoredDraft !== null,
    resetForm() {
      form.reset(initialValues);
      setRestoredDraft(null);
    },
    closeDraft() {
      isClosed.current = true;
      setFormDraft(draftKey, null);
    },
  };
  return { ...form, draft, initialValues, original };
}
