export const pdf = {
  header: { baseMap: 'Base map', date: 'Date', scale_one: 'Scale', scale_other: 'Scales' },
  baseMaps: { satellite: 'Satellite', plan: 'Plan IGN' },
  footer: {
    sources_one: 'Source: {{sources}}. Retrieved on {{date}}. Licence Ouverte 2.0.',
    sources_other: 'Sources: {{sources}}. Retrieved on {{date}}. Licence Ouverte 2.0.',
    sourceSeparator: '; ',
    edition: '{{name}} (edition of {{date}})',
    notOfficial: 'Compiled from public data for information. This is not an official document.',
    printAtFullSize: 'Print at 100%.',
  },
  sources: {
    cadastre: 'DGFiP and IGN, Parcellaire Express',
    satellite: '© IGN, aerial photographs',
    plan: '© IGN, Plan IGN',
    addresses: 'Base Adresse Nationale',
  },
  cards: {
    sheet: 'Sheet {{sheetNumber}}',
    department: 'Department {{code}}',
    notPublished: 'Not published',
    measuredOnPlan: 'On the plan, indicative',
  },
  shapes: {
    polygon: 'Polygon',
    line: 'Line',
    outside: 'outside the frame',
    partlyOutside: 'partly outside the frame',
  },
  parcelCut: 'At {{scale}}, the parcel extends beyond the frame.',
  cadastralPlan: {
    boundary: 'Parcel boundary',
    building: 'Building',
    lightBuilding: 'Light structure',
    layers: { parcels: 'Neighbouring parcels', buildings: 'Buildings' },
    overLimit: '{{layerName}}: not drawn, because this frame holds too many for a legible plan.',
    hidden: '{{layerName}}: not shown on this plan.',
    empty: '{{layerName}}: No data available in this frame.',
    skipped_one: '{{layerName}}: {{count, integer}} unreadable outline is not drawn.',
    skipped_other: '{{layerName}}: {{count, integer}} unreadable outlines are not drawn.',
    disclaimer:
      'It proves neither ownership nor boundaries. Parcels too small at this scale have no number.',
  },
  location: {
    wideView: 'Wide view',
    closeView: 'Close view',
    coordinateSystem: 'Latitude, longitude (WGS 84)',
  },
};
