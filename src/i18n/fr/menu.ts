import type { Translations } from '../en';

export const menu: Translations['menu'] = {
  open: 'Menu',
  selectedParcel: 'Parcelle sélectionnée',
  consult: 'Consulter',
  prospect: 'Prospecter',
  privacy: 'Sans compte, sans suivi',
  exportCount_one: '{{count, integer}} export',
  exportCount_other: '{{count, integer}} exports',
  entries: {
    Search: {
      title: 'Rechercher',
      subtitle: 'Adresse, GPS, référence',
    },
    Documents: {
      title: 'Documents',
      subtitle: 'Générer et retrouver vos PDF',
    },
    PlanningDocuments: {
      title: 'Documents d’urbanisme',
      subtitle: 'Règlement, zonage, annexes',
    },
    Prospecting: {
      title: 'Prospection',
      subtitle: 'Parcelles, DPE, permis',
    },
    SavedExports: {
      title: 'Exports enregistrés',
      subtitle: 'Vos listes CSV',
    },
    Settings: {
      title: 'Réglages',
      subtitle: 'Unités, carte, aide',
    },
  },
};
