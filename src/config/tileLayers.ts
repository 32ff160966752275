import { CROP_REGISTER_YEAR } from '../domain/crop';
import type { TileLayerId, TileProtocol } from '../domain/mapLayers';

export const MAX_MAP_ZOOM = 20;
export const MIN_CADASTRE_ZOOM = 15;

type TileLayerConfig = {
  protocol: TileProtocol;
  /** The provider's layer names. A WMS request accepts at most two. */
  layerNames: string[];
  format: 'image/jpeg' | 'image/png';
  /** The layer is not shown below this zoom. */
  minZoom: number;
  /** Tiles of this zoom are enlarged above it. */
  maxNativeZoom: number;
};

const OUTLINES_LAYER_NAME = 'parcellaire_express_parcelle_orange';

const CADASTRE_DEFAULTS = {
  format: 'image/png',
  minZoom: MIN_CADASTRE_ZOOM,
  maxNativeZoom: 19,
} as const;

export const TILE_LAYERS: Record<TileLayerId, TileLayerConfig> = {
  satellite: {
    protocol: 'xyz',
    layerNames: ['ORTHOIMAGERY.ORTHOPHOTOS'],
    format: 'image/jpeg',
    minZoom: 0,
    maxNativeZoom: 19,
  },
  plan: {
    protocol: 'xyz',
    layerNames: ['GEOGRAPHICALGRIDSYSTEMS.PLANIGNV2'],
    format: 'image/png',
    minZoom: 0,
    maxNativeZoom: 19,
  },
  cadastreFull: {
    ...CADASTRE_DEFAULTS,
    protocol: 'xyz',
    layerNames: ['CADASTRALPARCELS.PARCELLAIRE_EXPRESS'],
  },
  cadastreNumbers: {
    ...CADASTRE_DEFAULTS,
    protocol: 'wms',
    layerNames: [OUTLINES_LAYER_NAME, 'parcellaire_express_numero'],
  },
  cadastreBuildings: {
    ...CADASTRE_DEFAULTS,
    protocol: 'wms',
    layerNames: ['parcellaire_express_batiment_orange', OUTLINES_LAYER_NAME],
  },
  cadastreOutlines: { ...CADASTRE_DEFAULTS, protocol: 'wms', layerNames: [OUTLINES_LAYER_NAME] },
  plu: {
    protocol: 'wms',
    layerNames: ['zone_secteur', 'zone_secteur_psmv'],
    format: 'image/png',
    minZoom: 12,
    maxNativeZoom: MAX_MAP_ZOOM,
  },
  drone: {
    protocol: 'xyz',
    layerNames: ['TRANSPORTS.DRONES.RESTRICTIONS'],
    format: 'image/png',
    minZoom: 3,
    maxNativeZoom: 15,
  },
  rpg: {
    protocol: 'xyz',
    layerNames: [`LANDUSE.AGRICULTURE${CROP_REGISTER_YEAR}`],
    format: 'image/png',
    minZoom: 6,
    maxNativeZoom: 16,
  },
};
