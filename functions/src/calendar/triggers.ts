import { eventSchema } from '@/domain/calendar/event';
import { createTrigger } from '../core/trigger';
import { summarizeEvent } from './eventSummaries';

export const onEventWritten = createTrigger('events/{eventId}', eventSchema, ({ companyId, params }) =>
  summarizeEvent(companyId, String(params.eventId)),
);
