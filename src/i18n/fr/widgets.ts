import type { widgets as english } from '../en/widgets';
import type { Translation } from '../translation';

export const widgets: Translation<typeof english> = {
  asOf: 'au {{time}}',
  unlinked: 'Ouvrez Ahize pour associer ce téléphone.',
  quickDial: { title: 'Appel rapide', empty: 'Choisissez jusqu’à 4 favoris dans Équipe.' },
  leads: { countLabel_one: 'Nouveau', countLabel_other: 'Nouveaux', empty: 'Les nouveaux prospects s’affichent ici.' },
  visitors: {
    title: 'Visiteurs du site',
    live: 'En ce moment',
    stale: 'Dernier relevé',
    empty: 'Aucun trafic transmis pour l’instant.',
  },
};
