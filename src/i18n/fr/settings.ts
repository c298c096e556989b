import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: 'Réglages',
  extension: 'Poste',
  department_one: 'Service',
  department_other: 'Services',
  noDepartment: 'Aucun',
  appearance: { title: 'Apparence', system: 'Système', light: 'Claire', dark: 'Sombre' },
  language: 'Langue',
  notifications: {
    title: 'Notifications',
    callsOff: 'Appels désactivés\u00a0: ce téléphone ne sonne pas, et les appels passent au collègue suivant.',
    offShift: 'Vous avez terminé votre service\u00a0: toutes les alertes sont coupées.',
    suspended:
      'Dès qu’iOS suspend Ahize, un iPhone ou un iPad ne sonne plus et n’affiche plus d’alerte. Gardez l’application ouverte pour recevoir appels et chats. Les rappels de relance arrivent toujours.',
  },
  unlink: {
    title: 'Dissocier cet appareil',
    confirmTitle: 'Dissocier cet appareil\u00a0?',
    confirmMessage:
      'Votre poste ne sonnera plus ici, et les données et brouillons seront effacés de ce téléphone. Pour le réassocier, il vous faudra un nouveau code du portail web.',
    confirm: 'Dissocier',
    failed: 'Cet appareil est toujours associé. {{cause}}',
  },
  sign_out: {
    title: 'Se déconnecter',
    confirmTitle: 'Se déconnecter\u00a0?',
    confirmMessage:
      'Votre poste passera hors ligne, et les données et brouillons seront effacés de ce téléphone. Pour vous reconnecter, il vous faudra un nouveau code du portail web.',
    confirm: 'Se déconnecter',
    failed: 'Votre session est toujours ouverte. {{cause}}',
  },
  unsentEdits_one: '1 modification n’a pas encore été envoyée et sera perdue.',
  unsentEdits_other: '{{count}} modifications n’ont pas encore été envoyées et seront perdues.',
  unsentMessages_one: '1 message n’a pas encore été envoyé et sera perdu.',
  unsentMessages_other: '{{count}} messages n’ont pas encore été envoyés et seront perdus.',
  version: 'Ahize · Version {{version}}',
};
