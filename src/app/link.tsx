import { useLocalSearchParams } from 'expo-router';
import { LinkScreen } from '@/components/link/LinkScreen';

export default function LinkRoute() {
  const code = String(useLocalSearchParams().code ?? '');
  return <LinkScreen key={code} deepLinkCode={code} />;
}
