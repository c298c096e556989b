import { useLocalSearchParams } from 'expo-router';
import { CallDetailScreen } from '@/components/calls/detail/CallDetailScreen';

// A hang-up opens this route above any screen, so it stays full-screen in a wide window: opening the call beside
// its list would close whatever the user was working on.
export default function CallRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CallDetailScreen key={id} callId={id} />;
}
