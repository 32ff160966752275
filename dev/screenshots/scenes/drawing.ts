import type { Scene, SceneDriver } from '../scene';

/** Each point is a fraction of the screen's width and height. */
type ScreenPath = [x: number, y: number][];

const FIELD_OUTLINE: ScreenPath = [
  [0.3, 0.28],
  [0.72, 0.26],
  [0.78, 0.52],
  [0.42, 0.62],
];

const FENCE_LINE: ScreenPath = [
  [0.1, 0.35],
  [0.2, 0.55],
  [0.25, 0.66],
];

async function tapScreenPath(app: SceneDriver, path: ScreenPath): Promise<void> {
  const { width = 0, height = 0 } = app.page.viewportSize() ?? {};
  for (const [x, y] of path) {
    await app.waitUntilIdle();
    await app.page.mouse.click(x * width, y * height);
  }
}

async function startDrawing(app: SceneDriver): Promise<void> {
  await app.moveMap(app.fixture.municipality.center, 18);
  await app.press(app.t('drawing.start'));
}

export const scenes: Scene[] = [
  {
    name: 'drawing-measure',
    async run(app) {
      await startDrawing(app);
      await app.capture('drawing-start');
      await tapScreenPath(app, FIELD_OUTLINE);
      await app.capture('drawing-polygon');
      await tapScreenPath(app, [[0.9, 0.35]]);
      await app.press(app.t('drawing.finish'));
      await app.capture('drawing-crossing');
      await app.press(app.t('common.cancel'));
      await app.capture('drawing-discard');
    },
  },
  {
    name: 'drawing-shapes',
    settings: { defaultBaseMap: 'plan' },
    async run(app) {
      const { t } = app;
      await startDrawing(app);
      await app.press(t('drawing.shapesList'));
      await app.capture('shapes-empty');
      await app.press(t('drawing.shapes.draw'));
      await tapScreenPath(app, FIELD_OUTLINE);
      await app.press(t('drawing.finish'));
      await app.fill(t('drawing.style.legend'), t('drawing.style.legendPlaceholder'));
      await app.press(t('drawing.colors.purple'), 'radio');
      await app.capture('drawing-save');
      await app.press(t('common.save'));

      await app.press(t('drawing.start'));
      await app.press(t('drawing.kinds.line'), 'radio');
      await tapScreenPath(app, FENCE_LINE);
      await app.capture('drawing-line');
      await app.press(t('drawing.finish'));
      await app.press(t('common.save'));
      await app.capture('drawing-saved');

      await app.restart();
      await app.press(t('drawing.start'));
      await app.press(t('drawing.shapesList'));
      await app.press(t('drawing.shapes.hide'));
      await app.capture('shapes-list');
      await app.press(t('common.delete'));
      await app.capture('shapes-delete');
    },
  },
];
