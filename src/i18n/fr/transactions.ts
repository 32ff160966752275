import type { Translations } from '../en';

export const transactions: Translations['transactions'] = {
  title: 'Dernières ventes',
  none: 'Aucune vente de cette parcelle n’a été publiée ces cinq dernières années.',
  notCovered: 'La base des ventes DVF ne comprend ni l’Alsace, ni la Moselle, ni Mayotte.',
  partlyCovered:
    'Une partie du rayon se trouve dans un département absent de DVF ; ses ventes manquent.',
  skipped_one: '{{count, integer}} ligne illisible a été écartée.',
  skipped_other: '{{count, integer}} lignes illisibles ont été écartées.',
  showMore_one: 'Voir {{count, integer}} autre vente',
  showMore_other: 'Voir {{count, integer}} autres ventes',
  showFewer: 'Réduire la liste',
  noPrice: 'Sans prix',
  land: 'Terrain',
  parcelCount_one: '{{count, integer}} parcelle',
  parcelCount_other: '{{count, integer}} parcelles',
  premises: {
    house_one: 'Maison',
    house_other: '{{count, integer}} maisons',
    flat_one: 'Appartement',
    flat_other: '{{count, integer}} appartements',
    commercial_one: 'Local d’activité',
    commercial_other: '{{count, integer}} locaux d’activité',
    outbuilding_one: 'Dépendance',
    outbuilding_other: '{{count, integer}} dépendances',
  },
  propertyTypes: { house: 'Maisons', flat: 'Appartements', commercial: 'Locaux d’activité' },
  kinds: {
    sale: 'Vente',
    offPlanSale: 'VEFA',
    auction: 'Adjudication',
    buildingLandSale: 'Terrain à bâtir',
    exchange: 'Échange',
    expropriation: 'Expropriation',
    other: 'Autre mutation',
  },
};
