export const planningDocuments = {
  title: 'Urban documents',
  subtitle: 'Regulation, zoning plan, annexes',
  chooseMunicipality: 'Choose a municipality',
  changeMunicipality: 'Change municipality',
  recent: 'Recently viewed',
  start: {
    title: 'Which municipality?',
    message: 'Read the regulation, the zoning plan and the annexes of its planning document.',
  },
  nationalRules: {
    title: 'National rules (RNU)',
    message:
      '{{name}} has no local planning document. The national planning regulation applies there.',
  },
  nothingPublished: {
    title: 'Nothing published',
    message:
      'The Géoportail de l’urbanisme has no document for {{name}}. A plan may still be in force: ask the town hall.',
  },
  types: {
    PLUi: 'Intercommunal urban plan (PLUi)',
    PLU: 'Local urban plan (PLU)',
    POS: 'Land use plan (POS)',
    CC: 'Carte communale',
    PSMV: 'Heritage protection plan (PSMV)',
    unknown: 'Planning document',
  },
  statuses: {
    inForce: 'In force',
    notEnforceable: 'Not enforceable',
    unconfirmed: 'To be checked',
  },
  warnings: {
    notEnforceable: 'This version is not enforceable. Ask the town hall which one applies.',
    unconfirmed: 'This version may be annulled in whole or in part. Check with the town hall.',
  },
  approvedOn: 'Approved on {{date}}',
  unknownApprovalDate: 'Approval date not published',
  openPage: 'Open on the Géoportail de l’urbanisme',
  filter: 'Filter the files',
  allCategories: 'All',
  categories: {
    regulation: 'Regulation',
    zoningPlan: 'Zoning plan',
    annex: 'Annexes',
    other: 'Other parts',
  },
  fileTypes: {
    regulation: 'Regulation',
    zoningPlan: 'Zoning plan',
    annex: 'Annex',
    other: 'Other part',
  },
  noFiles: 'The files of this plan are not published one by one. Its page may offer an archive.',
  noMatch: {
    title: 'No matching file',
    message: 'The titles are in French. Try a shorter word.',
    clear: 'Clear the filter',
  },
  download: {
    title: 'Downloading',
    message: 'Once downloaded, the file also opens offline.',
    connecting: 'Connecting…',
    progress: '{{received}} of {{total}}',
    openInBrowser: 'Open in the browser',
    notPdf: {
      title: 'This file is not a PDF',
      message: 'The Géoportail de l’urbanisme sent a file that Arpent cannot show.',
    },
    tooLarge: {
      title: 'This file is too large',
      message: 'It does not fit in the cache that Arpent keeps on this device.',
    },
  },
};
