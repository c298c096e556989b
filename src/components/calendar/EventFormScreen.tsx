import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildNewEventValues, type EventFormParams } from '@/calendar/eventForm';
import { useEditedRecord } from '@/customers/useCustomerRecords';
import { canEditEvent, eventSchema, type CalendarEvent } from '@/domain/calendar/event';
import { goBack } from '@/navigation/goBack';
import { createId } from '@/services/ids';
import { useAccess } from '@/session/sessionStore';
import { ScrollScreen } from '../screen/ScrollScreen';
import { LoadStateView } from '../States';
import { EventEditor } from './EventEditor';

function NewEventForm(params: EventFormParams) {
  // The id is fixed from the start, so saving twice creates one event.
  const [eventId] = useState(createId);
  return <EventEditor eventId={eventId} original={null} initialValues={buildNewEventValues(params)} />;
}

/** Edits the event as first loaded. A later change leaves typed text alone, and surfaces as a conflict on save. */
function ExistingEventForm({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const { userId } = useAccess();
  const record = useEditedRecord('events', eventId, eventSchema);
  const [original, setOriginal] = useState<CalendarEvent | null>(null);
  if (original) return <EventEditor eventId={eventId} original={original} initialValues={original} />;
  if (record.item && !record.item.deleted && canEditEvent(record.item, userId)) setOriginal(record.item);

  return (
    <ScrollScreen title={t('calendar.form.editTitle')}>
      <LoadStateView
        state={record}
        empty={{
          icon: 'lock-closed-outline',
          title: t('calendar.form.lockedTitle'),
          message: t('calendar.form.lockedMessage'),
          action: { label: t('common.actions.close'), onPress: goBack },
        }}
      />
    </ScrollScreen>
  );
}

export function EventFormScreen(params: EventFormParams) {
  return params.id ? <ExistingEventForm key={params.id} eventId={params.id} /> : <NewEventForm {...params} />;
}
