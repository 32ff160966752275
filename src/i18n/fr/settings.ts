import type { Translations } from '../en';

export const settings: Translations['settings'] = {
  title: 'Réglages',
  subtitle: 'Unités, carte, aide',
  units: 'Unités',
  lengthUnit: 'Unité de longueur',
  areaUnit: 'Unité de surface',
  example: 'Exemple : {{value}}',
  areaUnits: {
    m2: 'Mètres carrés (m²)',
    ha: 'Hectares (ha)',
    a: 'Ares (a)',
    ft2: 'Pieds carrés (ft²)',
  },
  map: 'Carte',
  parcelNumbers: 'Numéros de parcelle',
  builtAreas: 'Bâti',
  onMapAndPlan: 'Sur la carte et le plan cadastral',
  defaultBaseMap: 'Fond de carte par défaut',
  defaultBaseMapHint: 'Utilisé au prochain lancement',
  application: 'Application',
  language: 'Langue',
  languageHint: 'Sert aussi aux PDF et aux exports',
  languages: {
    device: 'Appareil',
    fr: 'Français',
    en: 'English',
  },
  helpMessages: 'Messages d’aide',
  helpMessagesHint: 'Un conseil par outil, au premier usage',
  cache: {
    clear: 'Vider le cache',
    usage: '{{used}} sur {{limit}}',
    confirmTitle: 'Vider le cache ?',
    confirmMessage:
      'Les cartes, parcelles et pièces d’urbanisme ne s’ouvriront plus hors ligne. Vos documents, exports et tracés sont conservés.',
    confirm: 'Vider',
    cleared: 'Cache vidé',
  },
};
