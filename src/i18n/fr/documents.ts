import type { Translations } from '../en';

export const documents: Translations['documents'] = {
  types: {
    cadastralPlan: { title: 'Plan cadastral', subtitle: 'Limites, numéros et bâti' },
    location: { title: 'Plan de situation', subtitle: 'Vue d’ensemble et vue rapprochée' },
    urbanPlan: { title: 'Extrait du PLU', subtitle: 'Zones, prescriptions, servitudes' },
    risk: { title: 'Extrait des risques', subtitle: 'Naturels et technologiques' },
    landValue: { title: 'Valeurs foncières', subtitle: 'Ventes à moins de 500 m sur 5 ans' },
    matrix: { title: 'Matrice cadastrale', subtitle: 'Données publiques de la parcelle' },
  },
  generate: {
    title: 'Générer un document',
    documents: 'Documents',
    selectAll: 'Tout sélectionner',
    deselectAll: 'Tout désélectionner',
    scale: 'Échelle du plan cadastral',
    autoScale: 'Auto',
    baseMaps: { satellite: 'Fond satellite', plan: 'Fond plan' },
    shapes_one: '{{count, integer}} tracé à inclure',
    shapes_other: '{{count, integer}} tracés à inclure',
    submit_one: 'Générer {{count, integer}} document',
    submit_other: 'Générer {{count, integer}} documents',
    submitNone: 'Choisissez un document',
  },
  shapesAlert: {
    title_one: '{{count, integer}} tracé sera imprimé',
    title_other: '{{count, integer}} tracés seront imprimés',
    message_one: 'Il figurera sur la carte de chaque document, avec sa légende et sa mesure.',
    message_other:
      'Ils figureront sur la carte de chaque document, avec leur légende et leur mesure.',
    include: 'Inclure',
    exclude: 'Exclure',
  },
  steps: {
    loading: 'Chargement des données…',
    layout: 'Mise en page…',
    printing: 'Création du PDF…',
    saving: 'Enregistrement…',
  },
  progress: {
    titles: {
      running: 'Génération en cours',
      ready: 'Documents prêts',
      failed: 'Génération incomplète',
    },
    readyCount_one: '{{count, integer}} prêt sur {{total, integer}}',
    readyCount_other: '{{count, integer}} prêts sur {{total, integer}}',
    canLeave:
      'Vous pouvez quitter cet écran. La génération continue et le résultat est conservé dans Documents.',
    cancel: 'Annuler la génération',
    retryAll: 'Tout réessayer',
    backToMap: 'Revenir à la carte',
  },
  history: {
    title: 'Documents',
    count_one: '{{count, integer}} PDF sur cet appareil',
    count_other: '{{count, integer}} PDF sur cet appareil',
    countNone: 'Aucun PDF sur cet appareil',
    emptyTitle: 'Aucun document',
    emptyMessage: 'Les PDF que vous générez sont conservés ici et s’ouvrent sans connexion.',
    generateFor: 'Générer pour la parcelle {{label}}',
    edit: 'Supprimer des documents',
    finishEditing: 'Terminé',
  },
  noParcel: {
    title: 'Aucune parcelle sélectionnée',
    message: 'Touchez une parcelle sur la carte, ou recherchez-la, pour générer ses documents.',
    action: 'Sélectionner une parcelle',
  },
  row: {
    share: 'Partager {{name}}',
    retry: 'Réessayer {{name}}',
    regenerate: 'Régénérer',
    regenerateNamed: 'Régénérer {{name}}',
    delete: 'Supprimer {{name}}',
    parcelNotFound: 'Parcelle introuvable au cadastre',
  },
  deleteDialog: {
    title: 'Supprimer ce document ?',
    message: '« {{name}} » sera supprimé de cet appareil.',
  },
};
