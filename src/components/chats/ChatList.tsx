import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChatCounts } from '@/chats/useChatCounts';
import { CHAT_FILTERS, useChatList, type ChatFilter } from '@/chats/useChatList';
import { formatCount } from '@/domain/counts';
import { useAccess } from '@/session/sessionStore';
import { ChipGroup } from '../Chips';
import { TabListScreen } from '../shell/TabListScreen';
import { SwipeableChatRow } from './SwipeableChatRow';

export function ChatList({ selectedId, onSelect }: { selectedId: string | null; onSelect(chatId: string): void }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ChatFilter>('open');
  const chats = useChatList(filter);
  const counts = useChatCounts();
  const hasDepartment = useAccess().departmentIds.length > 0;
  const emptyCase = hasDepartment ? filter : 'noDepartment';
  const canShowOpen = hasDepartment && filter !== 'open';

  return (
    <TabListScreen
      title={t('common.tabs.chats')}
      subtitle={counts && t('chats.list.summary', { waiting: formatCount(counts.waiting), mine: counts.mine })}
      list={chats}
      empty={{
        icon: 'chatbubbles-outline',
        title: t(`chats.list.empty.${emptyCase}.title`),
        message: t(`chats.list.empty.${emptyCase}.message`),
        action: canShowOpen ? { label: t('chats.list.showOpen'), onPress: () => setFilter('open') } : undefined,
      }}
      controls={
        <ChipGroup<ChatFilter>
          label={t('chats.list.filterLabel')}
          options={CHAT_FILTERS.map((value) => ({
            value,
            label: t(`chats.list.filters.${value}`),
            count: counts?.[value],
          }))}
          value={filter}
          onChange={setFilter}
        />
      }
      renderItem={({ item }) => <SwipeableChatRow chat={item} isSelected={item.id === selectedId} onPress={onSelect} />}
    />
  );
}
