import { Redirect, useLocalSearchParams } from 'expo-router';
import { ProposalFormScreen } from '@/components/customers/ProposalFormScreen';
import { recordFormParamsSchema } from '@/customers/formParams';

export default function ProposalFormRoute() {
  const params = recordFormParamsSchema.safeParse(useLocalSearchParams()).data;
  return params ? <ProposalFormScreen {...params} /> : <Redirect href="/customers" />;
}
