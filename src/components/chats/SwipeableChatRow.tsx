import { memo, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { canTakeOverChat, isChatOwner } from '@/domain/chats/chat';
import { useAccess } from '@/session/sessionStore';
import { useIsOffline } from '@/sync/connectivity';
import { SwipeActions } from '../SwipeActions';
import { requestClose, requestTakeOver } from './chatActions';
import { ChatRow } from './ChatRow';

/** A swipe to the right takes the chat over and opens it. A swipe to the left closes the user's own chat. */
export const SwipeableChatRow = memo(function SwipeableChatRow(rowProps: ComponentProps<typeof ChatRow>) {
  const { chat, onPress } = rowProps;
  const { t } = useTranslation();
  const { userId } = useAccess();
  const isOffline = useIsOffline();

  const takeOverAction = {
    label: t('chats.actions.takeOver'),
    icon: 'hand-left',
    color: 'accent',
    onTrigger() {
      onPress(chat.id);
      void requestTakeOver(chat.id);
    },
  } as const;
  const closeAction = {
    label: t('chats.actions.close'),
    icon: 'checkmark',
    color: 'positive',
    onTrigger: () => requestClose(chat.id),
  } as const;

  return (
    <SwipeActions
      left={!isOffline && canTakeOverChat(chat) ? takeOverAction : undefined}
      right={!isOffline && isChatOwner(chat, userId) ? closeAction : undefined}
    >
      <ChatRow {...rowProps} />
    </SwipeActions>
  );
});
