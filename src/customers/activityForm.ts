import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { activityTextSchema, activityTypeSchema, type Activity } from '@/domain/customers/activity';
import { translate } from '@/i18n/i18n';
import { getNow } from '@/lib/clock';
import { createTextField } from '@/lib/formFields';

export function useActivityForm(original: Activity | null) {
  const text = createTextField(activityTextSchema, translate('customers.errors.text'));
  return useForm({
    resolver: zodResolver(z.object({ type: activityTypeSchema, text, at: z.number() })),
    defaultValues: { type: original?.type ?? 'note', text: original?.text ?? '', at: original?.at ?? getNow() },
  });
}
