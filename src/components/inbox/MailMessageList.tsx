import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MailMessage } from '@/domain/mail/mail';
import { Button } from '../Button';
import { MailMessageCard } from './MailMessageCard';

/** More collapsed cards than this would push the latest message off a small screen. */
const MAX_COLLAPSED_COUNT = 2;

interface MailMessageListProps {
  /** Oldest first. */
  messages: MailMessage[];
  firstExpandedIndex: number;
}

/** A thread's messages. The oldest ones of a long thread are behind a button. */
export function MailMessageList({ messages, firstExpandedIndex }: MailMessageListProps) {
  const { t } = useTranslation();
  const [hiddenCount, setHiddenCount] = useState(firstExpandedIndex - MAX_COLLAPSED_COUNT);
  // Messages can be deleted from the mailbox while the thread is open.
  const firstShownIndex = Math.min(hiddenCount, firstExpandedIndex);
  return (
    <>
      {firstShownIndex > 0 && (
        <Button variant="plain" label={t('inbox.earlierMessages')} onPress={() => setHiddenCount(0)} />
      )}
      {messages.map(
        (message, index) =>
          index >= firstShownIndex && (
            <MailMessageCard key={message.id} message={message} isInitiallyExpanded={index >= firstExpandedIndex} />
          ),
      )}
    </>
  );
}
