import { pick } from 'es-toolkit';
import { z } from 'zod';
import { endsAfterStart, getEventPath, type CalendarEvent, type EventValues } from '@/domain/calendar/event';
import { idSchema, isoTimeSchema, nameSchema } from '@/domain/fields';
import { translate } from '@/i18n/i18n';
import { getNow } from '@/lib/clock';
import { createTextField } from '@/lib/formFields';
import { getSession } from '@/session/sessionStore';
import { useDraftedForm } from '@/sync/useDraftedForm';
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

function buildNewEventValues(params: EventFormParams): EventValues {
  const start = params.start?.getTime() ?? getDefaultEventStart(getDayRange(getNow()), getNow());
  return {
    title: '',
    start,
    end: start + DEFAULT_DURATION_MS,
    assigneeId: params.assigneeId ?? getSession().user.id,
    customerId: params.customerId ?? null,
  };
}

export function useEventForm(params: EventFormParams, original: CalendarEvent | null) {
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

  return useDraftedForm({
    // The key omits `start`, which differs each time that the form is opened.
    draftKey: original ? getEventPath(original.id) : `events?customerId=${params.customerId ?? ''}`,
    schema,
    initialValues: pick(original ?? buildNewEventValues(params), ['title', 'start', 'end', 'assigneeId', 'customerId']),
    original,
  });
}
