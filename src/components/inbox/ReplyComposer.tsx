import { useTranslation } from 'react-i18next';
import { getErrorReason } from '@/domain/errors';
import { RECIPIENT_REFUSED_REASON } from '@/domain/mail/actions';
import { MAX_REPLY_LENGTH, type MailMessage } from '@/domain/mail/mail';
import { sendMailReply } from '@/inbox/mailCommands';
import { describeError, showToast } from '@/lib/toast';
import { useIsOffline } from '@/sync/connectivity';
import { SPACE } from '@/theme/metrics';
import { Composer } from '../Composer';
import { Column, Row } from '../Flex';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** Replies to `parent`, and names the recipients before anything is sent. */
export function ReplyComposer({ threadId, parent }: { threadId: string; parent: MailMessage }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const recipients = parent.replyTo.map(({ name, address }) => (name ? `${name} <${address}>` : address)).join(', ');

  function describeFailure(error: unknown): string {
    const cause =
      getErrorReason(error) === RECIPIENT_REFUSED_REASON ? t('inbox.reply.recipientRefused') : describeError(error);
    return `${cause} ${t('inbox.reply.draftKept')}`;
  }

  return (
    <Column gap={SPACE.sm}>
      <Row gap={6} style={{ paddingHorizontal: SPACE.xs }}>
        <Icon name="arrow-undo-outline" size={14} />
        <Text variant="label" fill>
          {t('inbox.reply.to', { recipients })}
        </Text>
      </Row>
      <Composer
        draftKey={`mail/${threadId}`}
        label={t('inbox.reply.label')}
        sendLabel={t('inbox.reply.send')}
        maxLength={MAX_REPLY_LENGTH}
        disabledReason={isOffline ? t('inbox.reply.offline') : null}
        keepsDraftUntilSent
        describeFailure={describeFailure}
        onSend={async (text) => {
          await sendMailReply(threadId, parent, text);
          showToast(t('inbox.reply.sent'));
        }}
      />
    </Column>
  );
}
