import { z } from 'zod';
import { activityTextSchema, activityTypeSchema, type Activity } from '@/domain/customers/activity';
import { translate } from '@/i18n/i18n';
import { getNow } from '@/lib/clock';
import { createTextField } from '@/lib/formFields';
import { useDraftedForm } from '@/sync/useDraftedForm';

export function useActivityForm(customerId: string, original: Activity | null) {
  const text = createTextField(activityTextSchema, translate('customers.errors.text'));
  return useDraftedForm({
    draftKey: original ? `activities/${original.id}` : `activities?customerId=${customerId}`,
    schema: z.object({ type: activityTypeSchema, text, at: z.number() }),
    initialValues: { type: original?.type ?? 'note', text: original?.text ?? '', at: original?.at ?? getNow() },
    original,
  });
}
