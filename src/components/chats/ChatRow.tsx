import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getChatPath } from '@/chats/chatPath';
import { useHasFailedMessages } from '@/chats/useChatThread';
import type { Chat } from '@/domain/chats/chat';
import { toPreview } from '@/domain/text';
import { formatTimer } from '@/i18n/formatters';
import { useFormatters } from '@/i18n/useFormatters';
import { useNow } from '@/lib/useNow';
import { useAccess } from '@/session/sessionStore';
import { useUserName } from '@/session/useUserName';
import { useDraft } from '@/sync/drafts';
import { SPACE } from '@/theme/metrics';
import { Avatar } from '../Avatar';
import { Row } from '../Flex';
import { CountBadge, Tag } from '../Indicators';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { getViewerStatus, STATUS_STYLES } from './chatStatus';

interface ChatRowProps {
  chat: Chat;
  isSelected?: boolean;
  /** A control of its own at the right. */
  action?: ReactNode;
  onPress(chatId: string): void;
}

function WaitingTag({ label, waitingSince }: { label: string; waitingSince: number }) {
  const waitMs = useNow(1000) - waitingSince;
  return <Tag label={label} {...STATUS_STYLES.waiting} figure={formatTimer(waitMs).replace(/^0/, '')} />;
}

/** Returns the last message on one line, after its author unless that is the visitor. */
function usePreviewText({ preview }: Chat): string {
  const { t } = useTranslation();
  const agent = useUserName(preview?.agentId ?? null);
  if (!preview || preview.kind === 'event') return t('chats.noMessages.title');

  const text = preview.kind === 'text' ? preview.text : `${t(`chats.kinds.${preview.kind}`)} · ${preview.text}`;
  if (preview.sender === 'visitor') return text;
  return t('chats.list.preview', { author: preview.sender === 'bot' ? t('chats.status.bot') : agent.shortLabel, text });
}

export const ChatRow = memo(function ChatRow({ chat, isSelected, action, onPress }: ChatRowProps) {
  const { t } = useTranslation();
  const { formatRowTime } = useFormatters();
  const status = getViewerStatus(chat, useAccess().userId);
  const owner = useUserName(chat.assigneeId);
  const draft = useDraft(getChatPath(chat.id)).trim();
  const lastMessageText = usePreviewText(chat);
  const failureText = useHasFailedMessages(chat.id) && t('chats.thread.failed');

  const hasUnread = chat.unread > 0;
  const name = chat.visitorName || t('chats.visitor');
  const statusText = t(`chats.status.${status}`);
  const ownerText = chat.assigneeId ? owner.label : t('common.unassigned');
  const previewText =
    draft && !hasUnread && !isSelected ? t('chats.list.draft', { text: toPreview(draft) }) : lastMessageText;
  const unreadText = hasUnread && t('chats.list.unread', { count: chat.unread });

  return (
    <ListRow
      label={[name, statusText, ownerText, unreadText, failureText, previewText].filter(Boolean).join(', ')}
      leading={<Avatar name={chat.visitorName} />}
      action={action}
      isTopAligned
      isSelected={isSelected}
      onPress={() => onPress(chat.id)}
    >
      <Row gap={SPACE.sm} justify="space-between">
        <Text variant="rowTitle" color={isSelected ? 'accentText' : 'text'} numberOfLines={1}>
          {name}
        </Text>
        <Text variant="figure">{formatRowTime(chat.lastMessageAt)}</Text>
      </Row>
      <Row gap={SPACE.sm} justify="space-between">
        <Text color={hasUnread ? 'text' : 'textSupporting'} numberOfLines={1}>
          {previewText}
        </Text>
        <CountBadge count={chat.unread} color={status === 'taken' ? 'textSupporting' : 'accent'} />
      </Row>
      <Row gap={SPACE.sm} style={{ marginTop: 2 }}>
        {chat.waitingSince === null ? (
          <Tag label={statusText} {...STATUS_STYLES[status]} />
        ) : (
          <WaitingTag label={statusText} waitingSince={chat.waitingSince} />
        )}
        <Text variant="caption" numberOfLines={1} fill>
          {[ownerText, chat.visitorPage].filter(Boolean).join(' · ')}
        </Text>
        {failureText && <Tag label={failureText} color="negative" icon="alert-circle" />}
      </Row>
    </ListRow>
  );
});
