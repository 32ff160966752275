import type { Translations } from '../en';

export const zoning: Translations['zoning'] = {
  zone: 'Zone {{code}}',
  sector: 'Secteur {{code}}',
  types: {
    U: 'Zone urbaine',
    AU: 'Zone à urbaniser',
    A: 'Zone agricole',
    N: 'Zone naturelle et forestière',
    open: 'Secteur ouvert à la construction',
    activities: 'Secteur réservé aux activités',
    closed: 'Secteur fermé à la construction, sauf exceptions légales',
    nationalRules: 'Secteur soumis au règlement national',
    unknown: 'Type non précisé',
  },
  regulation: 'Règlement',
  openRegulation: 'Ouvrir le règlement',
  openDocument: 'Ouvrir le document',
};
