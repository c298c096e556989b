import { useLocalSearchParams } from 'expo-router';
import { PollScreen } from '@/components/chats/composer/PollScreen';

export default function ChatPollRoute() {
  const { chatId = '' } = useLocalSearchParams<{ chatId?: string }>();
  return <PollScreen chatId={chatId} />;
}
