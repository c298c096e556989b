import { router } from 'expo-router';

export function openChat(chatId: string): void {
  router.navigate(`/chat/${encodeURIComponent(chatId)}`);
}
