import { Redirect, useLocalSearchParams } from 'expo-router';
import { ActivityFormScreen } from '@/components/customers/ActivityFormScreen';
import { recordFormParamsSchema } from '@/customers/formParams';

export default function ActivityFormRoute() {
  const params = recordFormParamsSchema.safeParse(useLocalSearchParams()).data;
  return params ? <ActivityFormScreen {...params} /> : <Redirect href="/customers" />;
}
