export const municipalities = {
  title: 'Municipality',
  searchLabel: 'Name, postcode or INSEE code',
  inseeCode: 'INSEE {{inseeCode}}',
  ofSelectedParcel: 'Selected parcel',
  hint: 'For an arrondissement of Paris, Lyon or Marseille, type its postcode.',
  notFound: 'No municipality found',
  notFoundHint: 'Check the spelling, or type the whole postcode.',
};
