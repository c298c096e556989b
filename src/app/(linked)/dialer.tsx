import { useLocalSearchParams } from 'expo-router';
import { DialerScreen } from '@/components/phone/DialerScreen';

export default function DialerRoute() {
  const number = String(useLocalSearchParams().number ?? '');
  // A URL's unescaped plus is read as a space.
  return <DialerScreen key={number} initialNumber={number.replace(/^ /, '+')} />;
}
