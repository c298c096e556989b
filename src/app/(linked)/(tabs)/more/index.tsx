import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { TabActions } from '@/components/shell/TabActions';

export default function MoreRoute() {
  const { t } = useTranslation();
  return (
    <ScrollScreen isTabRoot title={t('common.tabs.more')} actions={<TabActions />}>
      {null}
    </ScrollScreen>
  );
}
