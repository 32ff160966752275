import { describeExtent, describeFilters } from '../../src/i18n/describeProspectingQuery';
import { describeOmissions, describeRowAddress } from '../../src/i18n/describeProspectingRows';
import { buildLocalization } from '../support/builders';
import { buildMunicipalityExtent } from '../support/prospectingReplies';

const french = buildLocalization({ language: 'fr' });

it.each([
  [{ precision: 'exact', houseNumber: '18', street: 'rue Haute' }, '18 rue Haute'],
  [{ precision: 'nearby', houseNumber: '18', street: 'rue Haute' }, 'Près du 18 rue Haute'],
  [{ precision: 'municipality', municipality: 'Valmery' }, 'Valmery (sans adresse)'],
])('describes the address %j', (address, expectedText) => {
  expect(describeRowAddress(address, french)).toBe(expectedText);
});

it.each([
  [{}, 'Aucun filtre'],
  [
    { zoneTypes: ['U'], minAreaM2: 800, maxBuiltRatio: 0 },
    'Zone U · 800\u00a0m² et plus · Non bâties',
  ],
  [
    {
      energyClasses: ['G', 'F'],
      buildingTypes: ['house'],
      dateRange: { kind: 'relative', period: 'thisQuarter' },
    },
    'Classes F, G · Maison · Ce trimestre',
  ],
  [
    { permitKinds: ['PD'], dateRange: { kind: 'absolute', startDate: '2026-03-02' } },
    'Permis de démolir · Depuis le 2 mars 2026',
  ],
])('describes the filters %j', (filters, expectedText) => {
  expect(describeFilters(filters, french)).toBe(expectedText);
});

it('describes a municipality with its postcode', () => {
  expect(describeExtent(buildMunicipalityExtent(), french)).toBe('Valmery (10510)');
});

it('mentions only the omissions that occurred', () => {
  const result = { rows: [], omittedCounts: { skipped: 2, superseded: 0, unlocated: 0 } };

  expect(describeOmissions(result, buildLocalization())).toEqual([
    '2 unreadable records were skipped.',
  ]);
});
