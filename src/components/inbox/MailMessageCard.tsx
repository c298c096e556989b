import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MailMessage } from '@/domain/mail/mail';
import { toPreview } from '@/domain/text';
import { useFormatters } from '@/i18n/useFormatters';
import { SPACE } from '@/theme/metrics';
import { Avatar } from '../Avatar';
import { CardList, CardRow } from '../Card';
import { Column } from '../Flex';
import { Icon } from '../Icon';
import { LinkedText } from '../LinkedText';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { AttachmentRow } from './AttachmentRow';

function QuotedText({ text }: { text: string }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const label = t(isExpanded ? 'inbox.hideQuotedText' : 'inbox.showQuotedText');
  return (
    <>
      <Pill
        label={label}
        variant="outlined"
        aria-expanded={isExpanded}
        style={{ alignSelf: 'flex-start' }}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Icon name="ellipsis-horizontal" size={14} />
        <Text variant="label">{label}</Text>
      </Pill>
      {isExpanded && <LinkedText text={text} color="textSupporting" selectable />}
    </>
  );
}

/** One message of a thread. Its header expands and collapses it. */
export function MailMessageCard({
  message,
  isInitiallyExpanded,
}: {
  message: MailMessage;
  isInitiallyExpanded: boolean;
}) {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const senderName = message.from.name || message.from.address;
  const addressLine =
    message.mailbox === 'sent'
      ? t('inbox.sentTo', { recipients: message.to.map(({ address }) => address).join(', ') })
      : message.from.address;

  return (
    <CardList>
      <CardRow
        title={senderName || t('inbox.unknownSender')}
        subtitle={isExpanded ? addressLine : toPreview(message.text)}
        subtitleLineCount={isExpanded ? undefined : 1}
        leading={<Avatar name={senderName} size={36} />}
        trailing={
          <Column align="flex-end" gap={2}>
            <Text variant="figure">{formatTime(message.sentAt)}</Text>
            <Text variant="caption">{formatRelativeDay(message.sentAt)}</Text>
          </Column>
        }
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && message.text !== '' && (
        <Column gap={SPACE.sm} style={{ padding: 14 }}>
          <LinkedText text={message.text} variant="message" selectable />
          {message.quotedText !== '' && <QuotedText text={message.quotedText} />}
        </Column>
      )}
      {isExpanded &&
        message.attachments.map((attachment, index) => (
          <AttachmentRow key={index} message={message} attachmentIndex={index} {...attachment} />
        ))}
    </CardList>
  );
}
