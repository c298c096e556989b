/** The chat's document, which is also the key of its draft and the subject of its notifications. */
export function getChatPath(chatId: string): string {
  return `chats/${chatId}`;
}
