import type { search as english } from '../en/search';
import type { Translation } from '../translation';

export const search: Translation<typeof english> = {
  placeholder: 'Nom, société ou numéro',
  prompt: {
    title: 'Trouvez un contact',
    message: 'Cherchez parmi les clients, les prospects, les chats ouverts et vos collègues.',
  },
  openChats: 'Chats ouverts',
  teammates: 'Collègues',
  offline: 'La recherche se limite aux données enregistrées sur ce téléphone.',
  noOfflineMatch: 'Rien ne correspond sur ce téléphone. La recherche complète nécessite une connexion.',
  truncated: 'Il peut y avoir d’autres résultats. Complétez le nom pour affiner la recherche.',
};
