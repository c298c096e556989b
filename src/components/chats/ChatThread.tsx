import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChatThreadItem } from '@/chats/chatThread';
import { useChatThread } from '@/chats/useChatThread';
import { useReadMark } from '@/chats/useReadMark';
import { isChatOwner, type ChatDetails } from '@/domain/chats/chat';
import { useAccess } from '@/session/sessionStore';
import { Thread } from '../thread/Thread';
import type { GroupPosition } from '../thread/threadRows';
import { MessageRow } from './messages/MessageRow';

/** A component of its own, so that a change of the unread count does not render the thread. */
function ReadMark({ chatId }: { chatId: string }) {
  useReadMark(chatId);
  return null;
}

export function ChatThread({ chat }: { chat: ChatDetails }) {
  const { t } = useTranslation();
  const { items, history } = useChatThread(chat.id);
  const isOwner = isChatOwner(chat, useAccess().userId);
  const visitorName = chat.visitorName || t('chats.visitor');

  const renderMessage = useCallback(
    (item: ChatThreadItem, position: GroupPosition) => (
      <MessageRow {...item} {...position} visitorName={visitorName} isOwner={isOwner} />
    ),
    [visitorName, isOwner],
  );

  return (
    <>
      <Thread
        label={t('chats.messages')}
        messages={items}
        history={history}
        empty={{
          icon: 'chatbubble-outline',
          title: t('chats.noMessages.title'),
          message: t('chats.noMessages.message'),
        }}
        renderMessage={renderMessage}
        getMessageType={({ message }) => message.kind}
      />
      {history.status === 'ready' && <ReadMark chatId={chat.id} />}
    </>
  );
}
