import { SourceError } from '../../../src/domain/errors';
import { buildGeometry, buildParcel } from '../../support/builders';
import { readDocumentText, type DocumentEnvironment } from '../../support/documents';
import { buildTransactionRow } from '../../support/reportBuilders';
import { startTestServices } from '../../support/testEnvironment';

let environment: DocumentEnvironment;

beforeEach(async () => {
  environment = await startTestServices({ behaviors: { tiles: 'empty' } });
});

function readStatement(parcel = buildParcel()) {
  return readDocumentText(environment, 'matrix', { parcel });
}

it('gives the registered area in m², in ha-a-ca and in the chosen unit', async () => {
  await environment.services.stores.settings.update((settings) => ({ ...settings, areaUnit: 'a' }));

  const text = await readStatement(buildParcel({ registeredAreaM2: 1197 }));

  expect(text).toContain('1,197 m² · 00 ha 11 a 97 ca · 11.97 a');
});

it('gives the built footprint with its share of the parcel', async () => {
  const geometry = buildGeometry({ x: 5, y: 5, width: 12, height: 10 });
  environment.sources.parcels.listBuildings = async () => ({
    records: [{ kind: 'permanent', geometry }],
    skippedCount: 0,
  });

  expect(await readStatement()).toContain('BUILT FOOTPRINT 120 m² 20% of the parcel');
});

it('does not print refused buildings as none', async () => {
  environment.sources.parcels.listBuildings = () =>
    Promise.reject(new SourceError('httpError', 'cadastre'));

  expect(await readStatement()).toContain('Built footprint Not verified');
});

it('labels the area of a subdivision as measured', async () => {
  const geometry = buildGeometry({ width: 10, height: 20 });
  environment.sources.matrix.listSubdivisions = async () => [
    { letter: 'a', measuredAreaM2: 200, geometry },
  ];

  expect(await readStatement()).toContain('Fiscal subdivisions a: 200 m² Measured on the plan');
});

it('dates the land use by its sale', async () => {
  const records = [buildTransactionRow({ landUse: { code: 'S', label: 'Sols', areaM2: 600 } })];
  environment.sources.transactions.listSectionRows = async () => ({ records, skippedCount: 0 });

  expect(await readStatement()).toContain('Sols: 600 m² Sale of 12/03/2025');
});

it('says that the land use is not covered in Alsace', async () => {
  expect(await readStatement(buildParcel({ id: '67365000220739' }))).toContain(
    'Land use at the last sale Not covered',
  );
});

it('says where the official statement is issued', async () => {
  expect(await readStatement()).toContain('issued by the land tax office or the town hall');
});
