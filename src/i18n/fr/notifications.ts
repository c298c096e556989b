import type { notifications as english } from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof english> = {
  types: { calls: 'Appels', chats: 'Chats', leads: 'Prospects', team: 'Messages d’équipe' },
  titles: {
    chat_new: 'Nouveau chat · {{name}}',
    chat_waiting: 'En attente d’un agent · {{name}}',
    chat_message: 'Nouveau message · {{name}}',
    chat_assigned: 'Un chat vous est transféré · {{name}}',
    lead_new: 'Nouveau prospect · {{name}}',
    lead_assigned: 'Un prospect vous est attribué · {{name}}',
    lead_follow_up: 'Relance à faire · {{name}}',
    call_missed: 'Appel manqué · {{name}}',
    team_message: 'Message d’équipe · {{name}}',
  },
  unnamed: { calls: 'Appelant inconnu', chats: 'Visiteur', leads: 'Sans nom', team: 'Collègue' },
  prompts: {
    calls: 'Touchez pour voir l’appel.',
    chats: 'Touchez pour ouvrir le chat.',
    leads: 'Touchez pour ouvrir le prospect.',
    team: 'Touchez pour le lire.',
  },
  otherAlerts_one: 'Et 1 autre alerte pendant votre absence.',
  otherAlerts_other: 'Et {{count}} autres alertes pendant votre absence.',
  banner: { label: 'Notification\u00a0: {{title}}. {{body}}', hide: 'Masquer la notification' },
  permission: {
    requestTitle: 'Activez les notifications',
    requestForCalls: 'Recevez appels, chats et prospects même hors de l’application.',
    requestForReminders: 'Ahize en a besoin pour les alertes sonores et les rappels de relance.',
    allow: 'Activer',
    deniedTitle: 'Notifications désactivées',
    deniedMessage: 'Les appels ne sonnent que si l’application est ouverte.',
  },
  availability: {
    menu: 'Votre statut',
    label: 'Statut\u00a0: {{status}}',
    extension: 'Poste {{number}}',
    noLine: 'Sans ligne',
    offlineNote: 'Hors ligne, vous ne recevez aucun appel. Changer de statut nécessite une connexion.',
    confirmTitle: 'Terminer votre service\u00a0?',
    confirmMessage_one: 'Votre chat en cours retourne dans la file d’attente, et vos collègues sont prévenus.',
    confirmMessage_other:
      'Vos {{count}} chats en cours retournent dans la file d’attente, et vos collègues sont prévenus.',
    confirm: 'Terminer mon service',
    failed: 'Votre statut n’a pas changé. {{cause}}',
  },
};
