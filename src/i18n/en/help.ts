export const help = {
  menu: {
    title: 'Everything starts here',
    message: 'Select a parcel on the map, then open Documents to print it.',
  },
  search: {
    title: 'Paste what you have',
    message: 'The address field also recognises parcel references and GPS coordinates.',
  },
  settings: {
    title: 'Changes apply at once',
    message: 'Your units and language are also used in PDFs.',
  },
  layers: {
    title: 'Read the map',
    message: 'With an overlay on, tap a zone, or press and hold a point for its details.',
  },
  draw: {
    title: 'One tap, one point',
    message: 'Finished shapes stay on the map, and can be printed on your documents.',
  },
  locate: {
    title: 'You are here',
    message: 'Tap a parcel to open its sheet. Your position stays on this device.',
  },
};
