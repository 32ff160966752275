import type { Parcel } from '../../../src/domain/parcel';
import type { Shape } from '../../../src/domain/shape';
import { ResultLimitError } from '../../../src/domain/errors';
import { selectionStyle } from '../../../src/theme';
import {
  buildCorners,
  buildGeometry,
  buildParcel,
  buildShape,
  offsetPoint,
} from '../../support/builders';
import { generateDocuments, readHtmlText } from '../../support/documents';
import { findColorPositions, readPageTexts, setUpPrinter } from '../../support/printedPdf';
import { startTestServices } from '../../support/testEnvironment';

const printPdf = setUpPrinter();
let environment: Awaited<ReturnType<typeof startTestServices>>;

beforeEach(async () => {
  environment = await startTestServices();
});

type PlanOptions = { parcel?: Parcel; scale?: number; shapes?: Shape[] };

async function generatePlan({ parcel = buildParcel(), scale = 1000, shapes = [] }: PlanOptions) {
  const { services, device } = environment;
  await services.stores.shapes.update(() => shapes);
  await generateDocuments(services, { parcel, scale, shapeIds: shapes.map(({ id }) => id) });
  return device.log.printJobs.at(-1);
}

async function readPlanText(options: PlanOptions = {}) {
  return readHtmlText((await generatePlan(options)).html);
}

/** Returns the distance between the centres of the two strokes that `positions` belong to. */
function measureStrokeDistance(positions: number[]) {
  const middle = (Math.min(...positions) + Math.max(...positions)) / 2;
  const getCenter = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;
  return (
    getCenter(positions.filter((position) => position > middle)) -
    getCenter(positions.filter((position) => position < middle))
  );
}

it.each([5, 51])(
  'prints 100 m as 100 mm at 1:1,000, on both axes, at latitude %d°',
  async (lat) => {
    const geometry = buildGeometry({ width: 100, height: 100, origin: { lat, lon: 2 } });
    const pdf = await printPdf(await generatePlan({ parcel: buildParcel({ geometry }) }));

    const outline = findColorPositions(pdf, selectionStyle.color);
    const widthMm = measureStrokeDistance(outline.filter(({ y }) => y === 140).map(({ x }) => x));
    const heightMm = measureStrokeDistance(outline.filter(({ x }) => x === 100).map(({ y }) => y));

    expect(Math.abs(widthMm - 100)).toBeLessThan(0.5);
    expect(Math.abs(heightMm - 100)).toBeLessThan(0.5);
  },
);

it('prints a legend that looks like markup literally', async () => {
  const pdf = await printPdf(await generatePlan({ shapes: [buildShape({ legend: '<b>&"' })] }));

  expect(readPageTexts(pdf)).toEqual([expect.stringContaining('<b>&" · 200.00 m²')]);
});

it('lists a shape outside the frame as such', async () => {
  const shape = buildShape({ points: buildCorners({ x: 5000, width: 20, height: 10 }) });

  expect(await readPlanText({ shapes: [shape] })).toContain('200.00 m² · outside the frame');
});

it('lists a line that crosses the frame as partly outside', async () => {
  const points = [offsetPoint(-500, 0), offsetPoint(500, 0)];
  const shape = buildShape({ kind: 'line', legend: null, points, valueSI: 1000 });

  expect(await readPlanText({ shapes: [shape] })).toContain('Line · 1,000.00 m · partly outside');
});

it('says when the chosen scale cuts the parcel', async () => {
  const parcel = buildParcel({ geometry: buildGeometry({ width: 100, height: 20 }) });

  expect(await readPlanText({ parcel, scale: 200 })).toContain(
    'At 1:200, the parcel extends beyond',
  );
});

it('says when the frame holds too many parcels', async () => {
  environment.sources.parcels.listParcelsInBounds = () =>
    Promise.reject(new ResultLimitError(9000, 3000));

  expect(await readPlanText()).toContain('Neighbouring parcels: not drawn');
});

it('says how many buildings were skipped', async () => {
  environment.sources.parcels.listBuildings = async () => ({ records: [], skippedCount: 2 });

  expect(await readPlanText()).toContain('Buildings: 2 unreadable outlines are not drawn.');
});

it('gives the registered area in m² and in the chosen unit', async () => {
  await environment.services.stores.settings.update((settings) => ({ ...settings, areaUnit: 'a' }));

  expect(await readPlanText()).toContain('REGISTERED AREA 600 m² 6.00 a');
});

it.each([true, false])('follows showParcelNumbers = %s', async (showParcelNumbers) => {
  await environment.services.stores.settings.update((settings) => ({
    ...settings,
    showParcelNumbers,
  }));
  const geometry = buildGeometry({ x: 30, width: 30, height: 20 });
  const records = [buildParcel({ id: '10220000AB0124', geometry })];
  environment.sources.parcels.listParcelsInBounds = async () => ({ records, skippedCount: 0 });

  const text = await readPlanText();

  expect(text.includes(' 124 ')).toBe(showParcelNumbers);
});
