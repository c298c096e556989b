import { useTranslation } from 'react-i18next';
import { useSplitSelection } from '@/navigation/useSplitSelection';
import { SplitView } from '../screen/SplitView';
import { TeamList } from './TeamList';
import { TeamThreadScreen } from './TeamThreadScreen';

export function TeamScreen() {
  const { t } = useTranslation();
  const { selectedId, selectItem } = useSplitSelection('/thread');
  return (
    <SplitView
      list={<TeamList selectedId={selectedId} onSelect={selectItem} />}
      detail={selectedId && <TeamThreadScreen threadId={selectedId} />}
      noSelection={{
        icon: 'chatbubble-ellipses-outline',
        title: t('team.noSelection.title'),
        message: t('team.noSelection.message'),
      }}
    />
  );
}
