import { useTranslation } from 'react-i18next';
import { formatTimeRange } from '@/calendar/formatTimeRange';
import { useCustomer } from '@/customers/useCustomerRecords';
import { eventSchema, getEventPath, type CalendarEvent } from '@/domain/calendar/event';
import { useFormatters } from '@/i18n/useFormatters';
import { openCustomer } from '@/navigation/recordRoutes';
import { useUserName } from '@/session/useUserName';
import { useEditedRecord } from '@/sync/useEditedRecord';
import { useUnsentEdits } from '@/sync/useQueuedEdits';
import { Avatar } from '../Avatar';
import { Banner } from '../Banner';
import { CardList, CardRow } from '../Card';
import { IconTile } from '../Indicators';
import { closeSheet, showSheet } from '../overlays/sheet';
import { SkeletonCards } from '../Skeletons';
import { LoadStateView } from '../States';
import { SyncMarker } from '../sync/SyncMarker';
import { EventActions } from './EventActions';
import { EventConflict } from './EventConflict';

function EventFacts({ event }: { event: CalendarEvent }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const assignee = useUserName(event.assigneeId);
  const decliner = useUserName(event.declinedBy);
  const customer = useCustomer(event.customerId).item;

  return (
    <>
      {event.declinedBy && (
        <Banner
          icon="arrow-undo-outline"
          title={decliner.isViewer ? t('calendar.decline.byYou') : t('calendar.decline.by', { name: decliner.name })}
        />
      )}
      <CardList>
        <CardRow leading={<IconTile icon="time-outline" isRound />} title={formatTimeRange(event, formatters)} />
        <CardRow
          leading={<Avatar name={assignee.identity?.name ?? null} imageUrl={assignee.identity?.avatarUrl} size={36} />}
          title={assignee.label}
          subtitle={t('calendar.fields.assignee')}
        />
        {customer && !customer.deleted && (
          <CardRow
            leading={<Avatar name={customer.name} size={36} />}
            title={customer.name}
            subtitle={customer.companyName ?? t('calendar.fields.customer')}
            hasChevron
            onPress={() => {
              closeSheet();
              openCustomer(customer.id);
            }}
          />
        )}
      </CardList>
    </>
  );
}

function EventDetails({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const record = useEditedRecord('events', eventId, eventSchema);
  const edits = useUnsentEdits(getEventPath(eventId));
  const refusedEdit = edits.find(({ conflict }) => conflict);

  if (refusedEdit) return <EventConflict edit={refusedEdit} />;
  if (!record.item || record.item.deleted) {
    return (
      <LoadStateView
        state={record}
        skeleton={<SkeletonCards cardCount={2} />}
        empty={{
          icon: 'calendar-outline',
          title: t('calendar.deletedTitle'),
          message: t('calendar.deletedMessage'),
          action: { label: t('common.actions.close'), onPress: closeSheet },
        }}
      />
    );
  }
  return (
    <>
      <SyncMarker state={edits.length > 0 ? 'pending' : null} />
      <EventFacts event={record.item} />
      <EventActions event={record.item} />
    </>
  );
}

export function showEventSheet({ id, title }: Pick<CalendarEvent, 'id' | 'title'>): void {
  showSheet({ title, content: <EventDetails eventId={id} /> });
}
