import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { getChatPath } from '@/chats/chatPath';
import { chatSchema, getChatDetails, type Chat, type ChatDetails } from '@/domain/chats/chat';
import { useSubjectOnScreen } from '@/notifications/useSubjectOnScreen';
import { useLiveDocument } from '@/sync/useLiveDocument';
import { RecordStateView } from '../screen/RecordStateView';
import { Screen } from '../screen/Screen';
import { ScrollScreen } from '../screen/ScrollScreen';
import { ChatFooter } from './ChatFooter';
import { ChatHeader } from './ChatHeader';
import { ChatThread } from './ChatThread';

const ConversationLayout = memo(function ConversationLayout({ chat }: { chat: ChatDetails }) {
  useSubjectOnScreen(getChatPath(chat.id));
  return (
    <Screen footer={<ChatFooter chat={chat} />}>
      <ChatHeader chat={chat} />
      <ChatThread chat={chat} />
    </Screen>
  );
});

/** Keeps the chat's details identical when a message arrives, so that only the thread renders. */
function Conversation({ chat }: { chat: Chat }) {
  const selectDetails = useShallow(getChatDetails);
  return <ConversationLayout chat={selectDetails(chat)} />;
}

export function ChatScreen({ chatId }: { chatId: string }) {
  const { t } = useTranslation();
  const chat = useLiveDocument(getChatPath(chatId), chatSchema);
  if (chat.item) return <Conversation key={chatId} chat={chat.item} />;

  return (
    <ScrollScreen title={t('chats.chat')}>
      <RecordStateView
        state={chat}
        missing={{ icon: 'chatbubble-outline', title: t('chats.missing.title'), message: t('chats.missing.message') }}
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
