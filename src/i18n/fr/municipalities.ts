import type { Translations } from '../en';

export const municipalities: Translations['municipalities'] = {
  title: 'Commune',
  searchLabel: 'Nom ou code',
  inseeCode: 'INSEE {{inseeCode}}',
  ofSelectedParcel: 'Parcelle sélectionnée',
  hint: 'Saisissez un nom, un code postal ou un code INSEE. Les arrondissements de Paris, Lyon et Marseille sont aussi proposés.',
  notFound: 'Aucune commune trouvée',
  notFoundHint: 'Vérifiez l’orthographe ou saisissez le code postal complet.',
};
