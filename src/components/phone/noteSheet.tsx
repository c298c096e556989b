import { useTranslation } from 'react-i18next';
import { describeParty } from '@/calls/describeParty';
import type { CallParty } from '@/calls/useCallParty';
import { addCustomerNote } from '@/customers/customerEdits';
import { MAX_ACTIVITY_TEXT_LENGTH } from '@/domain/customers/activity';
import { getLeadPath } from '@/domain/leads/lead';
import { MAX_NOTE_LENGTH } from '@/domain/leads/note';
import { translate } from '@/i18n/i18n';
import { addLeadNote } from '@/leads/leadCommands';
import { useLead } from '@/leads/useLead';
import { showToast } from '@/lib/toast';
import { Composer } from '../Composer';
import { closeSheet, showSheet } from '../overlays/sheet';
import { SkeletonCards } from '../Skeletons';
import { LoadStateView } from '../States';

interface NoteComposerProps {
  draftKey: string;
  maxLength: number;
  saveNote(text: string): Promise<void>;
}

function NoteComposer({ saveNote, ...composerProps }: NoteComposerProps) {
  const { t } = useTranslation();
  return (
    <Composer
      {...composerProps}
      label={t('phone.note.label')}
      sendLabel={t('phone.note.save')}
      onSend={async (text) => {
        await saveNote(text);
        closeSheet();
        showToast(t('phone.note.saved'));
      }}
    />
  );
}

function LeadNoteComposer({ leadId }: { leadId: string }) {
  const { t } = useTranslation();
  const { lead, loadState } = useLead(leadId);
  if (!lead) {
    const empty = { icon: 'flash-outline', title: t('phone.lead'), message: t('phone.note.missing') } as const;
    return <LoadStateView state={loadState} skeleton={<SkeletonCards cardCount={1} />} empty={empty} />;
  }
  return (
    <NoteComposer
      draftKey={getLeadPath(leadId)}
      maxLength={MAX_NOTE_LENGTH}
      saveNote={(text) => addLeadNote(lead, text)}
    />
  );
}

/** Opens a note on the party's customer or, failing that, their lead. The sheet stays open when the call ends. */
export function showNoteSheet(party: Pick<CallParty, 'name' | 'number' | 'customerId' | 'leadId'>): void {
  const { customerId, leadId } = party;
  showSheet({
    title: translate('phone.note.title', { name: describeParty(party) }),
    content: customerId ? (
      <NoteComposer
        draftKey={`customers/${customerId}`}
        maxLength={MAX_ACTIVITY_TEXT_LENGTH}
        saveNote={(text) => addCustomerNote(customerId, text)}
      />
    ) : (
      leadId && <LeadNoteComposer leadId={leadId} />
    ),
  });
}
