import { useTranslation } from 'react-i18next';
import { formatTimeRange } from '@/calendar/formatTimeRange';
import { useCustomer } from '@/customers/useCustomerRecords';
import { eventSchema } from '@/domain/calendar/event';
import { useFormatters } from '@/i18n/useFormatters';
import type { DocumentFields } from '@/services/backend';
import { useUserName } from '@/session/useUserName';
import { getOwnValues, type QueuedEdit } from '@/sync/queuedEdit';
import { ConflictCard } from '../sync/ConflictCard';

const COMPARED_FIELDS = ['title', 'time', 'assignee', 'customer'] as const;

const valuesSchema = eventSchema.pick({ title: true, start: true, end: true, assigneeId: true, customerId: true });

/** Returns the display text of an event's `fields`, or null when they are not a whole event, as in a deletion. */
function useFieldTexts(fields: DocumentFields = {}) {
  const formatters = useFormatters();
  const values = valuesSchema.safeParse(fields).data;
  const assignee = useUserName(values?.assigneeId ?? null).label;
  const customer = useCustomer(values?.customerId ?? null).item?.name ?? '';
  return values ? { title: values.title, time: formatTimeRange(values, formatters), assignee, customer } : null;
}

export function EventConflict({ edit }: { edit: QueuedEdit }) {
  const { t } = useTranslation();
  const ownTexts = useFieldTexts(getOwnValues(edit));
  const currentTexts = useFieldTexts(edit.conflict?.serverValues);
  const fields = ownTexts
    ? COMPARED_FIELDS.map((field) => ({
        label: t(`calendar.fields.${field}`),
        ownValue: ownTexts[field],
        currentValue: currentTexts?.[field],
      }))
    : [];
  return (
    <ConflictCard
      edit={edit}
      fields={fields.filter(({ ownValue, currentValue }) => ownValue !== currentValue)}
      canResend={edit.conflict?.reason === 'changed'}
    />
  );
}
