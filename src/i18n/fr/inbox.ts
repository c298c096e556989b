import type { inbox as english } from '../en/inbox';
import type { Translation } from '../translation';

export const inbox: Translation<typeof english> = {
  title: 'E-mails',
  message: 'Message',
  unread: 'Non lu',
  unreadCount_zero: 'Aucun message non lu',
  unreadCount_one: '{{count}} non lu',
  unreadCount_many: '{{count}} non lus',
  unreadCount_other: '{{count}} non lus',
  earlierMessages: 'Messages précédents',
  messageCount_one: '{{count}} message',
  messageCount_other: '{{count}} messages',
  noSubject: 'Sans objet',
  unknownSender: 'Expéditeur inconnu',
  sentTo: 'À {{recipients}}',
  showQuotedText: 'Afficher le texte cité',
  hideQuotedText: 'Masquer le texte cité',
  unreachable: 'La boîte aux lettres est injoignable. Ahize continue d’essayer.',
  addOnOff: {
    title: 'L’option e-mail est désactivée',
    message: 'Votre administrateur peut l’activer dans le portail web. La boîte partagée s’affichera alors ici.',
  },
  empty: {
    title: 'Aucun e-mail pour l’instant',
    message: 'Les messages reçus par votre entreprise s’affichent ici en moins d’une minute.',
  },
  noSelection: { title: 'Choisissez un message', message: 'Lisez-le et répondez-y ici.' },
  missing: {
    title: 'Ce message est introuvable',
    message: 'Il a été déplacé ou supprimé de la boîte aux lettres. Choisissez-en un autre dans la liste.',
  },
  attachmentRefusals: {
    too_large: 'Cette pièce jointe dépasse 25\u00a0Mo. Ouvrez-la sur un ordinateur.',
    empty: 'Cette pièce jointe est vide.',
    executable_name: 'Cette pièce jointe est un exécutable et ne peut pas être ouverte ici.',
    executable_content: 'Cette pièce jointe est un exécutable renommé et ne peut pas être ouverte ici.',
  },
  reply: {
    to: 'Répondre à {{recipients}}',
    label: 'Écrire une réponse',
    send: 'Envoyer la réponse',
    sent: 'Réponse envoyée',
    offline: 'Vous êtes hors ligne. Votre brouillon est conservé jusqu’à l’envoi.',
    recipientRefused: 'Le serveur de messagerie a refusé cette adresse.',
    draftKept: 'Votre brouillon est conservé.',
  },
};
