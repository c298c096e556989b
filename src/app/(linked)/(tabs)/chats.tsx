import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { TabActions } from '@/components/shell/TabActions';

export default function ChatsRoute() {
  const { t } = useTranslation();
  return (
    <ScrollScreen isTabRoot title={t('common.tabs.chats')} actions={<TabActions />}>
      {null}
    </ScrollScreen>
  );
}
