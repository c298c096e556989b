import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSplitSelection } from '@/navigation/useSplitSelection';
import { SplitView } from '../screen/SplitView';
import { CustomerDirectory } from './CustomerDirectory';
import { CustomerScreen } from './CustomerScreen';

const clearSelection = () => router.setParams({ id: undefined });

export function CustomersScreen() {
  const { t } = useTranslation();
  const { selectedId, selectItem } = useSplitSelection('/customer');
  return (
    <SplitView
      list={<CustomerDirectory selectedId={selectedId} onSelect={selectItem} />}
      detail={selectedId && <CustomerScreen key={selectedId} customerId={selectedId} onDeleted={clearSelection} />}
      noSelection={{
        icon: 'people-outline',
        title: t('customers.directory.noSelectionTitle'),
        message: t('customers.directory.noSelectionMessage'),
      }}
    />
  );
}
