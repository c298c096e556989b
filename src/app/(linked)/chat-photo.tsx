import { useLocalSearchParams } from 'expo-router';
import { PhotoScreen } from '@/components/chats/photo/PhotoScreen';

export default function ChatPhotoRoute() {
  const { chatId = '', messageId = '' } = useLocalSearchParams<{ chatId?: string; messageId?: string }>();
  return <PhotoScreen chatId={chatId} messageId={messageId} />;
}
