import type { Translations } from '../en';

export const map: Translations['map'] = {
  searchPlaceholder: 'Adresse, parcelle…',
  layers: 'Calques',
  layersSubtitle: 'Le fond choisi sert aussi aux PDF',
  locate: 'Me localiser',
  zoomInToSelect: 'Zoomez pour sélectionner une parcelle',
  findingParcel: 'Recherche de la parcelle…',
  noParcel: {
    title: 'Aucune parcelle ici',
    message: 'Le domaine public n’est en général pas cadastré.',
  },
  noCoverage: {
    title: 'Aucune donnée cadastrale ici',
    message: 'Arpent couvre la métropole et l’outre-mer.',
  },
  swappedCoordinates: '{{coordinates}} est en France.',
  swap: 'Inverser',
  offline: 'Hors ligne · secteurs déjà consultés',
  providerFailure: {
    title: {
      satellite: 'Fond satellite indisponible',
      plan: 'Fond plan indisponible',
    },
    fallback: {
      satellite: 'Le satellite le remplace.',
      plan: 'Le plan le remplace.',
    },
    noFallback: 'Le service de cartes de l’IGN ne répond pas.',
  },
  location: {
    openSettings: 'Ouvrir les réglages',
    denied: {
      title: 'Position non autorisée',
      message:
        'Autorisez Arpent à utiliser votre position dans les réglages du téléphone. Elle ne sert qu’à centrer la carte, et tout le reste fonctionne sans elle.',
    },
    servicesOff: {
      title: 'Localisation désactivée',
      message: 'Activez la localisation de cet appareil pour centrer la carte sur votre position.',
    },
    timeout: {
      title: 'Position introuvable',
      message:
        'Le signal est trop faible ici. Sortez ou approchez-vous d’une fenêtre, puis réessayez.',
    },
  },
  unavailable: {
    title: 'Carte indisponible dans cette version',
    message:
      'Android exige une clé de carte. Définissez GOOGLE_MAPS_ANDROID_API_KEY, puis recompilez. La recherche et les documents fonctionnent sans elle.',
  },
};
