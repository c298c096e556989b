import type { link as english } from '../en/link';
import type { Translation } from '../translation';

export const link: Translation<typeof english> = {
  title: 'Associez votre téléphone',
  introduction: 'Ouvrez votre poste dans le portail web et scannez son code QR. Vos appels sonneront ici.',
  language: 'Langue',
  scanner: 'Lecteur de code QR',
  validity: 'Usage unique, valable 10\u00a0minutes',
  cameraExplanation: 'Ahize n’utilise l’appareil photo que pour lire le code QR.',
  allowCamera: 'Scanner le code QR',
  cameraDenied: 'L’accès à l’appareil photo est désactivé. Autorisez-le dans les réglages ou saisissez le code.',
  cameraFailed: 'L’appareil photo n’a pas démarré. Saisissez le code ci-dessous.',
  manualEntry: 'Ou saisissez le code',
  codeLabel: 'Code d’association',
  submit: 'Associer ce téléphone',
  noCode: 'Pas de code\u00a0? Contactez votre administrateur.',
  failures: {
    malformed: { title: 'Ce n’est pas un code d’association', message: 'Un code compte 32 lettres et chiffres.' },
    unknown: {
      title: 'Ce code est inconnu',
      message: 'Vérifiez chaque caractère ou générez un nouveau code dans le portail web.',
    },
    expired: {
      title: 'Ce code a expiré',
      message: 'Un code est valable 10\u00a0minutes. Générez-en un autre dans le portail web.',
    },
    used: {
      title: 'Ce code a déjà été utilisé',
      message: 'Un code ne sert qu’une fois. Générez-en un autre dans le portail web.',
    },
    unreachable: { title: 'Le serveur ne répond pas', message: 'Vérifiez votre connexion, puis réessayez.' },
  },
  revoked: {
    title: 'Ce téléphone a été dissocié',
    message:
      'Votre poste est passé sur un autre téléphone, ou votre administrateur a retiré l’accès. Les données d’Ahize ont été effacées de ce téléphone.',
  },
  confirmation: {
    title: 'Est-ce bien vous\u00a0?',
    summary: 'Continuer en tant que {{name}}, poste {{number}}',
    extension: 'Poste',
    replacesDevice: 'Tout autre téléphone associé à ce poste sera dissocié.',
    replacesSession: 'Ce téléphone est associé à {{name}}',
    replacesSessionMessage:
      'En continuant, vous fermez sa session et supprimez ses brouillons et modifications en attente.',
    cancel: 'Ce n’est pas moi',
  },
};
