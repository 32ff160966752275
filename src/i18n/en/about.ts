export const about = {
  title: 'About',
  subtitle: 'Version, sources, privacy',
  version: 'Arpent {{version}}',
  privacyTitle: 'Privacy',
  privacy: {
    onDevice: {
      title: 'No account, no tracking',
      message: 'Your documents, exports, shapes and searches are stored on this device only.',
    },
    sent: {
      title: 'What leaves the device',
      message:
        'The text you search for, your filters, and the areas and parcels you view go to the public services below, which see your IP address. Arpent has no server.',
    },
    location: {
      title: 'Your position',
      message:
        'It only centres the map. IGN receives the area displayed, never your exact position.',
    },
    mapEngine: {
      title: 'The map view',
      message:
        'Your phone’s map component (Apple or Google) draws the map, and can contact its maker under that maker’s own terms.',
    },
  },
  sourcesTitle: 'Data sources and licences',
  sources: {
    cadastre: {
      title: 'Cadastre',
      credit: 'DGFiP, IGN, Etalab · Licence Ouverte 2.0',
    },
    baseMaps: {
      title: 'Aerial photographs and Plan IGN',
      credit: 'IGN · Licence Ouverte 2.0',
    },
    addresses: {
      title: 'Addresses and municipalities',
      credit: 'Base Adresse Nationale, IGN, DINUM · Licence Ouverte 2.0',
    },
    urbanPlan: {
      title: 'Urban plans',
      credit: 'Géoportail de l’urbanisme, local authorities · public documents',
    },
    risks: {
      title: 'Risks',
      credit: 'Géorisques, BRGM · Licence Ouverte 2.0',
    },
    transactions: {
      title: 'Land values (DVF)',
      credit: 'DGFiP, data.gouv.fr · Licence Ouverte 2.0 · re-identifying persons is forbidden',
    },
    diagnostics: {
      title: 'Energy diagnostics (DPE)',
      credit: 'ADEME · Licence Ouverte',
    },
    permits: {
      title: 'Permits (Sitadel)',
      credit: 'SDES · Licence Ouverte',
    },
    crops: {
      title: 'Agricultural register (RPG)',
      credit: 'ASP, IGN · Licence Ouverte 2.0',
    },
    droneZones: {
      title: 'Drone restrictions',
      credit: 'DGAC, SIA, IGN · terms of cartes.gouv.fr',
    },
  },
  disclaimer:
    'Arpent is not a government service. Its documents are compiled from public data and have no official value.',
};
