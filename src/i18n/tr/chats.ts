import type { chats as english } from '../en/chats';
import type { Translation } from '../translation';

export const chats: Translation<typeof english> = {
  thread: {
    sending: 'Gönderiliyor…',
    sent: 'Gönderildi',
    failed: 'Gönderilmedi',
    deleteTitle: 'Gönderilmeyenler silinsin mi?',
    deleteMessage: 'Yalnızca bu telefonda duruyorlar ve geri getirilemezler.',
    earlierMessages: 'Önceki mesajlar',
    jumpToLatest: 'Son mesaja git',
    newMessages_one: '{{count}} yeni mesaj',
    newMessages_other: '{{count}} yeni mesaj',
    messageOptions: 'Mesaj',
    openLink: 'Bağlantıyı aç',
  },
};
