export const zoning = {
  zone: 'Zone {{code}}',
  sector: 'Sector {{code}}',
  types: {
    U: 'Urban zone',
    AU: 'Zone to be urbanised',
    A: 'Agricultural zone',
    N: 'Natural and forest zone',
    open: 'Sector open to construction',
    activities: 'Sector reserved for business',
    closed: 'Sector closed to construction, with legal exceptions',
    nationalRules: 'Sector under national rules',
    unknown: 'Type not specified',
  },
  regulation: 'Regulation',
  openRegulation: 'Open the regulation',
  openDocument: 'Open the document',
};
