import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { activityTypeSchema } from '@/domain/customers/activity';
import { proposalStatusSchema } from '@/domain/customers/proposal';
import { canEditRecord } from '@/domain/customers/record';
import { formatTypedAmount } from '@/domain/customers/typedAmount';
import { formatPhoneNumber } from '@/domain/phoneNumber';
import type { Formatters } from '@/i18n/formatters';
import { translate } from '@/i18n/i18n';
import { useFormatters } from '@/i18n/useFormatters';
import { useUserIdentity } from '@/session/directory';
import { useAccess } from '@/session/sessionStore';
import { getOwnValues, type QueuedEdit } from '@/sync/queuedEdit';
import { useUnsentEdits } from '@/sync/useQueuedEdits';
import { ConflictCard, type FieldComparison } from '../sync/ConflictCard';
import { SyncMarker } from '../sync/SyncMarker';

const COMPARED_FIELDS = [
  'name',
  'companyName',
  'phones',
  'email',
  'title',
  'amount',
  'currency',
  'status',
  'type',
  'text',
  'at',
  'deleted',
] as const;

function formatValue(field: (typeof COMPARED_FIELDS)[number], value: unknown, formatters: Formatters): string {
  if (value === null) return '';
  switch (field) {
    case 'phones':
      return z.array(z.string()).parse(value).map(formatPhoneNumber).join('\n');
    case 'amount':
      return formatTypedAmount(String(value), formatters.language);
    case 'status':
      return translate(`customers.statuses.${proposalStatusSchema.parse(value)}`);
    case 'type':
      return translate(`customers.activityTypes.${activityTypeSchema.parse(value)}`);
    case 'at':
      return formatters.toMoment(Number(value)).format('lll');
    case 'deleted':
      return translate(value ? 'customers.conflict.deleted' : 'customers.conflict.kept');
    default:
      return String(value);
  }
}

function RecordConflict({ edit }: { edit: QueuedEdit }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const ownValues = getOwnValues(edit);
  const serverValues = edit.conflict?.serverValues ?? {};
  const ownerId = typeof serverValues.ownerId === 'string' ? serverValues.ownerId : null;
  const canEdit = canEditRecord({ ownerId }, useAccess().userId);
  const owner = useUserIdentity(canEdit ? null : ownerId);

  const fields = COMPARED_FIELDS.filter((field) => field in ownValues).map((field): FieldComparison => ({
    label: t(`customers.fields.${field}`),
    ownValue: formatValue(field, ownValues[field], formatters),
    currentValue: field in serverValues ? formatValue(field, serverValues[field], formatters) : undefined,
  }));
  const ownerField = {
    label: t('customers.fields.owner'),
    ownValue: t('common.you'),
    currentValue: owner?.name ?? t('customers.teammate'),
  };
  return (
    <ConflictCard
      edit={edit}
      fields={canEdit ? fields : [...fields, ownerField]}
      canResend={canEdit && edit.conflict?.reason === 'changed'}
    />
  );
}

/** Shows the refused edits of a customer and of its proposals and activities, or else that its own edit is queued. */
export function CustomerConflicts({ customerId }: { customerId: string }) {
  const path = `customers/${customerId}`;
  const edits = useUnsentEdits(path);
  const refusedEdits = edits.filter(({ conflict }) => conflict);
  if (refusedEdits.length > 0) return refusedEdits.map((edit) => <RecordConflict key={edit.id} edit={edit} />);
  return <SyncMarker state={edits.some((edit) => edit.path === path) ? 'pending' : null} />;
}
