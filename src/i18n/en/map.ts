export const map = {
  searchPlaceholder: 'Address, parcel…',
  layers: 'Layers',
  layersSubtitle: 'PDFs use the base map chosen here',
  locate: 'Locate me',
  zoomInToSelect: 'Zoom in to select a parcel',
  findingParcel: 'Finding the parcel…',
  noParcel: {
    title: 'No parcel here',
    message: 'Public roads and rivers have no parcel number.',
  },
  noCoverage: {
    title: 'No cadastral data here',
    message: 'Arpent covers metropolitan and overseas France.',
  },
  swappedCoordinates: '{{coordinates}} is in France.',
  swap: 'Swap',
  offline: 'Offline · saved areas only',
  providerFailure: {
    title: {
      satellite: 'Satellite map unavailable',
      plan: 'Plan map unavailable',
    },
    fallback: {
      satellite: 'Showing the satellite map instead.',
      plan: 'Showing the plan map instead.',
    },
    noFallback: 'The IGN map service is not responding.',
  },
  location: {
    openSettings: 'Open system settings',
    denied: {
      title: 'Location access is off',
      message:
        'Allow Arpent to use your position in the system settings. It only centres the map, and everything else works without it.',
    },
    servicesOff: {
      title: 'Location services are off',
      message: 'Turn on location services on this device to centre the map on your position.',
    },
    timeout: {
      title: 'Position not found',
      message: 'The signal is too weak here. Move outdoors or near a window, then try again.',
    },
  },
  unavailable: {
    title: 'The map is not available in this build',
    message:
      'Android needs a map key. Set GOOGLE_MAPS_ANDROID_API_KEY and build again. Search and documents work without it.',
  },
};
