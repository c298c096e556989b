import type { chats as english } from '../en/chats';
import type { Translation } from '../translation';

export const chats: Translation<typeof english> = {
  thread: {
    sending: 'Envoi…',
    sent: 'Envoyé',
    failed: 'Non envoyé',
    deleteTitle: 'Supprimer ce qui n’a pas été envoyé\u00a0?',
    deleteMessage: 'Ce contenu n’existe que sur ce téléphone et ne pourra pas être récupéré.',
    earlierMessages: 'Messages précédents',
    jumpToLatest: 'Aller au dernier message',
    newMessages_one: '{{count}} nouveau message',
    newMessages_other: '{{count}} nouveaux messages',
    messageOptions: 'Message',
    openLink: 'Ouvrir le lien',
  },
};
