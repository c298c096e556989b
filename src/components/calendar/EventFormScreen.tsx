import { useTranslation } from 'react-i18next';
import type { EventFormParams } from '@/calendar/eventForm';
import { canEditEvent, eventSchema } from '@/domain/calendar/event';
import { useEditedRecord } from '@/sync/useEditedRecord';
import { RecordLoader } from '../screen/RecordLoader';
import { EventEditor } from './EventEditor';

export function EventFormScreen(params: EventFormParams) {
  const { t } = useTranslation();
  const event = useEditedRecord('events', params.id ?? null, eventSchema);
  return (
    <RecordLoader
      key={params.id}
      title={t('calendar.form.editTitle')}
      namespace="calendar"
      record={params.id ? event : null}
      canEdit={canEditEvent}
    >
      {({ id, original }) => <EventEditor eventId={id} original={original} params={params} />}
    </RecordLoader>
  );
}
