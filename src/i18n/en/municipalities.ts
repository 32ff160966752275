export const municipalities = {
  title: 'Municipality',
  searchLabel: 'Name or code',
  inseeCode: 'INSEE {{inseeCode}}',
  ofSelectedParcel: 'Selected parcel',
  hint: 'Type a name, a postcode or an INSEE code. The arrondissements of Paris, Lyon and Marseille are listed too.',
  notFound: 'No municipality found',
  notFoundHint: 'Check the spelling, or type the whole postcode.',
};
