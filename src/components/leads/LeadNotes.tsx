import { useTranslation } from 'react-i18next';
import { getLeadPath } from '@/domain/leads/lead';
import type { Note } from '@/domain/leads/note';
import { useFormatters } from '@/i18n/useFormatters';
import { useLeadNotes } from '@/leads/useLead';
import { getNow } from '@/lib/clock';
import { useUserName } from '@/session/useUserName';
import type { LoadState } from '@/sync/liveData';
import { useSyncState } from '@/sync/useQueuedEdits';
import { SPACE } from '@/theme/metrics';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Column, Row } from '../Flex';
import { LinkedText } from '../LinkedText';
import { Section } from '../SectionHeader';
import { SkeletonCards } from '../Skeletons';
import { SyncMarker } from '../sync/SyncMarker';
import { Text } from '../Text';

function NoteRow({ note }: { note: Note }) {
  const { formatDate, formatTime, toMoment } = useFormatters();
  const { label: authorName, identity: author } = useUserName(note.authorId);
  const syncState = useSyncState(`${getLeadPath(note.leadId)}/notes/${note.id}`);
  const time = formatTime(note.createdAt);
  return (
    <Row gap={SPACE.md} align="flex-start">
      <Avatar name={author?.name ?? null} imageUrl={author?.avatarUrl} size={28} />
      <Column fill gap={2}>
        <Row gap={SPACE.sm}>
          <Text variant="label" fill numberOfLines={1}>
            {authorName}
          </Text>
          <Text variant="figure">
            {toMoment(note.createdAt).isSame(getNow(), 'day') ? time : `${formatDate(note.createdAt)} ${time}`}
          </Text>
        </Row>
        <LinkedText selectable text={note.text} />
        <SyncMarker state={syncState} />
      </Column>
    </Row>
  );
}

/** A single line, because the full-screen states would push the rest of the lead out of view. */
function NotesLoadState({ state }: { state: LoadState }) {
  const { t } = useTranslation();
  if (state.status === 'loading') return <SkeletonCards cardCount={1} />;
  return (
    <Row gap={SPACE.sm}>
      <Text color="textSupporting" fill>
        {t(`leads.notes.${state.status === 'ready' ? 'empty' : state.status}`)}
      </Text>
      {state.status === 'failed' && <Button variant="plain" label={t('common.actions.retry')} onPress={state.retry} />}
    </Row>
  );
}

export function LeadNotes({ leadId }: { leadId: string }) {
  const { t } = useTranslation();
  const notes = useLeadNotes(leadId);
  const noteCount = notes.items.length;
  const countSuffix = noteCount > 0 ? ` · ${noteCount}${notes.hasMore ? '+' : ''}` : '';
  return (
    <Section title={t('leads.notes.title') + countSuffix}>
      <Column gap={SPACE.lg}>
        {notes.items.map((note) => (
          <NoteRow key={note.id} note={note} />
        ))}
        {(noteCount === 0 || notes.status !== 'ready') && <NotesLoadState state={notes} />}
        {notes.hasMore && <Button variant="plain" label={t('common.actions.showMore')} onPress={notes.loadMore} />}
      </Column>
    </Section>
  );
}
