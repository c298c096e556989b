import { compact } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { getThreadPath, type Recipient, type TeamThread } from '@/domain/team/thread';
import { toPreview } from '@/domain/text';
import { useFormatters } from '@/i18n/useFormatters';
import { useDraft } from '@/sync/drafts';
import { useAttributedPreview, useThreadIdentity } from '@/team/useThreadText';
import { SPACE } from '@/theme/metrics';
import { Row } from '../Flex';
import { CountBadge } from '../Indicators';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { ThreadAvatar } from './ThreadAvatar';

interface TeamThreadRowProps {
  thread: TeamThread;
  unreadCount: number;
  isSelected: boolean;
  onOpen(recipient: Recipient): void;
}

/** The row's title already names the teammate of a direct thread, so their message has no prefix. */
function useLastMessageText({ preview }: TeamThread, recipient: Recipient): string {
  const { t } = useTranslation();
  const isByRecipient = recipient.kind === 'user' && preview?.authorId === recipient.id;
  return useAttributedPreview(isByRecipient ? null : preview) ?? preview?.text ?? t('team.thread.emptyTitle');
}

export const TeamThreadRow = memo(function TeamThreadRow(props: TeamThreadRowProps) {
  const { thread, unreadCount, isSelected, onOpen } = props;
  const { t } = useTranslation();
  const { formatRowTime } = useFormatters();
  const identity = useThreadIdentity(thread);
  const lastMessageText = useLastMessageText(thread, identity.recipient);
  const draft = toPreview(useDraft(getThreadPath(thread.id)));
  const hasUnread = unreadCount > 0;
  const previewText = draft && !hasUnread && !isSelected ? t('chats.list.draft', { text: draft }) : lastMessageText;
  const unreadText = hasUnread && t('inbox.unreadCount', { count: unreadCount });

  return (
    <ListRow
      label={compact([identity.name, unreadText, previewText]).join(', ')}
      leading={<ThreadAvatar identity={identity} />}
      isSelected={isSelected}
      onPress={() => onOpen(identity.recipient)}
    >
      <Row gap={SPACE.sm} justify="space-between">
        <Text variant="rowTitle" color={isSelected ? 'accentText' : 'text'} numberOfLines={1}>
          {identity.name}
        </Text>
        {thread.lastMessageAt !== null && <Text variant="figure">{formatRowTime(thread.lastMessageAt)}</Text>}
      </Row>
      <Row gap={SPACE.sm} justify="space-between">
        <Text color={hasUnread ? 'text' : 'textSupporting'} numberOfLines={1}>
          {previewText}
        </Text>
        <CountBadge count={unreadCount} />
      </Row>
    </ListRow>
  );
});
