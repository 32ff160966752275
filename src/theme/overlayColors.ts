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
  wheat: '#fdff8f',
  maize: '#00fc03',
  barley: '#f0ff62',
  rapeseed: '#ffecb2',
  sunflower: '#ffff00',
  fodder: '#a0c75d',
  grassland: '#bfff60',
  orchards: '#fe0000',
  vineyards: '#de01e4',
  vegetables: '#fea1ce',
  industrial: '#008081',
} as const;
