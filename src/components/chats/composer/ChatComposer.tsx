import { useTranslation } from 'react-i18next';
import { getChatPath } from '@/chats/chatPath';
import { messageOutbox } from '@/chats/messageOutbox';
import type { ChatDetails } from '@/domain/chats/chat';
import { MAX_MESSAGE_LENGTH } from '@/domain/chats/message';
import { buildTextContent } from '@/domain/chats/writes';
import { Composer } from '../../Composer';
import { AttachActions } from './AttachActions';
import { SavedReplySuggestions } from './SavedReplies';

export function ChatComposer({ chat, disabledReason }: { chat: ChatDetails; disabledReason: string | null }) {
  const { t } = useTranslation();
  return (
    <>
      <SavedReplySuggestions chat={chat} />
      <Composer
        draftKey={getChatPath(chat.id)}
        label={t('chats.composer.label')}
        maxLength={MAX_MESSAGE_LENGTH}
        disabledReason={disabledReason}
        leading={<AttachActions chat={chat} disabled={disabledReason !== null} />}
        onSend={(text) => messageOutbox.enqueueEntry(chat.id, buildTextContent(text))}
      />
    </>
  );
}
