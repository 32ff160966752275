import type { Translations } from '../en';

export const pdf: Translations['pdf'] = {
  header: { baseMap: 'Fond', date: 'Date', scale_one: 'Échelle', scale_other: 'Échelles' },
  baseMaps: { satellite: 'Satellite', plan: 'Plan IGN' },
  footer: {
    sources_one: 'Source : {{sources}}. Consultée le {{date}}. Licence Ouverte 2.0.',
    sources_other: 'Sources : {{sources}}. Consultées le {{date}}. Licence Ouverte 2.0.',
    sourceSeparator: ' ; ',
    edition: '{{name}} (édition du {{date}})',
    notOfficial:
      'Document d’information établi à partir de données publiques, sans valeur officielle.',
    printAtFullSize: 'Imprimer à 100 %.',
  },
  sources: {
    cadastre: 'DGFiP et IGN, Parcellaire Express',
    satellite: '© IGN, photographies aériennes',
    plan: '© IGN, Plan IGN',
    addresses: 'Base Adresse Nationale',
    urbanPlan: 'Géoportail de l’urbanisme',
    risks: 'Géorisques (BRGM)',
    transactions: 'DGFiP et data.gouv.fr, DVF',
    localities: 'Etalab, lieux-dits',
  },
  cards: {
    sheet: 'Feuille {{sheetNumber}}',
    department: 'Département {{code}}',
    notPublished: 'Non publiée',
    measuredOnPlan: 'Sur le plan, indicative',
  },
  shapes: {
    polygon: 'Polygone',
    line: 'Ligne',
    outside: 'hors du cadre',
    partlyOutside: 'en partie hors du cadre',
  },
  notVerified: 'Non vérifié : le service n’a pas pu fournir cette information.',
  openLink: 'Ouvrir',
  parcelCut: 'À l’échelle {{scale}}, la parcelle dépasse du cadre.',
  cadastralPlan: {
    boundary: 'Limite de parcelle',
    building: 'Bâti',
    lightBuilding: 'Construction légère',
    layers: { parcels: 'Parcelles voisines', buildings: 'Bâti' },
    overLimit:
      '{{layerName}} : contours non dessinés, trop nombreux dans ce cadre pour un plan lisible.',
    hidden: '{{layerName}} : contours masqués sur ce plan.',
    empty: '{{layerName}} : aucune donnée disponible dans ce cadre.',
    skipped_one: '{{layerName}} : {{count, integer}} contour illisible n’est pas dessiné.',
    skipped_other: '{{layerName}} : {{count, integer}} contours illisibles ne sont pas dessinés.',
    notVerified: 'Parcelles voisines et bâti : non vérifiés.',
    disclaimer:
      'Ne vaut ni titre ni bornage. Les parcelles trop petites à cette échelle ne sont pas numérotées.',
  },
  location: {
    wideView: 'Vue d’ensemble',
    closeView: 'Vue rapprochée',
    coordinateSystem: 'Latitude, longitude (WGS 84)',
  },
};
