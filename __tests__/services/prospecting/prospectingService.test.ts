import {
  buildQuery,
  DEFAULT_PROSPECTING_CRITERIA,
  selectPermitsNearby,
} from '../../../src/domain/prospecting/criteria';
import { PRESETS, togglePreset } from '../../../src/domain/prospecting/presets';
import type { ProspectingQuery } from '../../../src/domain/prospecting/query';
import { getSearchState } from '../../../src/services/prospecting/prospectingService';
import {
  fixture,
  samplePlot,
  startTestServices,
  type TestOptions,
} from '../../support/testEnvironment';

const PERMIT_QUERY: ProspectingQuery = {
  dataset: 'permits',
  extent: { kind: 'municipality', municipality: fixture.municipality },
  filters: { permitKinds: ['PD'] },
  sort: 'street',
};
const DIAGNOSTIC_QUERY: ProspectingQuery = { ...PERMIT_QUERY, dataset: 'diagnostics', filters: {} };

async function startProspecting(options?: TestOptions) {
  const { services, fakes } = await startTestServices(options);
  const { prospecting } = services;
  const getState = (query: ProspectingQuery) => getSearchState(prospecting.store.getState(), query);
  return { prospecting, fakes, getState };
}

it.each(
  Object.entries(PRESETS).flatMap(([dataset, presets]) =>
    presets.map((preset) => [dataset, preset]),
  ),
)('finds %s in Valmery for preset %s', async (dataset, preset) => {
  const { prospecting, getState } = await startProspecting();
  const query = { ...PERMIT_QUERY, dataset, filters: togglePreset({}, preset) };

  await prospecting.runSearch(query);

  expect(getState(query).rows.length).toBeGreaterThan(0);
});

it('finds the permits near a parcel', async () => {
  const { prospecting, getState } = await startProspecting();
  const query = buildQuery(selectPermitsNearby(DEFAULT_PROSPECTING_CRITERIA, samplePlot.parcel));

  await prospecting.runSearch(query);

  expect(getState(query).rows[0].dataset).toBe('permits');
});

it('names each step before the result', async () => {
  const { prospecting } = await startProspecting();
  const steps: string[] = [];
  prospecting.store.subscribe(({ state }) =>
    steps.push(state.status === 'loading' ? state.step : state.status),
  );

  await prospecting.runSearch(PERMIT_QUERY);

  expect(steps).toEqual(['permits', 'geocoding', 'citedParcels', 'addresses', 'ready']);
});

it('reuses a result under another sort, after a search of another dataset', async () => {
  const { prospecting, fakes, getState } = await startProspecting();
  await prospecting.runSearch(PERMIT_QUERY);
  const firstResult = getState(PERMIT_QUERY);
  await prospecting.runSearch(DIAGNOSTIC_QUERY);
  fakes.requestLog = [];

  await prospecting.runSearch({ ...PERMIT_QUERY, sort: 'newest' });

  expect(getState(PERMIT_QUERY)).toBe(firstResult);
  expect(fakes.requestLog).toEqual([]);
});

it('does not restart a query that is loading', async () => {
  const { prospecting, fakes } = await startProspecting();

  await Promise.all([prospecting.runSearch(PERMIT_QUERY), prospecting.runSearch(PERMIT_QUERY)]);

  expect(fakes.requestLog.filter((source) => source === 'municipalities')).toHaveLength(1);
});

it('cancels the previous query when another starts', async () => {
  const { prospecting, fakes, getState } = await startProspecting();

  await Promise.all([prospecting.runSearch(PERMIT_QUERY), prospecting.runSearch(DIAGNOSTIC_QUERY)]);

  expect([getState(PERMIT_QUERY).status, getState(DIAGNOSTIC_QUERY).status]).toEqual([
    'idle',
    'ready',
  ]);
  expect(fakes.requestLog).not.toContain('cadastre');
});

it('stays cancelled after its pending request ends', async () => {
  const { prospecting, getState } = await startProspecting();
  const completion = prospecting.runSearch(PERMIT_QUERY);

  prospecting.cancelSearch();
  await completion;

  expect(getState(PERMIT_QUERY)).toEqual({ status: 'cancelled' });
});

it('names the source that failed', async () => {
  const { prospecting, getState } = await startProspecting({ behaviors: { permits: 'timeout' } });

  await prospecting.runSearch(PERMIT_QUERY);

  expect(getState(PERMIT_QUERY)).toEqual({
    status: 'failed',
    failure: { kind: 'timeout', source: 'permits' },
  });
});

it('runs a failed query again', async () => {
  const { prospecting, fakes, getState } = await startProspecting({
    behaviors: { diagnostics: 'refusal' },
  });
  await prospecting.runSearch(DIAGNOSTIC_QUERY);
  fakes.behaviors = {};

  await prospecting.runSearch(DIAGNOSTIC_QUERY);

  expect(getState(DIAGNOSTIC_QUERY).status).toBe('ready');
});
