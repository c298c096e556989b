import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChatThreadItem } from '@/chats/chatThread';
import { getSendFailure } from '@/chats/sendFailure';
import { discardFailedMessages, retryFailedMessages } from '@/chats/useChatThread';
import { getFirstName } from '@/domain/text';
import { useUserName } from '@/session/useUserName';
import { GroupCaption } from '../../thread/GroupCaption';
import { SendFailure } from '../../thread/SendFailure';
import { TextBubble } from '../../thread/TextBubble';
import type { GroupPosition } from '../../thread/threadRows';
import { EventLine } from './EventLine';
import { FileBubble, PendingFileBubble } from './FileBubble';
import { PollBubble } from './PollBubble';
import { ProductBubble } from './ProductBubble';

interface MessageRowProps extends ChatThreadItem, GroupPosition {
  visitorName: string;
  /** True when the viewer owns the chat. */
  isOwner: boolean;
}

function MessageBubble({ message, delivery, localUri, startsGroup }: MessageRowProps) {
  const placement = { isOutgoing: message.sender !== 'visitor', startsGroup };
  if (localUri)
    return (
      <PendingFileBubble
        message={message}
        placement={placement}
        localUri={localUri}
        isUploading={delivery === 'sending'}
      />
    );
  if (message.kind === 'file') return <FileBubble message={message} placement={placement} />;
  if (message.product) return <ProductBubble product={message.product} placement={placement} />;
  if (message.poll) return <PollBubble poll={message.poll} placement={placement} />;
  return <TextBubble text={message.body ?? ''} isAutomated={message.sender === 'bot'} {...placement} />;
}

function GroupFooter({ message, delivery, errorCode, visitorName, isOwner }: MessageRowProps) {
  const { t } = useTranslation();
  const { chatId, sender, sentAt, kind } = message;
  const agent = useUserName(message.agentId);

  if (delivery === 'failed') {
    const failure = getSendFailure({ kind, errorCode, isOwner });
    return (
      <SendFailure
        reason={failure && t(`chats.failures.${failure}`)}
        onRetry={isOwner ? () => retryFailedMessages(chatId) : undefined}
        onDelete={() => discardFailedMessages(chatId)}
      />
    );
  }
  if (sender === 'visitor')
    return <GroupCaption authorName={getFirstName(visitorName)} sentAt={sentAt} isOutgoing={false} />;
  if (sender === 'bot')
    return <GroupCaption authorName={t('chats.status.bot')} sentAt={sentAt} isOutgoing isAutomated />;
  return (
    <GroupCaption
      authorName={agent.shortLabel}
      sentAt={sentAt}
      isOutgoing
      delivery={agent.isViewer ? delivery : undefined}
    />
  );
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const { event, agentId, sentAt } = props.message;
  if (event) return <EventLine event={event} actorId={agentId} sentAt={sentAt} />;
  return (
    <View>
      <MessageBubble {...props} />
      {props.endsGroup && <GroupFooter {...props} />}
    </View>
  );
});
