import { zodResolver } from '@hookform/resolvers/zod';
import { pick } from 'es-toolkit';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { endsAfterStart, type EventValues } from '@/domain/calendar/event';
import { idSchema, isoTimeSchema, nameSchema } from '@/domain/fields';
import { translate } from '@/i18n/i18n';
import { getNow } from '@/lib/clock';
import { createTextField } from '@/lib/formFields';
import { getSession } from '@/session/sessionStore';
import { getDayRange, getDefaultEventStart } from './calendarTime';

const DEFAULT_DURATION_MS = 3_600_000;

const optionalIdSchema = idSchema.optional().catch(undefined);

/** The route's parameters. A link from outside the app can hold anything, so an invalid one is ignored. */
export const eventFormParamsSchema = z.object({
  id: optionalIdSchema,
  start: isoTimeSchema.optional().catch(undefined),
  assigneeId: optionalIdSchema,
  customerId: optionalIdSchema,
});
export type EventFormParams = z.infer<typeof eventFormParamsSchema>;

export function buildNewEventValues(params: EventFormParams): EventValues {
  const start = params.start?.getTime() ?? getDefaultEventStart(getDayRange(getNow()), getNow());
  return {
    title: '',
    start,
    end: start + DEFAULT_DURATION_MS,
    assigneeId: params.assigneeId ?? getSession().user.id,
    customerId: params.customerId ?? null,
  };
}

export function useEventForm(initialValues: EventValues) {
  const time = z
    .number()
    .refine(
      (epochMs) => isoTimeSchema.safeParse(new Date(epochMs).toJSON()).success,
      translate('calendar.form.invalidYear'),
    );
  const schema = z
    .object({
      title: createTextField(nameSchema, translate('calendar.form.missingTitle')),
      start: time,
      end: time,
      assigneeId: idSchema,
      customerId: idSchema.nullable(),
    })
    .refine(endsAfterStart, { path: ['end'], message: translate('calendar.form.endBeforeStart') });

  return useForm<EventValues>({
    resolver: zodResolver(schema),
    defaultValues: pick(initialValues, ['title', 'start', 'end', 'assigneeId', 'customerId']),
  });
}
