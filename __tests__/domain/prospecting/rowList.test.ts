import { buildRowAddress } from '../../../src/domain/prospecting/rowAddress';
import { filterRowsByText, sortRows } from '../../../src/domain/prospecting/rowList';
import { buildDiagnosticRow, buildParcelRow } from '../../../src/domain/prospecting/rows';
import { buildAddress, buildParcel } from '../../support/builders';

function buildRow(id: string, { houseNumber = '1', street = 'Rue Haute', ...fields } = {}) {
  const address = buildRowAddress({ houseNumber, street }, buildAddress());
  return buildDiagnosticRow(
    { id, address, energyClass: 'D', date: '2026-01-01', livingAreaM2: null, ...fields },
    null,
  );
}

function listIds(rows) {
  return rows.map(({ id }) => id);
}

it('sorts by street, then by house number, with unaddressed rows last', () => {
  const rows = [
    buildRow('a', { street: '' }),
    buildRow('b', { houseNumber: '10' }),
    buildRow('c', { houseNumber: '9 bis' }),
    buildRow('d', { houseNumber: '9' }),
    buildRow('e', { street: 'Rue Étroite' }),
  ];

  expect(listIds(sortRows(rows, 'street'))).toEqual(['e', 'd', 'c', 'b', 'a']);
});

it.each([
  ['newest', { date: '2026-06-01' }],
  ['worstClass', { energyClass: 'G' }],
  ['area', { livingAreaM2: 20 }],
])('sorts by %s', (sort, fields) => {
  expect(listIds(sortRows([buildRow('a'), buildRow('b', fields)], sort))).toEqual(['b', 'a']);
});

it('sorts a small unbuilt parcel before a large built one by unbuilt area', () => {
  const address = buildRowAddress(buildAddress(), buildAddress());
  const rows = [
    { areaM2: 1000, unbuiltAreaM2: 200 },
    { areaM2: 500, unbuiltAreaM2: 500 },
  ].map(({ areaM2, unbuiltAreaM2 }) =>
    buildParcelRow(
      { parcel: buildParcel(), area: { areaM2 }, footprint: { unbuiltAreaM2 } },
      address,
    ),
  );

  expect(sortRows(rows, 'unbuiltArea').map(({ area }) => area.areaM2)).toEqual([500, 1000]);
});

it('searches without regard to accents, case or word order', () => {
  const rows = [buildRow('a'), buildRow('b', { street: 'Place de l’Église' })];

  expect(listIds(filterRowsByText(rows, "L'EGLISE place"))).toEqual(['b']);
});
