import { useLocalSearchParams } from 'expo-router';
import { CustomerScreen } from '@/components/customers/CustomerScreen';
import { goBack } from '@/navigation/goBack';

export default function CustomerRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CustomerScreen key={id} customerId={id} onDeleted={goBack} />;
}
