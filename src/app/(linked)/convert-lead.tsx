import { useLocalSearchParams } from 'expo-router';
import { ConvertLeadScreen } from '@/components/leads/ConvertLeadScreen';

export default function ConvertLeadRoute() {
  const id = String(useLocalSearchParams().id ?? '');
  return <ConvertLeadScreen key={id} leadId={id} />;
}
