import { useTranslation } from 'react-i18next';
import { useIsScreenVisible } from '@/calls/useIsScreenVisible';
import { useMailMessages } from '@/inbox/useMail';
import { useCompany } from '@/session/sessionStore';
import { RecordStateView } from '../screen/RecordStateView';
import { ScrollScreen } from '../screen/ScrollScreen';
import { StaleDataBanner } from '../sync/StaleDataBanner';
import { MailAddOnNotice } from './MailAddOnNotice';
import { MailMessageList } from './MailMessageList';
import { ReplyComposer } from './ReplyComposer';

export function MailThreadScreen({ threadId }: { threadId: string }) {
  const { t } = useTranslation();
  const { mailEnabled } = useCompany();
  const messages = useMailMessages(threadId, useIsScreenVisible());
  if (!mailEnabled) return <MailAddOnNotice />;

  const [firstMessage] = messages.items;
  if (!firstMessage) {
    return (
      <ScrollScreen title={t('inbox.message')}>
        <RecordStateView
          state={messages}
          missing={{ icon: 'mail-outline', title: t('inbox.missing.title'), message: t('inbox.missing.message') }}
        />
      </ScrollScreen>
    );
  }

  const lastReceivedIndex = messages.items.findLastIndex(({ mailbox }) => mailbox === 'inbox');
  const lastReceived = messages.items[lastReceivedIndex];
  return (
    <ScrollScreen
      title={firstMessage.subject || t('inbox.noSubject')}
      subtitle={t('inbox.messageCount', { count: messages.items.length })}
      footer={
        lastReceived && lastReceived.replyTo.length > 0 && <ReplyComposer threadId={threadId} parent={lastReceived} />
      }
    >
      <StaleDataBanner state={messages} message={t('inbox.unreachable')} />
      <MailMessageList key={threadId} messages={messages.items} firstExpandedIndex={lastReceivedIndex} />
    </ScrollScreen>
  );
}
