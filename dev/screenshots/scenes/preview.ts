import { BASE_MAPS } from '../../../src/domain/mapLayers';
import type { Scene } from '../scene';

const ZOOM_LEVELS = [8, 11, 13, 15, 17, 19];

export const scenes: Scene[] = BASE_MAPS.map((baseMap) => ({
  name: `preview-${baseMap}`,
  settings: { defaultBaseMap: baseMap },
  async run(app) {
    await app.capture(`preview-${baseMap}-france`);
    for (const zoom of ZOOM_LEVELS) {
      await app.moveMap(app.fixture.municipality.center, zoom);
      await app.capture(`preview-${baseMap}-zoom-${zoom}`);
    }
    await app.selectSampleParcel();
    await app.capture(`preview-${baseMap}-parcel`);
  },
}));
