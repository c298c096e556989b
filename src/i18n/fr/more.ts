import type { more as english } from '../en/more';
import type { Translation } from '../translation';

export const more: Translation<typeof english> = {
  department: {
    chats_one: '{{count}} chat en attente',
    chats_other: '{{count}} chats en attente',
    calls_one: '{{count}} à rappeler',
    calls_other: '{{count}} à rappeler',
    leads_one: '{{count}} prospect non traité',
    leads_other: '{{count}} prospects non traités',
  },
  inbox: {
    none: 'La boîte partagée de l’entreprise',
    latestAt: 'Dernier message à {{time}}',
    latestOn: 'Dernier message le {{date}}',
  },
  appearance: { system: 'Apparence système', light: 'Apparence claire', dark: 'Apparence sombre' },
  ownExtension: {
    registered: 'Le poste {{number}} est connecté',
    linked: 'Le poste {{number}} n’est pas encore connecté',
    offline: 'Le poste {{number}} est hors ligne',
    unlinked: 'Le poste {{number}} n’est pas associé',
  },
  extensions: {
    title: 'Postes',
    caption: 'Tous les postes et leur état',
    subtitle: 'Gérés dans le portail web',
    empty: { title: 'Aucun poste pour l’instant', message: 'Créez-les dans le portail web.' },
    notAdmin: {
      title: 'Cet écran est réservé aux administrateurs',
      message: 'L’état de votre poste se trouve dans Réglages.',
    },
  },
};
