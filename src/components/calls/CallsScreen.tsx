import { useTranslation } from 'react-i18next';
import { useSplitSelection } from '@/navigation/useSplitSelection';
import { SplitView } from '../screen/SplitView';
import { CallDetailScreen } from './detail/CallDetailScreen';
import { CallList } from './CallList';

export function CallsScreen() {
  const { t } = useTranslation();
  const { selectedId, selectItem } = useSplitSelection('/call');
  return (
    <SplitView
      list={<CallList selectedId={selectedId} onSelect={selectItem} />}
      detail={selectedId && <CallDetailScreen key={selectedId} callId={selectedId} />}
      noSelection={{
        icon: 'call-outline',
        title: t('calls.noSelection.title'),
        message: t('calls.noSelection.message'),
      }}
    />
  );
}
