export const BASE_MAPS = ['satellite', 'plan'] as const;
export type BaseMap = (typeof BASE_MAPS)[number];

/** Urban plan, drone restrictions and agricultural register. */
export const OVERLAYS = ['plu', 'drone', 'rpg'] as const;
export type Overlay = (typeof OVERLAYS)[number];

/** Every variant draws the parcel outlines; `cadastreFull` adds both numbers and buildings. */
export type CadastreLayer =
  'cadastreFull' | 'cadastreNumbers' | 'cadastreBuildings' | 'cadastreOutlines';

export type TileLayerId = BaseMap | CadastreLayer | Overlay;

/** An `xyz` template holds `{z}{x}{y}`; a `wms` one `{minX}{minY}{maxX}{maxY}{width}{height}`. */
export type TileProtocol = 'xyz' | 'wms';

export type MapImage = { mimeType: string; bytes: Uint8Array };
