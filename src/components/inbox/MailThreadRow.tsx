import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MailThread } from '@/domain/mail/mail';
import { useFormatters } from '@/i18n/useFormatters';
import { SPACE } from '@/theme/metrics';
import { Avatar } from '../Avatar';
import { Row } from '../Flex';
import { StatusDot } from '../Indicators';
import { ListRow } from '../ListRow';
import { Text } from '../Text';

export const MailThreadRow = memo(function MailThreadRow({
  thread,
  isSelected,
  onSelect,
}: {
  thread: MailThread;
  isSelected: boolean;
  onSelect(threadId: string): void;
}) {
  const { t } = useTranslation();
  const { formatRowTime } = useFormatters();
  const sender = thread.from || t('inbox.unknownSender');
  const subject = thread.subject || t('inbox.noSubject');
  const time = formatRowTime(thread.updatedAt);

  return (
    <ListRow
      label={[sender, subject, time, ...(thread.unread ? [t('inbox.unread')] : [])].join(', ')}
      leading={<Avatar name={thread.from} />}
      isTopAligned
      isSelected={isSelected}
      onPress={() => onSelect(thread.id)}
    >
      <Row gap={SPACE.sm}>
        <Text variant="rowTitle" weight={thread.unread ? 'bold' : undefined} numberOfLines={1} fill>
          {sender}
        </Text>
        <Text variant="figure">{time}</Text>
      </Row>
      <Row gap={SPACE.sm}>
        <Text weight={thread.unread ? 'semibold' : undefined} numberOfLines={1} fill>
          {subject}
        </Text>
        {thread.unread && <StatusDot color="accent" />}
      </Row>
      <Text variant="label" weight="regular" numberOfLines={1}>
        {thread.snippet}
      </Text>
    </ListRow>
  );
});
