import { useLocalSearchParams } from 'expo-router';
import { CustomerFormScreen } from '@/components/customers/CustomerFormScreen';
import { customerFormParamsSchema } from '@/customers/formParams';

export default function CustomerFormRoute() {
  return <CustomerFormScreen {...customerFormParamsSchema.parse(useLocalSearchParams())} />;
}
