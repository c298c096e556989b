import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/i18n/useFormatters';
import { SPACE } from '@/theme/metrics';
import { Row } from '../Flex';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface GroupCaptionProps {
  authorName: string;
  sentAt: number;
  isOutgoing: boolean;
  isAutomated?: boolean;
  /** Set for the user's own messages. */
  delivery?: 'sending' | 'sent';
}

/** The author, time and delivery under the last bubble of a group. */
export function GroupCaption({ authorName, sentAt, isOutgoing, isAutomated, delivery }: GroupCaptionProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  return (
    <Row
      gap={SPACE.xs}
      justify={isOutgoing ? 'flex-end' : 'flex-start'}
      style={{ paddingHorizontal: SPACE.xs, paddingTop: SPACE.xs }}
    >
      {isAutomated && <Icon name="hardware-chip-outline" size={12} color="bot" />}
      <Text variant="caption" numberOfLines={1} ellipsizeMode="head">
        {isAutomated ? (
          <Text variant="caption" weight="semibold" color="bot">
            {authorName}
          </Text>
        ) : (
          authorName
        )}
        {` · ${formatTime(sentAt)}`}
        {delivery && ` · ${t(`chats.thread.${delivery}`)}`}
      </Text>
    </Row>
  );
}
