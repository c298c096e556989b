import { useTranslation } from 'react-i18next';
import { useChatSearch } from '@/chats/useChatSearch';
import { useCustomerSearch } from '@/customers/useCustomerSearch';
import { getPresence } from '@/domain/directory/presence';
import { useLeadSearch } from '@/leads/useLeadSearch';
import { openChat, openCustomer } from '@/navigation/recordRoutes';
import { combineLoadStates } from '@/sync/combineLoadStates';
import { useIsOffline } from '@/sync/connectivity';
import { useMemberSearch } from '@/team/useMembers';
import { usePresenceTime } from '@/team/usePresence';
import { GUTTER } from '@/theme/metrics';
import { ChatRow } from '../chats/ChatRow';
import { CustomerRow } from '../customers/CustomerRow';
import { LeadRow } from '../leads/LeadRow';
import { ListSection } from '../ListSection';
import { LoadStateView, StateMessage } from '../States';
import { MemberRow } from '../team/MemberRow';
import { Text } from '../Text';

export function SearchResults({ searchText }: { searchText: string }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const now = usePresenceTime();
  const customers = useCustomerSearch(searchText);
  const leads = useLeadSearch(searchText);
  const chats = useChatSearch(searchText);
  const teammates = useMemberSearch(searchText);
  const lists = [customers, leads, chats, teammates];

  if (!searchText.trim()) {
    return <StateMessage icon="search" title={t('search.prompt.title')} message={t('search.prompt.message')} />;
  }

  const truncationNote = [customers, leads, chats].some(({ isTruncated }) => isTruncated) && t('search.truncated');
  if (lists.every(({ items }) => items.length === 0)) {
    const message = truncationNote || t(isOffline ? 'search.noOfflineMatch' : 'common.states.noMatchMessage');
    return (
      <LoadStateView
        state={combineLoadStates(lists)}
        empty={{ icon: 'search', title: t('common.states.noMatchTitle'), message }}
      />
    );
  }

  return (
    <>
      <ListSection
        title={t('common.tabs.customers')}
        list={customers}
        renderItem={(customer) => <CustomerRow customer={customer} onPress={openCustomer} />}
      />
      <ListSection title={t('common.tabs.leads')} list={leads} renderItem={(lead) => <LeadRow lead={lead} />} />
      <ListSection
        title={t('search.openChats')}
        list={chats}
        renderItem={(chat) => <ChatRow chat={chat} onPress={openChat} />}
      />
      <ListSection
        title={t('search.teammates')}
        list={teammates}
        renderItem={(user) => <MemberRow user={user} presence={getPresence(user, now)} />}
      />
      {truncationNote ? (
        <Text variant="label" align="center" style={{ padding: GUTTER }}>
          {truncationNote}
        </Text>
      ) : null}
    </>
  );
}
