import type { team as english } from '../en/team';
import type { Translation } from '../translation';

export const team: Translation<typeof english> = {
  title: 'Équipe',
  views: { label: 'Afficher', threads: 'Messages', members: 'Membres' },
  unnamed: { user: 'Collègue', department: 'Service' },
  caption: {
    none: 'Écrivez à un collègue ou appelez-le',
    available_one: 'Favori disponible\u00a0: {{availableCount}} sur {{count}}',
    available_other: 'Favoris disponibles\u00a0: {{availableCount}} sur {{count}}',
  },
  favorites: {
    title: 'Appel rapide',
    choose: 'Ajouter un favori',
    hint: 'Touchez l’étoile d’un collègue pour l’ajouter à l’appel rapide.',
    add: 'Ajouter {{name}} aux favoris',
    remove: 'Retirer {{name}} des favoris',
    full: 'L’appel rapide est limité à {{maxCount}} favoris. Retirez-en un pour en ajouter un autre.',
  },
  members: {
    call: 'Appeler {{name}}',
    openHint: 'Ouvre votre conversation',
    noExtension: '{{name}} n’a pas encore de poste. Envoyez-lui plutôt un message.',
    emptyTitle: 'Aucun collègue pour l’instant',
    emptyMessage: 'Les personnes ajoutées par votre administrateur dans le portail web s’affichent ici.',
  },
  threads: {
    emptyTitle: 'Aucune conversation',
    emptyMessage: 'Vos conversations avec vos collègues s’affichent ici.',
    start: 'Écrire à un collègue',
  },
  thread: {
    emptyTitle: 'Aucun message pour l’instant',
    emptyMessage: {
      user: 'Écrivez le premier message. Il restera entre vous deux.',
      department: 'Écrivez le premier message. Tout le service pourra le lire.',
    },
    departmentAudience: 'Tout le service',
    formerTeammate: 'Ne fait plus partie de l’équipe',
    recipientLeft: '{{name}} a quitté l’équipe et ne reçoit plus de messages.',
    offline: 'Vous êtes hors ligne. L’envoi sera possible à la reconnexion.',
  },
  noSelection: {
    title: 'Choisissez une conversation',
    message: 'Sélectionnez un service ou un collègue à qui écrire.',
  },
  missing: { title: 'Cette conversation n’existe pas', message: 'Lancez-en une depuis la liste des membres.' },
  notMember: {
    title: 'Vous ne participez pas à cette conversation',
    message: 'Seuls ses membres actuels peuvent la lire.',
  },
};
