const MAX_MAP_SHEET_HEIGHT = 440;
const MAP_SHEET_HEIGHT_RATIO = 0.53;

/** Returns the resting height of a sheet over the map. The camera keeps the selection above it. */
export function getMapSheetHeight(viewportHeight: number): number {
  return Math.min(MAX_MAP_SHEET_HEIGHT, Math.round(viewportHeight * MAP_SHEET_HEIGHT_RATIO));
}
