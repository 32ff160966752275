export const search = {
  title: 'Search',
  subtitle: 'Anywhere in France',
  submit: 'Search',
  modes: {
    address: 'Address',
    coords: 'Coordinates',
    reference: 'Reference',
  },
  address: {
    label: 'Address or municipality',
    openReference: 'Open this parcel reference',
    openCoordinates: 'Go to these coordinates',
    notFound: 'No address found',
    notFoundHint:
      'Check the spelling, or add the municipality. For a parcel, use the Reference tab.',
  },
  coords: {
    lat: {
      label: 'Latitude',
      placeholder: '48.856600',
      range: 'Latitude must be between −90 and 90.',
    },
    lon: {
      label: 'Longitude',
      placeholder: '2.352200',
      range: 'Longitude must be between −180 and 180.',
    },
    notANumber: 'Enter degrees, such as 48.8566.',
    hint: 'Decimal degrees, with a point or a comma. West and south are negative.',
  },
  reference: {
    fields: {
      inseeCode: 'INSEE code',
      prefix: 'Prefix',
      section: 'Section',
      number: 'Number',
    },
    lookUpCode: 'Find by name',
    invalidInseeCode: 'An INSEE code has 5 characters, such as 80021 or 2A004.',
    invalidSection: 'A section has 1 or 2 letters, or is a number in Alsace-Moselle.',
    unknownCode: 'No municipality has this INSEE code',
    codeNotVerified: 'Municipality not verified',
    postcodeOf: '{{code}} is the postcode of:',
    matches: '{{matchCount}} parcels match',
    notFound: 'Parcel not found',
    notFoundHint: 'Check the reference. The parcel may have been divided or renumbered.',
    trySection: 'Try section {{section}}',
  },
  recent: {
    title: 'Recent searches',
    emptyTitle: 'No recent searches',
    emptyMessage: 'Your last 20 searches will appear here.',
    clearTitle: 'Clear recent searches?',
    clearMessage: 'Your documents and exports are kept.',
  },
};
