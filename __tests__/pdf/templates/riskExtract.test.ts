import { SourceError } from '../../../src/domain/errors';
import type { Hazard, RiskSummary } from '../../../src/domain/risk';
import { readDocumentText, type DocumentEnvironment } from '../../support/documents';
import { startTestServices } from '../../support/testEnvironment';

const UNKNOWN_FLOOD: Hazard = {
  type: 'flood',
  providerLabel: 'Inondation',
  family: 'natural',
  atAddress: { status: 'notEstablished' },
  inMunicipality: { status: 'concerned', level: 'high' },
};

let environment: DocumentEnvironment;

beforeEach(async () => {
  environment = await startTestServices({ behaviors: { tiles: 'empty' } });
});

function readExtract(summary: Partial<RiskSummary> = {}) {
  environment.sources.risks.fetchSummary = async () => ({
    hazards: [UNKNOWN_FLOOD],
    address: null,
    inseeCode: null,
    url: null,
    ...summary,
  });
  return readDocumentText(environment, 'risk');
}

it('gives the status of a hazard at the address and in the municipality', async () => {
  expect(await readExtract()).toContain('Flooding Not established Concerned (high)');
});

it('does not count an unknown exposure as 0 hazards', async () => {
  expect(await readExtract()).toContain('AT THE ADDRESS — 1 not established');
});

it('puts the hazards that are not listed on one row', async () => {
  const exposure = { status: 'notListed' } as const;
  const flood = { ...UNKNOWN_FLOOD, atAddress: exposure, inMunicipality: exposure };

  const text = await readExtract({ hazards: [flood, { ...flood, type: 'avalanche' }] });

  expect(text).toContain('Flooding · Avalanche Not listed Not listed');
});

it('warns when the report is for another municipality', async () => {
  expect(await readExtract({ inseeCode: '75056' })).toContain('an address in another municipality');
});

it('counts the prevention plans that the service left out', async () => {
  environment.sources.risks.listPreventionPlans = async (_point, family) => ({
    plans: [],
    totalCount: family === 'natural' ? 2 : 0,
  });

  expect(await readExtract()).toContain('Natural risks (PPRN) 2 more plans are not listed');
});

it('distinguishes a refused zoning from one without a value', async () => {
  environment.sources.risks.fetchRadonCategory = () =>
    Promise.reject(new SourceError('httpError', 'risks'));
  environment.sources.risks.fetchClayLevel = async () => null;

  expect(await readExtract()).toMatch(/Radon Not verified .* Clay exposure No data available/);
});

it('lists each event of a disaster order', async () => {
  const events = [
    { hazard: 'Inondations', startDate: '1999-12-25', endDate: '1999-12-29' },
    { hazard: 'Séisme', startDate: '1999-12-20', endDate: '1999-12-20' },
  ];
  environment.sources.risks.listDisasterOrders = async () => [
    { id: 'INTE99', orderDate: '1999-12-30', publicationDate: null, events },
  ];

  expect(await readExtract()).toContain(
    'Inondations 25/12/1999 – 29/12/1999 30/12/1999 — INTE99 Séisme 20/12/1999 30/12/1999',
  );
});

it('says that a missing report does not mean no risk', async () => {
  environment.fakes.behaviors.risks = 'empty';

  expect(await readDocumentText(environment, 'risk')).toContain(
    'No data available. Géorisques has no report for this location',
  );
});
