import type { Translations } from '../en';

export const matrix: Translations['matrix'] = {
  locality: 'Lieu-dit',
  subdivisions: 'Subdivisions fiscales',
  noSubdivision: 'Le plan ne porte aucune subdivision fiscale sur cette parcelle.',
  builtFootprint: 'Emprise bâtie',
  noBuilding: 'Le plan ne porte aucun bâtiment sur cette parcelle.',
  buildingKinds: { permanent: 'Bâtiments en dur', light: 'Constructions légères' },
  landUse: 'Nature de culture à la dernière vente',
  ownerNote:
    'L’identité des propriétaires n’est pas publique et ne figure pas ici. Le relevé de propriété officiel est délivré par le centre des impôts fonciers ou la mairie.',
  municipality: '{{name}} (code INSEE {{inseeCode}})',
  reference: 'Préfixe {{prefix}} · Section {{section}} · Numéro {{number}}',
  areas: 'Surfaces et occupation',
  subdivision: 'Subdivision fiscale',
  unletteredSubdivision: 'Sans lettre',
  measured: 'Surfaces mesurées sur le plan',
  labeledArea: '{{label}} : {{area}}',
  saleDate: 'Vente du {{date}}',
  noneOnPlan: 'Aucun bâti au plan',
  builtShare: '{{share}} de la parcelle',
};
