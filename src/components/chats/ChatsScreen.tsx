import { useTranslation } from 'react-i18next';
import { useSplitSelection } from '@/navigation/useSplitSelection';
import { SplitView } from '../screen/SplitView';
import { ChatList } from './ChatList';
import { ChatScreen } from './ChatScreen';

export function ChatsScreen() {
  const { t } = useTranslation();
  const { selectedId, selectItem } = useSplitSelection('/chat');
  return (
    <SplitView
      list={<ChatList selectedId={selectedId} onSelect={selectItem} />}
      detail={selectedId && <ChatScreen chatId={selectedId} />}
      noSelection={{
        icon: 'chatbubbles-outline',
        title: t('chats.noSelection.title'),
        message: t('chats.noSelection.message'),
      }}
    />
  );
}
