import type { MemoryDevice } from '../../../dev/fakes/memoryDevice';
import { waitForDocuments } from '../../../dev/smoke/waitForDocuments';
import { MissingFileError, SourceError } from '../../../src/domain/errors';
import { buildParcel, buildShape } from '../../support/builders';
import {
  buildDocumentRequest,
  generateDocuments,
  listDocumentStates,
  readHtmlText,
  retryDocument,
} from '../../support/documents';
import { startTestServices } from '../../support/testEnvironment';

const READY = { status: 'ready' };

/** Resolves when the next print job starts, to the function that lets it finish. */
function pauseNextPrint({ pdfRenderer }: MemoryDevice) {
  const { renderPdf } = pdfRenderer;
  return new Promise<() => void>((resolveStart) => {
    pdfRenderer.renderPdf = async (job) => {
      pdfRenderer.renderPdf = renderPdf;
      await new Promise<void>((resume) => resolveStart(resume));
      return renderPdf(job);
    };
  });
}

describe('generation', () => {
  it('gives each file a distinct, descriptive ASCII name', async () => {
    const { services, device } = await startTestServices();
    const parcel = buildParcel({ municipality: 'L’Haÿ-les-Roses' });

    await generateDocuments(services, { parcel });
    await generateDocuments(services, { parcel });

    const names = await device.documentFiles.listFileNames('documents');
    expect(names.map((name) => name.replace(/\d{4}-\d\d-\d\d/, 'DATE'))).toEqual([
      'cadastral-plan_l-hay-les-roses_ab-123_DATE.pdf',
      'cadastral-plan_l-hay-les-roses_ab-123_DATE_2.pdf',
    ]);
  });

  it('creates one document for two identical requests at once', async () => {
    const { services } = await startTestServices();

    await Promise.all([generateDocuments(services), generateDocuments(services)]);

    expect(listDocumentStates(services)).toEqual([READY]);
  });

  it('requests the addresses once for several documents', async () => {
    const { services, sources } = await startTestServices();
    const listAddresses = jest.spyOn(sources.addresses, 'listAddresses');

    await generateDocuments(services, { types: ['cadastralPlan', 'location'] });

    expect(listAddresses).toHaveBeenCalledTimes(1);
  });

  it('refuses offline without creating a record', async () => {
    const { services, device } = await startTestServices();
    device.setOnline(false);

    await expect(generateDocuments(services)).rejects.toMatchObject({ kind: 'offline' });
    expect(listDocumentStates(services)).toEqual([]);
  });

  it('names the source that timed out, while the other document finishes', async () => {
    const { services, sources } = await startTestServices();
    sources.parcels.listBuildings = () => Promise.reject(new SourceError('timeout', 'cadastre'));

    await generateDocuments(services, { types: ['cadastralPlan', 'location'] });

    expect(services.stores.documents.getState()).toMatchObject([
      { status: 'failed', failure: { kind: 'timeout', source: 'cadastre' } },
      READY,
    ]);
  });

  it('fails rather than print without the base map', async () => {
    const { services } = await startTestServices({ failingBaseMaps: ['satellite'] });

    await generateDocuments(services);

    expect(listDocumentStates(services)).toMatchObject([{ failure: { source: 'tiles' } }]);
  });

  it('marks an interrupted document as failed at the next start', async () => {
    const { services, device } = await startTestServices();
    const printStart = pauseNextPrint(device);
    await services.documents.generateDocuments(buildDocumentRequest());
    const resumePrint = await printStart;

    const restarted = await startTestServices({ device });
    resumePrint();

    expect(restarted.services.stores.documents.getState()).toMatchObject([
      { status: 'failed', failure: { kind: 'interrupted' } },
    ]);
  });
});

describe('retry', () => {
  it('keeps the choice of shapes after a restart', async () => {
    const { services, device } = await startTestServices({ behaviors: { tiles: 'timeout' } });
    await services.stores.shapes.update(() => [
      buildShape({ id: 'included', legend: 'Garage' }),
      buildShape({ id: 'excluded', legend: 'Terrace' }),
    ]);
    const [id] = await generateDocuments(services, { shapeIds: ['included'] });

    await retryDocument((await startTestServices({ device })).services, id);

    expect(readHtmlText(device.log.printJobs[0].html).match(/Garage|Terrace/g)).toEqual(['Garage']);
  });

  it('fails when the cadastre no longer has the parcel', async () => {
    const { services, fakes } = await startTestServices({ behaviors: { cadastre: 'timeout' } });
    const [id] = await generateDocuments(services);
    fakes.behaviors = { cadastre: 'empty' };

    await retryDocument(services, id);

    expect(listDocumentStates(services)).toMatchObject([{ failure: { kind: 'parcelNotFound' } }]);
  });
});

describe('cancellation', () => {
  it('leaves no record or file of a document that was printing', async () => {
    const { services, device } = await startTestServices();
    const printStart = pauseNextPrint(device);
    const [id] = await services.documents.generateDocuments(buildDocumentRequest());
    const resumePrint = await printStart;

    await services.documents.cancelDocument(id);
    resumePrint();
    // This document prints after the cancelled one has ended.
    await generateDocuments(services, { types: ['location'] });

    expect(services.stores.documents.getState()).toMatchObject([{ type: 'location' }]);
    expect([...device.documentFiles.contents.keys()]).toEqual([
      expect.stringContaining('location'),
    ]);
  });

  it('returns a retried document to its earlier failure', async () => {
    const { services, fakes } = await startTestServices({ behaviors: { tiles: 'timeout' } });
    const [id] = await generateDocuments(services);
    fakes.behaviors = {};

    await Promise.all([
      services.documents.retryDocument(id),
      services.documents.cancelDocument(id),
    ]);
    await waitForDocuments(services.documents);

    expect(listDocumentStates(services)).toMatchObject([{ failure: { kind: 'timeout' } }]);
  });
});

describe('a missing file', () => {
  async function startWithMissingFile() {
    const { services, device } = await startTestServices();
    await generateDocuments(services);
    device.documentFiles.contents.clear();
    return { services, device, record: services.stores.documents.getState()[0] };
  }

  it('is reported on opening', async () => {
    const { services, record } = await startWithMissingFile();

    await expect(services.documents.getDocumentUri(record)).rejects.toThrow(MissingFileError);
    expect(listDocumentStates(services)).toMatchObject([{ failure: { kind: 'missingFile' } }]);
  });

  it('is reported at the next start', async () => {
    const { device } = await startWithMissingFile();

    const { services } = await startTestServices({ device });

    expect(listDocumentStates(services)).toMatchObject([{ failure: { kind: 'missingFile' } }]);
  });

  it('can be regenerated', async () => {
    const { device, record } = await startWithMissingFile();
    const { services } = await startTestServices({ device });

    await retryDocument(services, record.id);

    expect(listDocumentStates(services)).toEqual([READY]);
    expect(device.documentFiles.contents.size).toBe(1);
  });
});
