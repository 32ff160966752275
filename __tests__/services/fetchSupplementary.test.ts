import { loadMatrixReport } from '../../src/services/reports/matrixQueries';
import { samplePlot, startTestServices } from '../support/testEnvironment';

const { parcel } = samplePlot;

describe('a supplementary request', () => {
  it('is not verified when it is refused, while the other parts load', async () => {
    const { services } = await startTestServices({ behaviors: { transactions: 'refusal' } });

    expect(await loadMatrixReport(services, parcel)).toMatchObject({
      landUse: { status: 'notVerified' },
      builtFootprint: { status: 'verified' },
    });
  });

  it('is sent again after a refusal, without the parts that had loaded', async () => {
    const { services, fakes } = await startTestServices({ behaviors: { transactions: 'refusal' } });
    await loadMatrixReport(services, parcel);
    fakes.behaviors = {};
    fakes.requestLog = [];

    const { landUse } = await loadMatrixReport(services, parcel);

    expect(landUse.status).toBe('verified');
    expect(fakes.requestLog).toEqual(['transactions']);
  });

  it('fails the report when it times out', async () => {
    const { services } = await startTestServices({ behaviors: { transactions: 'timeout' } });

    await expect(loadMatrixReport(services, parcel)).rejects.toMatchObject({
      kind: 'timeout',
      source: 'transactions',
    });
  });

  it('fails the report when the device is offline', async () => {
    const { services, device } = await startTestServices();
    device.setOnline(false);

    await expect(loadMatrixReport(services, parcel)).rejects.toMatchObject({ kind: 'offline' });
  });
});
