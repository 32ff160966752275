import { NEIGHBOR_MUNICIPALITIES } from '../../../dev/fixtures/municipalities';
import type { Services } from '../../../src/services/createServices';
import { getMunicipalityPlanningQuery } from '../../../src/services/planning/planningQueries';
import { fixture, startTestServices } from '../../support/testEnvironment';

function fetchPlanning(services: Services, municipality = fixture.municipality) {
  return services.queryClient.fetchQuery(getMunicipalityPlanningQuery(services, municipality));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('getMunicipalityPlanningQuery', () => {
  it('reports the national rules when the service confirms them', async () => {
    const { services } = await startTestServices();

    const planning = await fetchPlanning(services, NEIGHBOR_MUNICIPALITIES.samePostcode);

    expect(planning).toEqual({ status: 'nationalRules' });
  });

  it('does not infer the national rules from the absence of a plan', async () => {
    const { services } = await startTestServices({ behaviors: { urbanPlan: 'empty' } });

    expect(await fetchPlanning(services)).toEqual({ status: 'nothingPublished' });
  });

  it('returns a list loaded by an earlier launch while offline', async () => {
    const { services, device } = await startTestServices();
    await fetchPlanning(services);
    await jest.advanceTimersByTimeAsync(5000);
    device.setOnline(false);

    const planning = await fetchPlanning((await startTestServices({ device })).services);

    expect(planning).toMatchObject({ status: 'published', documents: [{ type: 'PLU' }] });
  });
});
