import type { Translations } from '../en';

export const failures: Translations['failures'] = {
  offline: {
    title: 'Connexion requise',
    message: 'Vous êtes hors ligne. Reconnectez-vous à Internet pour continuer.',
    summary: 'Connexion requise',
  },
  timeout: {
    title: 'Pas de réponse',
    message: '{{source}} met trop de temps à répondre. Réessayez dans un instant.',
    summary: '{{source}} ne répond pas',
  },
  networkError: {
    title: 'Connexion requise',
    message: '{{source}} est injoignable. Vérifiez votre connexion.',
    summary: '{{source}} est injoignable',
  },
  httpError: {
    title: 'Connexion requise',
    message: '{{source}} est indisponible pour le moment.',
    summary: '{{source}} est indisponible',
  },
  invalidResponse: {
    title: 'Réponse illisible',
    message: '{{source}} a envoyé une réponse qu’Arpent ne peut pas lire. Réessayez plus tard.',
    summary: '{{source}} a envoyé une réponse illisible',
  },
  storage: {
    title: 'Enregistrement impossible',
    message: 'Libérez de l’espace sur cet appareil, puis réessayez. Rien n’a été perdu.',
    summary: 'Enregistrement impossible. Libérez de l’espace sur cet appareil',
  },
  storeLimit: {
    title: 'Cette liste est pleine',
    message: 'Supprimez-en des éléments, puis réessayez. Rien n’a été perdu.',
    summary: 'Cette liste est pleine. Supprimez-en des éléments',
  },
  missingFile: {
    title: 'Fichier introuvable',
    message: 'Ce fichier n’est plus sur cet appareil.',
    summary: 'Fichier absent de cet appareil',
  },
  print: {
    title: 'Création du PDF impossible',
    message: 'Cet appareil n’a pas pu mettre le document en page. Réessayez.',
    summary: 'Création du PDF impossible',
  },
  interrupted: {
    title: 'Opération interrompue',
    message: 'Arpent s’est fermé avant la fin. Réessayez.',
    summary: 'Interrompu à la fermeture de l’application',
  },
  unexpected: {
    title: 'Une erreur est survenue',
    message: 'L’opération n’a pas abouti. Réessayez.',
    summary: 'L’opération n’a pas abouti',
  },
};
