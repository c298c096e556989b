import { useLocalSearchParams } from 'expo-router';
import { LeadScreen } from '@/components/leads/LeadScreen';
import { SplitDetailRoute } from '@/components/screen/SplitView';

export default function LeadRoute() {
  const id = String(useLocalSearchParams().id);
  return (
    <SplitDetailRoute listPath="/leads" id={id}>
      <LeadScreen key={id} leadId={id} />
    </SplitDetailRoute>
  );
}
