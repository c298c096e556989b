import { useTranslation } from 'react-i18next';
import { useMailboxSummary, useMailThreads } from '@/inbox/useMail';
import { useSplitSelection } from '@/navigation/useSplitSelection';
import { useCompany } from '@/session/sessionStore';
import { ListScreen } from '../screen/ListScreen';
import { SplitView } from '../screen/SplitView';
import { MailAddOnNotice } from './MailAddOnNotice';
import { MailThreadRow } from './MailThreadRow';
import { MailThreadScreen } from './MailThreadScreen';

export function InboxScreen() {
  const { t } = useTranslation();
  const { mailEnabled } = useCompany();
  const threads = useMailThreads();
  const unreadCount = useMailboxSummary()?.unreadCount ?? null;
  const { selectedId, selectItem } = useSplitSelection('/mail');
  if (!mailEnabled) return <MailAddOnNotice />;

  return (
    <SplitView
      list={
        <ListScreen
          title={t('inbox.title')}
          subtitle={unreadCount === null ? null : t('inbox.unreadCount', { count: unreadCount })}
          list={threads}
          staleMessage={t('inbox.unreachable')}
          empty={{ icon: 'mail-open-outline', title: t('inbox.empty.title'), message: t('inbox.empty.message') }}
          renderItem={({ item }) => (
            <MailThreadRow thread={item} isSelected={item.id === selectedId} onSelect={selectItem} />
          )}
        />
      }
      detail={selectedId && <MailThreadScreen key={selectedId} threadId={selectedId} />}
      noSelection={{
        icon: 'mail-outline',
        title: t('inbox.noSelection.title'),
        message: t('inbox.noSelection.message'),
      }}
    />
  );
}
