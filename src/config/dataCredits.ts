/** The data that the About screen credits, with each publisher's site. */
export const DATA_CREDITS = [
  { id: 'cadastre', url: 'https://cadastre.data.gouv.fr' },
  { id: 'baseMaps', url: 'https://cartes.gouv.fr' },
  { id: 'addresses', url: 'https://adresse.data.gouv.fr' },
  { id: 'urbanPlan', url: 'https://www.geoportail-urbanisme.gouv.fr' },
  { id: 'risks', url: 'https://www.georisques.gouv.fr' },
  { id: 'transactions', url: 'https://cadastre.data.gouv.fr/dvf' },
  { id: 'diagnostics', url: 'https://data.ademe.fr' },
  { id: 'permits', url: 'https://www.statistiques.developpement-durable.gouv.fr' },
  { id: 'crops', url: 'https://cartes.gouv.fr' },
  { id: 'droneZones', url: 'https://www.sia.aviation-civile.gouv.fr' },
] as const;
