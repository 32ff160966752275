export const menu = {
  open: 'Menu',
  selectedParcel: 'Selected parcel',
  consult: 'Consult',
  prospect: 'Prospect',
  privacy: 'No account, no tracking',
  exportCount_one: '{{count, integer}} export',
  exportCount_other: '{{count, integer}} exports',
  entries: {
    Search: {
      title: 'Search',
      subtitle: 'Address, GPS, reference',
    },
    Documents: {
      title: 'Documents',
      subtitle: 'Generate and find your PDFs',
    },
    PlanningDocuments: {
      title: 'Urban documents',
      subtitle: 'Regulation, zoning, annexes',
    },
    Prospecting: {
      title: 'Prospecting',
      subtitle: 'Parcels, diagnostics, permits',
    },
    SavedExports: {
      title: 'Saved exports',
      subtitle: 'Your CSV lists',
    },
    Settings: {
      title: 'Settings',
      subtitle: 'Units, map, help',
    },
  },
};
