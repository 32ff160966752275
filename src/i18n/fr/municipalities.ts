import type { Translations } from '../en';

export const municipalities: Translations['municipalities'] = {
  title: 'Commune',
  searchLabel: 'Nom, code postal ou code INSEE',
  inseeCode: 'INSEE {{inseeCode}}',
  ofSelectedParcel: 'Parcelle sélectionnée',
  hint: 'Pour un arrondissement de Paris, Lyon ou Marseille, saisissez son code postal.',
  notFound: 'Aucune commune trouvée',
  notFoundHint: 'Vérifiez l’orthographe ou saisissez le code postal complet.',
};
