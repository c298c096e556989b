import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUserName } from '@/session/useUserName';
import { teamOutbox } from '@/team/teamOutbox';
import type { TeamThreadItem } from '@/team/useTeamMessages';
import { GroupCaption } from '../thread/GroupCaption';
import { SendFailure } from '../thread/SendFailure';
import { TextBubble } from '../thread/TextBubble';
import type { GroupPosition } from '../thread/threadRows';

interface TeamMessageRowProps extends TeamThreadItem, GroupPosition {
  isOutgoing: boolean;
  /** False once the recipient has left the team. */
  canSend: boolean;
}

function GroupFooter({ threadId, authorId, sentAt, delivery, errorCode, isOutgoing, canSend }: TeamMessageRowProps) {
  const { t } = useTranslation();
  const author = useUserName(authorId);
  if (delivery === 'failed') {
    return (
      <SendFailure
        reason={errorCode === 'unavailable' ? t('chats.failures.unreachable') : null}
        onRetry={canSend ? () => teamOutbox.retryFailedEntries(threadId) : undefined}
        onDelete={() => teamOutbox.discardFailedEntries(threadId)}
      />
    );
  }
  return (
    <GroupCaption
      authorName={author.label}
      sentAt={sentAt}
      isOutgoing={isOutgoing}
      delivery={isOutgoing ? delivery : undefined}
    />
  );
}

export const TeamMessageRow = memo(function TeamMessageRow(props: TeamMessageRowProps) {
  return (
    <View>
      <TextBubble text={props.text} isOutgoing={props.isOutgoing} startsGroup={props.startsGroup} />
      {props.endsGroup && <GroupFooter {...props} />}
    </View>
  );
});
