import { SourceError } from '../../../src/domain/errors';
import { getRiskSummaryQuery, loadRiskReport } from '../../../src/services/reports/riskQueries';
import { samplePlot, startTestServices } from '../../support/testEnvironment';

const { parcel } = samplePlot;

describe('risks', () => {
  it('reuses the summary that the sheet has loaded', async () => {
    const { services } = await startTestServices();
    const summary = await services.queryClient.fetchQuery(getRiskSummaryQuery(services, parcel));

    expect((await loadRiskReport(services, parcel)).summary).toBe(summary);
  });

  it('marks a refused summary as not verified when other parts answer', async () => {
    const { services, sources } = await startTestServices();
    sources.risks.fetchSummary = () => Promise.reject(new SourceError('httpError', 'risks'));

    expect((await loadRiskReport(services, parcel)).summary).toEqual({ status: 'notVerified' });
  });

  it('fails when every part is refused', async () => {
    const { services } = await startTestServices({ behaviors: { risks: 'refusal' } });

    await expect(loadRiskReport(services, parcel)).rejects.toMatchObject({ source: 'risks' });
  });

  it('repeats the request after an empty reply', async () => {
    const { services, fakes } = await startTestServices({ behaviors: { risks: 'empty' } });
    const firstReport = await loadRiskReport(services, parcel);
    fakes.behaviors = {};

    const secondReport = await loadRiskReport(services, parcel);

    expect([firstReport.summary.status, secondReport.summary.status]).toEqual([
      'notVerified',
      'verified',
    ]);
  });
});
