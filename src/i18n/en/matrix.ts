export const matrix = {
  locality: 'Lieu-dit',
  subdivisions: 'Fiscal subdivisions',
  noSubdivision: 'The plan shows no fiscal subdivision on this parcel.',
  builtFootprint: 'Built footprint',
  noBuilding: 'The plan shows no building on this parcel.',
  buildingKinds: { permanent: 'Permanent buildings', light: 'Light structures' },
  landUse: 'Land use at the last sale',
  ownerNote:
    'Owners are not public data and are not shown. The official statement (relevé de propriété) is issued by the land tax office or the town hall.',
};
