import { SourceError } from '../../../src/domain/errors';
import type { Sector, Zone } from '../../../src/domain/zone';
import { en } from '../../../src/i18n/en';
import { fr } from '../../../src/i18n/fr';
import { buildGeometry, buildParcel } from '../../support/builders';
import { readDocumentText, type DocumentEnvironment } from '../../support/documents';
import { buildZone } from '../../support/reportBuilders';
import { startTestServices } from '../../support/testEnvironment';

let environment: DocumentEnvironment;

beforeEach(async () => {
  environment = await startTestServices({ behaviors: { tiles: 'empty' } });
});

/** The parcel is 30 m wide and 20 m deep. */
function readExtract(zones: Zone[], sectors: Sector[] = []) {
  environment.sources.zones.listZones = async () => ({ records: zones, skippedCount: 0 });
  environment.sources.zones.listSectors = async () => ({ records: sectors, skippedCount: 0 });
  return readDocumentText(environment, 'urbanPlan', { parcel: buildParcel() });
}

it('gives the label, the share and the area of each zone', async () => {
  const text = await readExtract([
    buildZone({ code: 'N', type: 'N', geometry: buildGeometry({ width: 6, height: 20 }) }),
    buildZone({ label: 'Bourg', geometry: buildGeometry({ x: 6, width: 24, height: 20 }) }),
  ]);

  expect(text).toContain('UB Bourg Urban zone 80% 480 m² — N Natural and forest zone 20% 120 m²');
});

it('links to the page of the zone in the regulation', async () => {
  const url = 'https://plans.test/reglement.pdf#page=24';

  await readExtract([buildZone({ regulationLink: { kind: 'pdf', url } })]);

  expect(environment.device.log.printJobs[0].html).toContain(`href="${url}"`);
});

it('lists in the legend only the zones that show in the frame', async () => {
  const text = await readExtract([
    buildZone({ code: 'Near', geometry: buildGeometry({ x: 60, width: 50, height: 50 }) }),
    buildZone({ code: 'Far', geometry: buildGeometry({ x: 900, width: 50, height: 50 }) }),
  ]);

  expect(text.match(/(Near|Far) · Urban zone/g)).toEqual(['Near · Urban zone']);
});

it('gives the share of the parcel that has no zone', async () => {
  const text = await readExtract([
    buildZone({ geometry: buildGeometry({ width: 18, height: 20 }) }),
  ]);

  expect(text).toContain('No zoning is published for 40% of the parcel');
});

it('names the plan with its approval date', async () => {
  expect(await readDocumentText(environment, 'urbanPlan')).toContain(
    'Local urban plan (PLU) · Valmery Approved on 15/06/2023',
  );
});

it('says that an easement covers or touches the parcel', async () => {
  expect(await readDocumentText(environment, 'urbanPlan')).toMatch(
    /AC1 · Historic monuments .* Covers or touches the parcel/,
  );
});

it('explains a carte communale', async () => {
  const text = await readExtract([], [{ ...buildZone(), kind: 'sector', type: 'open' }]);

  expect(text).toContain('A carte communale only outlines sectors');
});

it('explains the national rules', async () => {
  environment.sources.urbanRules.isUnderNationalRules = async () => true;

  expect(await readExtract([])).toContain('National planning rules (RNU)');
});

it('does not mention the national rules where nothing is published', async () => {
  environment.sources.urbanRules.isUnderNationalRules = async () => false;

  const text = await readExtract([]);

  expect(text).toContain('has no zoning for this parcel');
  expect(text).not.toContain('RNU');
});

it('distinguishes refused easements from empty prescriptions', async () => {
  environment.sources.urbanRules.listEasements = () =>
    Promise.reject(new SourceError('httpError', 'urbanPlan'));

  expect(await readExtract([buildZone()])).toMatch(
    /Prescriptions No data available.*Public utility easements Not verified/,
  );
});

it.each([
  ['English', en],
  ['French', fr],
])('never says "constructible" in %s', (_language, { urbanPlan, zoning, pdf }) => {
  expect(JSON.stringify([urbanPlan, zoning, pdf])).not.toMatch(/constructib/i);
});
