/** The colours of IGN's legend of the drone restrictions; a number is a ceiling in metres. */
export const droneColors = {
  prohibited: '#f39193',
  30: '#f7be97',
  50: '#ffd47f',
  60: '#fee387',
  100: '#fcf491',
} as const;

/** The colours of IGN's legend of the agricultural register, for the most common crop groups. */
export const cropColors = {
  wheat: '#ffff90',
  maize: '#00ff00',
  barley: '#e0e000',
  rapeseed: '#ffecb0',
  sunflower: '#ffff00',
  fodder: '#a0c85b',
  grassland: '#c0ffc0',
  orchards: '#ff0000',
  vineyards: '#e000e0',
  vegetables: '#ffa0d0',
} as const;
