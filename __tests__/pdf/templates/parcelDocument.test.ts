import { DOCUMENT_TYPES } from '../../../src/domain/documentRecord';
import { shapeColors } from '../../../src/theme';
import { buildParcel, buildShape } from '../../support/builders';
import { readDocumentText } from '../../support/documents';
import { startTestServices } from '../../support/testEnvironment';

describe.each(DOCUMENT_TYPES)('document type %s', (type) => {
  it('draws and lists an included shape', async () => {
    const environment = await startTestServices({ behaviors: { tiles: 'empty' } });
    const shape = buildShape({ color: 'pink' });
    await environment.services.stores.shapes.update(() => [shape]);

    const text = await readDocumentText(environment, type, {
      parcel: buildParcel(),
      shapeIds: [shape.id],
    });

    expect(text).toContain('Extension · 200.00 m²');
    expect(environment.device.log.printJobs[0].html).toContain(`stroke="${shapeColors.pink}"`);
  });

  it('gives its base map, date, scale and sources, and says that it is not official', async () => {
    const environment = await startTestServices({ behaviors: { tiles: 'empty' } });

    expect(await readDocumentText(environment, type)).toMatch(
      /BASE MAP Satellite DATE \S+ SCALES? 1:\d.*Sources: .*Retrieved on .*not an official document/,
    );
  });
});
