import type { department as english } from '../en/department';
import type { Translation } from '../translation';

export const department: Translation<typeof english> = {
  title: 'Service',
  reassign: 'Réattribuer\u00a0: {{name}}',
  chats: { title: 'Chats en attente', empty: 'Aucun visiteur n’attend.' },
  calls: { title: 'À rappeler', empty: 'Personne n’attend d’être rappelé.' },
  leads: { title: 'Prospects non traités', empty: 'Aucun prospect n’attend un premier contact.' },
  members: { title: 'Qui est disponible', empty: 'Vous êtes le seul membre de ce service.' },
  notManager: {
    title: 'Cet écran est réservé aux responsables',
    message: 'L’activité de votre service se trouve dans les onglets Appels, Chats et Prospects.',
  },
  noDepartment: {
    title: 'Vous n’êtes dans aucun service',
    message: 'Votre administrateur peut vous ajouter à un service dans le portail web.',
  },
};
