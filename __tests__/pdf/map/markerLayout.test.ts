import { layOutMarkers } from '../../../src/pdf/map/markerLayout';

const SIZE = { widthMm: 100, heightMm: 100 };
const RESERVED_DISC = { x: 50, y: 50, radiusMm: 7 };
const MARKER_DIAMETER_MM = 4.6;

async function listPositions(anchors: { x: number; y: number }[]) {
  const markers = anchors.map((anchor) => ({ anchor, label: '1' }));
  return (await layOutMarkers(markers, RESERVED_DISC, SIZE)).map(({ position }) => position);
}

it('leaves an isolated marker on its anchor', async () => {
  expect(await listPositions([{ x: 20, y: 20 }])).toMatchObject([{ x: 20, y: 20 }]);
});

it('moves a marker off an earlier one', async () => {
  const [first, second] = await listPositions([
    { x: 20, y: 20 },
    { x: 21, y: 20 },
  ]);

  expect(Math.hypot(first.x - second.x, first.y - second.y)).toBeGreaterThan(MARKER_DIAMETER_MM);
});

it('keeps a displaced marker inside the frame', async () => {
  const [, second] = await listPositions([
    { x: 20, y: 3 },
    { x: 20, y: 3 },
  ]);

  expect(second.y).toBeGreaterThan(MARKER_DIAMETER_MM / 2);
});

it('leaves out the markers that have no free position', async () => {
  const positions = await listPositions(Array(100).fill({ x: 20, y: 20 }));

  expect(positions.length).toBeLessThan(20);
});
