import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPresence } from '@/domain/directory/presence';
import type { User } from '@/domain/directory/user';
import type { Recipient, TeamThread } from '@/domain/team/thread';
import { showToast } from '@/lib/toast';
import { useOwnUser } from '@/session/sessionStore';
import { useFavorites } from '@/team/useFavorites';
import { useMembers } from '@/team/useMembers';
import { usePresenceTime } from '@/team/usePresence';
import { useTeamBadgeCount } from '@/team/useTeamBadgeCount';
import { prepareThread } from '@/team/useTeamThread';
import { useThreadList } from '@/team/useThreadList';
import { useUnreadMarks } from '@/team/useUnreadMarks';
import { GUTTER, SPACE } from '@/theme/metrics';
import { Segments } from '../Chips';
import { Column } from '../Flex';
import { ListScreen } from '../screen/ListScreen';
import { useIsShortWindow } from '../screen/useIsShortWindow';
import type { StateMessageProps } from '../States';
import { SearchField } from '../TextField';
import { MemberRow } from './MemberRow';
import { QuickDial } from './QuickDial';
import { TeamThreadRow } from './TeamThreadRow';

const TEAM_VIEWS = ['threads', 'members'] as const;
type TeamView = (typeof TEAM_VIEWS)[number];

function showView(view: TeamView): void {
  router.setParams({ view });
}

function useEmptyState(view: TeamView, searchText: string): StateMessageProps {
  const { t } = useTranslation();
  if (view === 'threads') {
    return {
      icon: 'chatbubble-ellipses-outline',
      title: t('team.threads.emptyTitle'),
      message: t('team.threads.emptyMessage'),
      action: { label: t('team.threads.start'), onPress: () => showView('members') },
    };
  }
  return searchText.trim()
    ? { icon: 'search', title: t('common.states.noMatchTitle'), message: t('common.states.noMatchMessage') }
    : { icon: 'people-outline', title: t('team.members.emptyTitle'), message: t('team.members.emptyMessage') };
}

export function TeamList({ selectedId, onSelect }: { selectedId: string | null; onSelect(threadId: string): void }) {
  const { t } = useTranslation();
  const view: TeamView = useLocalSearchParams().view === 'members' ? 'members' : 'threads';
  const [searchText, setSearchText] = useState('');
  const threads = useThreadList();
  const members = useMembers(searchText, { isPaused: view !== 'members' });
  const emptyState = useEmptyState(view, searchText);
  const unreadMarks = useUnreadMarks();
  const unreadCount = useTeamBadgeCount();
  const { favoriteIds } = useOwnUser();
  const { favorites, toggleFavorite } = useFavorites();
  const now = usePresenceTime();
  const openThread = useCallback((recipient: Recipient) => onSelect(prepareThread(recipient)), [onSelect]);
  const isShortWindow = useIsShortWindow();
  // In a short window, or with the keyboard open, the members need the card's space.
  const hasQuickDial = view === 'threads' || (searchText === '' && !isShortWindow);

  function chooseFavorite(): void {
    showView('members');
    showToast(t('team.favorites.hint'));
  }

  const quickDial = hasQuickDial && <QuickDial favorites={favorites} now={now} onChoose={chooseFavorite} />;
  const renderThread = (thread: TeamThread) => (
    <TeamThreadRow
      thread={thread}
      unreadCount={unreadMarks.find(({ id }) => id === thread.id)?.unreadCount ?? 0}
      isSelected={thread.id === selectedId}
      onOpen={openThread}
    />
  );

  const renderMember = (user: User) => (
    <MemberRow
      user={user}
      presence={getPresence(user, now)}
      isFavorite={favoriteIds.includes(user.id)}
      onToggleFavorite={toggleFavorite}
      onOpen={openThread}
    />
  );

  return (
    <ListScreen<TeamThread | User>
      title={t('team.title')}
      subtitle={t('inbox.unreadCount', { count: unreadCount })}
      list={view === 'threads' ? threads : members}
      empty={emptyState}
      controls={
        <>
          {!isShortWindow && quickDial}
          <Column gap={SPACE.md} style={{ paddingHorizontal: GUTTER }}>
            <Segments<TeamView>
              label={t('team.views.label')}
              options={TEAM_VIEWS.map((value) => ({ value, label: t(`team.views.${value}`) }))}
              value={view}
              onChange={showView}
            />
            {view === 'members' && (
              <SearchField label={t('common.teammates.search')} value={searchText} onChangeText={setSearchText} />
            )}
          </Column>
          {/* Where only one view has the card, it goes below the segments so that they do not move. */}
          {isShortWindow && quickDial}
        </>
      }
      getItemType={() => view}
      renderItem={({ item }) => ('memberIds' in item ? renderThread(item) : renderMember(item))}
    />
  );
}
