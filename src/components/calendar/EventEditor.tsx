import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { revealEvent } from '@/calendar/calendarViewStore';
import { saveEvent } from '@/calendar/eventEdits';
import { useEventForm, type EventFormParams } from '@/calendar/eventForm';
import type { CalendarEvent, EventValues } from '@/domain/calendar/event';
import { showErrorToast } from '@/lib/toast';
import { goBack } from '@/navigation/goBack';
import { DateTimeField } from '../DateTimeField';
import { FormTextField } from '../FormTextField';
import { FormScreen } from '../screen/FormScreen';
import { AssigneeField, CustomerField } from './EventPeopleFields';

interface EventEditorProps {
  eventId: string;
  /** Null for a new event. */
  original: CalendarEvent | null;
  params: EventFormParams;
}

export function EventEditor({ eventId, original, params }: EventEditorProps) {
  const { t } = useTranslation();
  const form = useEventForm(params, original);
  const { control, handleSubmit, formState, draft } = form;
  const { value: start, onChange: setStart } = useController({ control, name: 'start' }).field;
  const { value: end, onChange: setEnd } = useController({ control, name: 'end' }).field;
  const { value: assigneeId, onChange: setAssigneeId } = useController({ control, name: 'assigneeId' }).field;
  const { value: customerId, onChange: setCustomerId } = useController({ control, name: 'customerId' }).field;

  /** Moving the start keeps the duration. */
  function moveEvent(newStart: number): void {
    setStart(newStart);
    setEnd(end > start ? newStart + (end - start) : end);
  }

  async function submitValues(values: EventValues): Promise<void> {
    try {
      await saveEvent(eventId, form.original, values);
    } catch (error) {
      showErrorToast(error);
      return;
    }
    draft.closeDraft();
    revealEvent(values);
    goBack();
  }

  return (
    <FormScreen
      title={t(original ? 'calendar.form.editTitle' : 'calendar.form.newTitle')}
      draft={draft}
      isSubmitting={formState.isSubmitting}
      onSubmit={handleSubmit(submitValues)}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('calendar.fields.title')}
        autoFocus={!original}
        enterKeyHint="done"
      />
      <DateTimeField
        label={t('calendar.fields.start')}
        value={start}
        onChange={moveEvent}
        error={formState.errors.start?.message}
      />
      <DateTimeField
        label={t('calendar.fields.end')}
        value={end}
        onChange={setEnd}
        error={formState.errors.end?.message}
      />
      <AssigneeField assigneeId={assigneeId} onChange={setAssigneeId} />
      <CustomerField customerId={customerId} onChange={setCustomerId} />
    </FormScreen>
  );
}
