import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getChatPath } from '@/chats/chatPath';
import type { ChatThreadItem } from '@/chats/chatThread';
import { useChatThread } from '@/chats/useChatThread';
import { useReadMark } from '@/chats/useReadMark';
import { chatSchema, isChatOwner, type Chat } from '@/domain/chats/chat';
import { useSubjectOnScreen } from '@/notifications/useSubjectOnScreen';
import { useAccess } from '@/session/sessionStore';
import { useLiveDocument } from '@/sync/useLiveDocument';
import { Screen } from '../screen/Screen';
import { ScrollScreen } from '../screen/ScrollScreen';
import { LoadStateView } from '../States';
import { Thread } from '../thread/Thread';
import type { GroupPosition } from '../thread/threadRows';
import { ChatFooter } from './ChatFooter';
import { ChatHeader } from './ChatHeader';
import { MessageRow } from './messages/MessageRow';

function Conversation({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const { items, history } = useChatThread(chat.id);
  const isOwner = isChatOwner(chat, useAccess().userId);
  const visitorName = chat.visitorName || t('chats.visitor');
  useReadMark(chat, history.status === 'ready');
  useSubjectOnScreen(getChatPath(chat.id));

  const renderMessage = useCallback(
    (item: ChatThreadItem, position: GroupPosition) => (
      <MessageRow {...item} {...position} visitorName={visitorName} isOwner={isOwner} />
    ),
    [visitorName, isOwner],
  );

  return (
    <Screen footer={<ChatFooter chat={chat} />}>
      <ChatHeader chat={chat} />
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
    </Screen>
  );
}

export function ChatScreen({ chatId }: { chatId: string }) {
  const { t } = useTranslation();
  const chat = useLiveDocument(getChatPath(chatId), chatSchema);
  if (chat.item) return <Conversation key={chatId} chat={chat.item} />;

  return (
    <ScrollScreen title={t('chats.chat')}>
      <LoadStateView
        state={chat}
        empty={{ icon: 'chatbubble-outline', title: t('chats.missing.title'), message: t('chats.missing.message') }}
        forbidden={{
          icon: 'business-outline',
          title: t('chats.otherDepartment.title'),
          message: t('chats.otherDepartment.message'),
          action: { label: t('common.actions.retry'), onPress: chat.retry },
        }}
      />
    </ScrollScreen>
  );
}
