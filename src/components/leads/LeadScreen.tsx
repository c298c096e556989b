import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { getLeadPath, type Lead } from '@/domain/leads/lead';
import { MAX_NOTE_LENGTH } from '@/domain/leads/note';
import { translate } from '@/i18n/i18n';
import { useFormatters } from '@/i18n/useFormatters';
import { addLeadNote } from '@/leads/leadCommands';
import { useLead } from '@/leads/useLead';
import { showToast } from '@/lib/toast';
import { useSubjectOnScreen } from '@/notifications/useSubjectOnScreen';
import { Composer } from '../Composer';
import { IconButton } from '../IconButton';
import { RecordStateView } from '../screen/RecordStateView';
import { ScrollScreen } from '../screen/ScrollScreen';
import { SyncMarker } from '../sync/SyncMarker';
import { Text } from '../Text';
import { LeadActions } from './LeadActions';
import { ActivityCard, ContactCard, DuplicateBanner } from './LeadCards';
import { LeadConflictCard } from './LeadConflictCard';
import { showLeadMenu } from './leadMenus';
import { LeadNotes } from './LeadNotes';
import { useAssignmentText } from './leadText';
import { StatusStepper } from './StatusStepper';

/** The notes come last on the screen, where the keyboard or a small window hides a new one. */
async function submitNote(lead: Lead, text: string): Promise<void> {
  await addLeadNote(lead, text);
  Keyboard.dismiss();
  showToast(translate('leads.notes.added'));
}

export function LeadScreen({ leadId }: { leadId: string }) {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime } = useFormatters();
  const { lead, loadState, refusedEdits, isPending, isEditable } = useLead(leadId);
  const assignment = useAssignmentText(lead?.assigneeId ?? null);
  useSubjectOnScreen(getLeadPath(leadId));
  const conflictCards = refusedEdits.map((edit) => <LeadConflictCard key={edit.id} edit={edit} serverLead={lead} />);

  if (!lead) {
    return (
      <ScrollScreen title={t('leads.detail.title')}>
        {conflictCards}
        <RecordStateView
          state={loadState}
          missing={{ icon: 'flash-off-outline', ...t('leads.detail.missing', { returnObjects: true }) }}
          forbidden={{ icon: 'business-outline', ...t('leads.detail.forbidden', { returnObjects: true }) }}
        />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      title={lead.name}
      subtitle={
        <>
          {`${t(`leads.sources.${lead.source}`)} · ${formatRelativeDay(lead.createdAt)} `}
          <Text variant="figure">{formatTime(lead.createdAt)}</Text>
          {` · ${assignment}`}
        </>
      }
      actions={
        <>
          <SyncMarker state={isPending ? 'pending' : null} />
          <IconButton
            icon="ellipsis-horizontal"
            label={t('leads.detail.menu')}
            onPress={() => showLeadMenu(lead, isEditable)}
          />
        </>
      }
      footer={
        <Composer
          draftKey={getLeadPath(leadId)}
          label={t('leads.notes.add')}
          sendLabel={t('leads.notes.save')}
          maxLength={MAX_NOTE_LENGTH}
          onSend={(text) => submitNote(lead, text)}
        />
      }
    >
      {conflictCards}
      <StatusStepper lead={lead} isEditable={isEditable} />
      {lead.duplicateOfId ? <DuplicateBanner firstLeadId={lead.duplicateOfId} /> : null}
      <LeadActions lead={lead} isEditable={isEditable} />
      <ContactCard lead={lead} />
      <ActivityCard lead={lead} isEditable={isEditable} />
      <LeadNotes leadId={leadId} />
    </ScrollScreen>
  );
}
