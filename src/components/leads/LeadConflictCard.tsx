import { useTranslation } from 'react-i18next';
import { leadStatusSchema, type Lead } from '@/domain/leads/lead';
import { canResendEdit } from '@/leads/leadEdits';
import { useAccess } from '@/session/sessionStore';
import { useUserName } from '@/session/useUserName';
import { getOwnValues, type QueuedEdit } from '@/sync/queuedEdit';
import { ConflictCard, type FieldComparison } from '../sync/ConflictCard';
import { useDayTimeFormatter } from './leadText';

/** Compares a refused edit with `serverLead`, which is null when the user can no longer read the lead. */
export function LeadConflictCard({ edit, serverLead }: { edit: QueuedEdit; serverLead: Lead | null }) {
  const { t } = useTranslation();
  const formatDayTime = useDayTimeFormatter();
  const { userId } = useAccess();
  const owner = useUserName(serverLead?.assigneeId ?? null);
  const ownValues = getOwnValues(edit);

  if (edit.kind === 'create') {
    const note = { label: t('leads.fields.note'), ownValue: String(ownValues.text) };
    return <ConflictCard edit={edit} fields={[note]} canResend={serverLead !== null} />;
  }

  const fields: FieldComparison[] = [];
  function addField(label: string, ownValue: string, describeCurrent: (lead: Lead) => string): void {
    fields.push({ label, ownValue, currentValue: serverLead ? describeCurrent(serverLead) : undefined });
  }

  const ownStatus = leadStatusSchema.safeParse(ownValues.status).data;
  if (ownStatus) {
    addField(t('leads.fields.status'), t(`leads.statuses.${ownStatus}`), ({ status }) => t(`leads.statuses.${status}`));
  }
  if ('followUpAt' in ownValues) {
    const formatFollowUp = (time: unknown) => (time ? formatDayTime(Number(time)) : '');
    addField(t('leads.fields.followUp'), formatFollowUp(ownValues.followUpAt), (lead) =>
      formatFollowUp(lead.followUpAt),
    );
  }
  if (serverLead?.assigneeId !== userId) {
    addField(t('leads.fields.owner'), t('common.you'), ({ assigneeId }) =>
      assigneeId ? owner.label : t('common.unassigned'),
    );
  }

  const canResend = serverLead !== null && canResendEdit(edit, serverLead, userId);
  return <ConflictCard edit={edit} fields={fields} canResend={canResend} />;
}
