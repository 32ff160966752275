import type { Translations } from '../en';

export const help: Translations['help'] = {
  menu: {
    title: 'Tout part d’ici',
    message: 'Sélectionnez une parcelle sur la carte, puis ouvrez Documents pour l’imprimer.',
  },
  search: {
    title: 'Collez ce que vous avez',
    message:
      'Le champ d’adresse reconnaît aussi les références cadastrales et les coordonnées GPS.',
  },
  settings: {
    title: 'Effet immédiat',
    message: 'Vos unités et votre langue servent aussi aux PDF.',
  },
  layers: {
    title: 'Interrogez la carte',
    message: 'Avec un calque actif, touchez une zone ou faites un appui long pour le détail.',
  },
  draw: {
    title: 'Un appui, un point',
    message: 'Les tracés terminés restent sur la carte et peuvent figurer sur vos documents.',
  },
  locate: {
    title: 'Vous êtes ici',
    message: 'Touchez une parcelle pour ouvrir sa fiche. Votre position reste sur cet appareil.',
  },
};
