import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getChatPath } from '@/chats/chatPath';
import { canTakeOverChat, type ChatDetails } from '@/domain/chats/chat';
import { useAccess } from '@/session/sessionStore';
import { useUserName } from '@/session/useUserName';
import { useIsOffline } from '@/sync/connectivity';
import { useDraft } from '@/sync/drafts';
import { SPACE } from '@/theme/metrics';
import { Button } from '../Button';
import { Column, Row } from '../Flex';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { requestTakeOver } from './chatActions';
import { getViewerStatus, STATUS_STYLES } from './chatStatus';
import { ChatComposer } from './composer/ChatComposer';

const OFFLINE_STYLE = { icon: 'cloud-offline-outline', color: 'warning' } as const;

function TakeOverButton({ chatId }: { chatId: string }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const takeOver = useMutation({ mutationFn: () => requestTakeOver(chatId) });
  return (
    <Button
      label={t('chats.actions.takeOver')}
      icon="hand-left"
      isLarge
      isBusy={takeOver.isPending}
      disabled={isOffline}
      style={{ marginHorizontal: SPACE.xs }}
      onPress={() => takeOver.mutate()}
    />
  );
}

/** The owner's composer. Everyone else is told why they cannot write, and gets Take over when the chat is free. */
export function ChatFooter({ chat }: { chat: ChatDetails }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const status = getViewerStatus(chat, useAccess().userId);
  const owner = useUserName(chat.assigneeId);
  const hasDraft = useDraft(getChatPath(chat.id)) !== '';

  const isOwner = status === 'mine';
  const statusNotice = isOwner ? null : t(`chats.notices.${status}`, { name: owner.name });
  const notice = isOffline ? t(isOwner ? 'chats.notices.offlineOwner' : 'chats.notices.offline') : statusNotice;
  const { icon = 'person-outline', color } = isOffline ? OFFLINE_STYLE : STATUS_STYLES[status];

  return (
    <Column gap={SPACE.sm}>
      {/* A draft keeps the composer on screen after the chat has changed hands, so that its text stays in reach. */}
      {isOwner || hasDraft ? (
        <ChatComposer chat={chat} disabledReason={notice} />
      ) : (
        <Row gap={6} justify="center" style={{ padding: SPACE.xs }}>
          <Icon name={icon} size={14} color={color} />
          <Text aria-live="polite" variant="label" style={{ flexShrink: 1 }}>
            {notice}
          </Text>
        </Row>
      )}
      {canTakeOverChat(chat) && <TakeOverButton chatId={chat.id} />}
    </Column>
  );
}
