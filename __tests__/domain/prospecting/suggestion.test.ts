import { suggestNarrowerQuery } from '../../../src/domain/prospecting/suggestion';
import { buildMunicipalityExtent, buildViewExtent } from '../../support/prospectingReplies';

const PAST_RANGE = { kind: 'absolute', endDate: '2020-12-31' };

it.each([
  ['parcels', { zoneTypes: ['U'] }, 'rows', { filters: { zoneTypes: ['U'], minAreaM2: 500 } }],
  ['parcels', { minAreaM2: 800 }, 'rows', { filters: { minAreaM2: 1000 } }],
  ['parcels', { maxAreaM2: 400 }, 'rows', { kind: 'centralArea' }],
  ['parcels', {}, 'buildings', { kind: 'centralArea' }],
  ['permits', {}, 'rows', { period: 'last12Months' }],
  [
    'diagnostics',
    { dateRange: { kind: 'relative', period: 'last12Months' } },
    'rows',
    { period: 'last90Days' },
  ],
  ['permits', { dateRange: PAST_RANGE }, 'rows', { kind: 'centralArea' }],
])(
  'narrows %s filtered by %j over the limit of %s',
  (dataset, filters, limit, expectedSuggestion) => {
    const query = { dataset, filters, extent: buildViewExtent(4000), sort: 'street' };

    expect(suggestNarrowerQuery(query, limit)).toMatchObject(expectedSuggestion);
  },
);

it('has no suggestion when neither a filter nor the extent can be narrowed', () => {
  const query = {
    dataset: 'permits',
    filters: { dateRange: PAST_RANGE },
    extent: buildMunicipalityExtent(),
    sort: 'street',
  };

  expect(suggestNarrowerQuery(query, 'rows')).toBeNull();
});
