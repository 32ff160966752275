import type { Translations } from '../en';

export const about: Translations['about'] = {
  title: 'À propos',
  subtitle: 'Version, sources, vie privée',
  version: 'Arpent {{version}}',
  privacyTitle: 'Vie privée',
  privacy: {
    onDevice: {
      title: 'Sans compte, sans suivi',
      message:
        'Vos documents, exports, tracés et recherches ne sont enregistrés que sur cet appareil.',
    },
    sent: {
      title: 'Ce qui quitte l’appareil',
      message:
        'Le texte recherché, vos filtres, les zones et les parcelles consultées sont envoyés aux services publics ci-dessous, qui voient votre adresse IP. Arpent n’a pas de serveur.',
    },
    location: {
      title: 'Votre position',
      message:
        'Elle ne sert qu’à centrer la carte. L’IGN reçoit la zone affichée, jamais votre position exacte.',
    },
    mapEngine: {
      title: 'L’affichage de la carte',
      message:
        'Le composant cartographique du téléphone (Apple ou Google) affiche la carte et peut contacter son éditeur, selon ses propres conditions.',
    },
  },
  sourcesTitle: 'Sources et licences',
  sources: {
    cadastre: {
      title: 'Cadastre',
      credit: 'DGFiP, IGN, Etalab · Licence Ouverte 2.0',
    },
    baseMaps: {
      title: 'Photographies aériennes et Plan IGN',
      credit: 'IGN · Licence Ouverte 2.0',
    },
    addresses: {
      title: 'Adresses et communes',
      credit: 'Base Adresse Nationale, IGN, DINUM · Licence Ouverte 2.0',
    },
    urbanPlan: {
      title: 'Documents d’urbanisme',
      credit: 'Géoportail de l’urbanisme, collectivités · documents publics',
    },
    risks: {
      title: 'Risques',
      credit: 'Géorisques, BRGM · Licence Ouverte 2.0',
    },
    transactions: {
      title: 'Valeurs foncières (DVF)',
      credit:
        'DGFiP, data.gouv.fr · Licence Ouverte 2.0 · réidentification des personnes interdite',
    },
    diagnostics: {
      title: 'Diagnostics énergétiques (DPE)',
      credit: 'ADEME · Licence Ouverte',
    },
    permits: {
      title: 'Autorisations d’urbanisme (Sitadel)',
      credit: 'SDES · Licence Ouverte',
    },
    crops: {
      title: 'Registre parcellaire graphique',
      credit: 'ASP, IGN · Licence Ouverte 2.0',
    },
    droneZones: {
      title: 'Restrictions drone',
      credit: 'DGAC, SIA, IGN · conditions de cartes.gouv.fr',
    },
  },
  disclaimer:
    'Arpent n’est pas un service de l’État. Ses documents, établis à partir de données publiques, n’ont pas de valeur officielle.',
};
