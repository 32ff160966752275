import type { MapTiles } from '../../src/api/mapTiles';
import { SourceError } from '../../src/domain/errors';
import type { MapImage, TileLayerId } from '../../src/domain/mapLayers';
import { getTileFrame, type MapFrame } from '../tiles/canvas';
import { drawBlankImage, drawLayer } from '../tiles/drawLayer';
import { simulateRequest, type FakeContext } from './fakeContext';

function encodeImage(svg: string): MapImage {
  return { mimeType: 'image/svg+xml', bytes: new TextEncoder().encode(svg) };
}

export function createFakeMapTiles(context: FakeContext): MapTiles {
  function isFailingBaseMap(layer: TileLayerId): boolean {
    return context.failingBaseMaps.some((baseMap) => baseMap === layer);
  }

  async function fetchImage(
    layer: TileLayerId,
    frame: MapFrame,
    signal?: AbortSignal,
  ): Promise<MapImage> {
    const replies = {
      getRecords: () => drawLayer(context.fixture, layer, frame),
      empty: drawBlankImage(frame),
    };
    const svg = await simulateRequest(context, 'tiles', replies, signal);
    if (isFailingBaseMap(layer)) throw new SourceError('httpError', 'tiles');
    return encodeImage(svg);
  }

  return {
    /** The server has no access to `context`, so the URL carries the behaviour. */
    getTileUrlTemplate(layer) {
      const behavior = isFailingBaseMap(layer) ? 'refusal' : (context.behaviors.tiles ?? 'records');
      return `${context.serverUrl}/tiles/${layer}/{z}/{x}/{y}?behavior=${behavior}`;
    },
    fetchTile: (layer, tile, options) => fetchImage(layer, getTileFrame(tile), options?.signal),
    fetchMapImage: ({ baseMap, ...frame }, signal) => fetchImage(baseMap, frame, signal),
  };
}
