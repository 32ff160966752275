import type { Translations } from '../en';

export const planningDocuments: Translations['planningDocuments'] = {
  title: 'Documents d’urbanisme',
  subtitle: 'Règlement, zonage, annexes',
  chooseMunicipality: 'Choisir une commune',
  changeMunicipality: 'Choisir une autre commune',
  recent: 'Consultées récemment',
  start: {
    title: 'Quelle commune ?',
    message:
      'Consultez le règlement, le plan de zonage et les annexes de son document d’urbanisme.',
  },
  nationalRules: {
    title: 'Règlement national (RNU)',
    message:
      '{{name}} n’a pas de document d’urbanisme local. Le règlement national d’urbanisme s’y applique.',
  },
  nothingPublished: {
    title: 'Aucun document publié',
    message:
      'Le Géoportail de l’urbanisme n’a aucun document pour {{name}}. Un plan peut pourtant être en vigueur : renseignez-vous en mairie.',
  },
  types: {
    PLUi: 'PLU intercommunal',
    PLU: 'Plan local d’urbanisme',
    POS: 'Plan d’occupation des sols',
    CC: 'Carte communale',
    PSMV: 'Plan de sauvegarde et de mise en valeur',
    unknown: 'Document d’urbanisme',
  },
  statuses: { inForce: 'En vigueur', notEnforceable: 'Non exécutoire', unconfirmed: 'À vérifier' },
  warnings: {
    notEnforceable: 'Cette version n’est pas exécutoire. Demandez en mairie celle qui s’applique.',
    unconfirmed: 'Cette version a pu être annulée en tout ou partie. Vérifiez en mairie.',
  },
  approvedOn: 'Approbation du {{date}}',
  unknownApprovalDate: 'Date d’approbation non publiée',
  openPage: 'Ouvrir sur le Géoportail de l’urbanisme',
  filter: 'Filtrer les fichiers',
  allCategories: 'Tout',
  categories: {
    regulation: 'Règlement',
    zoningPlan: 'Plan de zonage',
    annex: 'Annexes',
    other: 'Autres pièces',
  },
  fileTypes: {
    regulation: 'Règlement',
    zoningPlan: 'Plan de zonage',
    annex: 'Annexe',
    other: 'Autre pièce',
  },
  noFiles:
    'Les pièces de ce document ne sont pas publiées une à une. Sa page propose peut-être une archive.',
  noMatch: {
    title: 'Aucun fichier trouvé',
    message: 'Essayez un mot plus court ou un autre terme.',
    clear: 'Effacer le filtre',
  },
  download: {
    title: 'Téléchargement',
    message: 'Le fichier s’ouvrira ensuite même sans connexion.',
    connecting: 'Connexion…',
    progress: '{{received}} sur {{total}}',
    openInBrowser: 'Ouvrir dans le navigateur',
    notPdf: {
      title: 'Ce fichier n’est pas un PDF',
      message: 'Le Géoportail de l’urbanisme a envoyé un fichier qu’Arpent ne peut pas afficher.',
    },
    tooLarge: {
      title: 'Fichier trop volumineux',
      message: 'Il dépasse la taille du cache d’Arpent sur cet appareil.',
    },
  },
};
