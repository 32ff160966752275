import type { Translations } from '../en';

export const search: Translations['search'] = {
  title: 'Rechercher',
  subtitle: 'Partout en France',
  submit: 'Rechercher',
  modes: {
    address: 'Adresse',
    coords: 'Coordonnées',
    reference: 'Référence',
  },
  address: {
    label: 'Adresse, lieu-dit ou commune',
    openReference: 'Ouvrir cette référence cadastrale',
    openCoordinates: 'Aller à ces coordonnées',
    notFound: 'Aucune adresse trouvée',
    notFoundHint:
      'Vérifiez l’orthographe ou ajoutez la commune. Pour une parcelle, utilisez l’onglet Référence.',
  },
  coords: {
    lat: {
      label: 'Latitude',
      placeholder: '48,856600',
      range: 'La latitude va de −90 à 90.',
    },
    lon: {
      label: 'Longitude',
      placeholder: '2,352200',
      range: 'La longitude va de −180 à 180.',
    },
    notANumber: 'Saisissez des degrés, comme 48,8566.',
    hint: 'Degrés décimaux, avec point ou virgule. L’ouest et le sud sont négatifs.',
  },
  reference: {
    fields: {
      inseeCode: 'Code INSEE',
      prefix: 'Préfixe',
      section: 'Section',
      number: 'Numéro',
    },
    lookUpCode: 'Chercher par nom',
    invalidInseeCode: 'Un code INSEE compte 5 caractères, comme 80021 ou 2A004.',
    invalidSection: 'Une section compte 1 ou 2 lettres, ou des chiffres en Alsace-Moselle.',
    unknownCode: 'Aucune commune n’a ce code INSEE',
    codeNotVerified: 'Commune non vérifiée',
    postcodeOf: '{{code}} est le code postal de :',
    matches: '{{matchCount}} parcelles correspondent',
    notFound: 'Parcelle introuvable',
    notFoundHint: 'Vérifiez la référence. La parcelle a pu être divisée ou renumérotée.',
    trySection: 'Essayer la section {{section}}',
  },
  recent: {
    title: 'Recherches récentes',
    emptyTitle: 'Aucune recherche récente',
    emptyMessage: 'Vos 20 dernières recherches apparaîtront ici.',
    clearTitle: 'Effacer les recherches récentes ?',
    clearMessage: 'Vos documents et vos exports sont conservés.',
  },
};
