import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_MESSAGE_LENGTH } from '@/domain/chats/message';
import { getThreadPath, type TeamThread } from '@/domain/team/thread';
import { useSubjectOnScreen } from '@/notifications/useSubjectOnScreen';
import { useAccess } from '@/session/sessionStore';
import { useIsOffline } from '@/sync/connectivity';
import { teamOutbox } from '@/team/teamOutbox';
import { useLiveUsers } from '@/team/usePresence';
import { useTeamMessages, type TeamThreadItem } from '@/team/useTeamMessages';
import { useTeamThread, type LiveThread } from '@/team/useTeamThread';
import { useThreadReadMark } from '@/team/useThreadReadMark';
import { useThreadIdentity } from '@/team/useThreadText';
import { Composer } from '../Composer';
import { RecordStateView } from '../screen/RecordStateView';
import { Screen } from '../screen/Screen';
import { ScrollScreen } from '../screen/ScrollScreen';
import { Thread } from '../thread/Thread';
import type { GroupPosition } from '../thread/threadRows';
import { TeamMessageRow } from './TeamMessageRow';
import { TeamThreadHeader } from './TeamThreadHeader';

function Conversation({ thread, state }: { thread: TeamThread; state: LiveThread }) {
  const { t } = useTranslation();
  const { userId } = useAccess();
  const identity = useThreadIdentity(thread);
  const { recipient } = identity;
  const [teammate] = useLiveUsers(recipient.kind === 'user' ? [recipient.id] : []).items;
  const { items, history } = useTeamMessages(thread.id, state);
  const canSend = !teammate?.deleted;
  const offlineReason = useIsOffline() ? t('team.thread.offline') : null;
  useThreadReadMark(thread.id, history.items[0]);
  useSubjectOnScreen(getThreadPath(thread.id));

  const renderMessage = useCallback(
    (item: TeamThreadItem, position: GroupPosition) => (
      <TeamMessageRow {...item} {...position} isOutgoing={item.authorId === userId} canSend={canSend} />
    ),
    [userId, canSend],
  );

  const composer = (
    <Composer
      draftKey={getThreadPath(thread.id)}
      label={t('chats.composer.label')}
      maxLength={MAX_MESSAGE_LENGTH}
      disabledReason={teammate?.deleted ? t('team.thread.recipientLeft', { name: teammate.name }) : offlineReason}
      onSend={(text) => teamOutbox.enqueueEntry(thread.id, { text, newRecipient: state.isStored ? null : recipient })}
    />
  );

  return (
    <Screen footer={composer}>
      <TeamThreadHeader identity={identity} teammate={teammate} />
      <Thread
        label={t('chats.messages')}
        messages={items}
        history={history}
        empty={{
          icon: 'chatbubble-ellipses-outline',
          title: t('team.thread.emptyTitle'),
          message: t(`team.thread.emptyMessage.${recipient.kind}`),
        }}
        renderMessage={renderMessage}
      />
    </Screen>
  );
}

export function TeamThreadScreen({ threadId }: { threadId: string }) {
  const { t } = useTranslation();
  const state = useTeamThread(threadId);
  if (state.item) return <Conversation key={threadId} thread={state.item} state={state} />;

  return (
    <ScrollScreen title={t('team.title')}>
      <RecordStateView
        state={state}
        missing={{
          icon: 'chatbubble-ellipses-outline',
          title: t('team.missing.title'),
          message: t('team.missing.message'),
        }}
        forbidden={{
          icon: 'lock-closed-outline',
          title: t('team.notMember.title'),
          message: t('team.notMember.message'),
        }}
      />
    </ScrollScreen>
  );
}
