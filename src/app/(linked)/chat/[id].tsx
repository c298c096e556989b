import { useLocalSearchParams } from 'expo-router';
import { ChatScreen } from '@/components/chats/ChatScreen';
import { SplitDetailRoute } from '@/components/screen/SplitView';

export default function ChatRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SplitDetailRoute listPath="/chats" id={id}>
      <ChatScreen chatId={id} />
    </SplitDetailRoute>
  );
}
