import { useLocalSearchParams } from 'expo-router';
import { LeadFromChatScreen } from '@/components/leads/LeadFromChatScreen';

export default function LeadFromChatRoute() {
  const chatId = String(useLocalSearchParams().chatId ?? '');
  return <LeadFromChatScreen key={chatId} chatId={chatId} />;
}
