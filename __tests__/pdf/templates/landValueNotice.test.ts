import type { TransactionRow } from '../../../src/domain/transaction';
import { buildParcel, offsetPoint } from '../../support/builders';
import { readDocumentText, type DocumentEnvironment } from '../../support/documents';
import { buildTransactionRow } from '../../support/reportBuilders';
import { startTestServices } from '../../support/testEnvironment';

const LAST_YEAR = new Date().getFullYear() - 1;
const parcel = buildParcel();
let environment: DocumentEnvironment;

beforeEach(async () => {
  environment = await startTestServices({ behaviors: { tiles: 'empty' } });
});

/** By default, each sale is a 100 m² house sold last year, 100 m from the centre of the parcel. */
function readNotice(sales: Partial<TransactionRow>[], skippedCount = 0) {
  const records = sales.map((sale, index) =>
    buildTransactionRow({
      transactionId: String(index),
      parcelId: '10220000AB0999',
      point: offsetPoint(115, 10),
      date: `${LAST_YEAR}-03-12`,
      ...sale,
    }),
  );
  environment.sources.transactions.listSectionRows = async () => ({ records, skippedCount });
  return readDocumentText(environment, 'landValue', { parcel });
}

it('marks the median of one sale as not representative', async () => {
  expect(await readNotice([{}])).toContain('HOUSES, MEDIAN €2,000/m² 1 sale, not representative');
});

it('shows a year without a sale as a gap in the chart', async () => {
  const text = await readNotice([{ date: `${LAST_YEAR - 2}-03-12`, price: 150_000 }, {}]);

  expect(text).toContain(
    `${LAST_YEAR - 2} 1,500 1 ${LAST_YEAR - 1} No sale published ${LAST_YEAR} 2,000 1`,
  );
});

it('gives one number to the sales of one parcel', async () => {
  const text = await readNotice([{}, { point: offsetPoint(215, 10) }, {}]);

  expect(text.match(/\d(?= 12\/03\/\d{4} 14 Rue)/g)).toEqual(['1', '1', '2']);
});

it('says when only the nearest sales are numbered on the map', async () => {
  const sales = Array.from({ length: 80 }, (_, index) => ({ point: offsetPoint(100, 5 * index) }));

  expect(await readNotice(sales)).toContain('Number in the table (nearest only)');
});

it('does not present an exchange as the last sale', async () => {
  const text = await readNotice([
    { parcelId: parcel.id, kind: 'exchange', price: 2295, date: `${LAST_YEAR}-09-01` },
    { parcelId: parcel.id },
  ]);

  expect(text).toContain('LAST SALE HERE €200,000');
});

it('names the municipality of a sale across the border', async () => {
  const text = await readNotice([{ parcelId: '10221000AB0001', municipality: 'Orvigny' }]);

  expect(text).toContain('14 Rue des Tilleuls Orvigny');
});

it('gives distances and land areas in the chosen units', async () => {
  await environment.services.stores.settings.update((settings) => ({
    ...settings,
    lengthUnit: 'ft',
    areaUnit: 'ha',
  }));
  const landUse = { code: 'T', label: 'Terres', areaM2: 25_000 };

  const text = await readNotice([{ premisesType: null, builtSurfaceM2: null, landUse }]);

  expect(text).toContain('Land 328 ft 2.50 ha');
});

describe('with 500 sales', () => {
  const SALES = Array.from({ length: 500 }, (_, index) =>
    index < 200 ? { price: 100_000 } : { price: 300_000, point: offsetPoint(400, 10) },
  );

  it('lists the nearest 200 and says how many there are', async () => {
    const text = await readNotice(SALES);

    expect(text).toContain('The nearest 200 of 500 sales');
    expect(text.match(/€\d00,000/g)).toEqual(Array(200).fill('€100,000'));
  });

  it('computes the median on every sale', async () => {
    expect(await readNotice(SALES)).toContain('€3,000/m² 500 sales');
  });

  it('adds a close view of the listed sales', async () => {
    expect(await readNotice(SALES)).toContain('Location of the listed sales · 1:2,000');
  });
});

it('prints "No data available" without a sale', async () => {
  expect(await readNotice([])).toContain('No data available: no sale has been published');
});

it('prints "Not covered" in Alsace', async () => {
  const text = await readDocumentText(environment, 'landValue', {
    parcel: buildParcel({ id: '67365000220739' }),
  });

  expect(text).toContain('Not covered');
  expect(text).not.toContain('No data available');
});

it('warns when part of the radius is not covered', async () => {
  environment.sources.parcels.listSections = async () => ({
    records: [{ inseeCode: '57001', prefix: '000', section: '01' }],
    skippedCount: 0,
  });

  expect(await readNotice([{}])).toContain('Part of the radius lies in a department');
});

it('counts the unreadable records', async () => {
  expect(await readNotice([{}], 3)).toContain('3 unreadable records were left out');
});
