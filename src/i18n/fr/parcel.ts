import type { Translations } from '../en';

export const parcel: Translations['parcel'] = {
  title: 'Parcelle {{label}}',
  nearbyAddress: 'À {{distance}} de : {{address}}',
  registeredArea: 'Contenance',
  measuredArea: 'Surface mesurée',
  areaTile: { registered: 'Contenance', measured: 'Mesurée' },
  generateDocument: 'Générer un document',
  copyCoordinates: 'Copier les coordonnées',
  coordinates: 'Coordonnées',
  permitsNearby: 'Permis proches',
  identification: 'Identification',
  reference: 'Référence',
  municipality: 'Commune',
  addresses_one: 'Adresse',
  addresses_other: '{{count, integer}} adresses',
  noAddress: 'Aucune adresse n’est connue sur cette parcelle ni à proximité.',
  nearbyAddressNote: 'Adresse proche, à {{distance}}. Elle peut être celle d’un voisin.',
};
