import { parseArgs } from 'node:util';
import {
  DOCUMENT_TYPES,
  SELECTABLE_SCALES,
  type ScaleChoice,
} from '../../src/domain/documentRecord';
import type { Parcel } from '../../src/domain/parcel';
import {
  formatParcelId,
  parseParcelReference,
  type ParcelReference,
} from '../../src/domain/parcelReference';
import type { Services } from '../../src/services/createServices';
import { getParcelsByNumberQuery } from '../../src/services/parcels/parcelQueries';
import { runWithLiveServices } from './liveServices';
import { waitForDocuments } from './waitForDocuments';

export const DOCUMENTS_USAGE = 'documents --parcel ID --output-directory DIR [--scale 1000]';

type Options = { reference: ParcelReference; outputDirectory: string; scale: ScaleChoice };

function parseOptions(args: string[]): Options {
  const { values } = parseArgs({
    args,
    options: {
      parcel: { type: 'string', default: '' },
      'output-directory': { type: 'string' },
      scale: { type: 'string', default: 'auto' },
    },
  });
  const reference = parseParcelReference(values.parcel);
  if (!reference) {
    throw new Error(`--parcel must be an id such as 102200000D1913, received "${values.parcel}"`);
  }
  const outputDirectory = values['output-directory'];
  if (!outputDirectory) throw new Error('--output-directory is required');
  const scales: ScaleChoice[] = ['auto', ...SELECTABLE_SCALES];
  const scale = scales.find((candidate) => String(candidate) === values.scale);
  if (!scale) {
    throw new Error(`--scale must be one of ${scales.join(', ')}, received "${values.scale}"`);
  }
  return { reference, outputDirectory, scale };
}

async function fetchParcel(services: Services, reference: ParcelReference): Promise<Parcel> {
  const parcelId = formatParcelId(reference);
  const query = getParcelsByNumberQuery(services, reference);
  const parcel = (await services.queryClient.fetchQuery(query)).find(({ id }) => id === parcelId);
  if (!parcel) throw new Error(`Parcel ${parcelId} was not found in the cadastre`);
  return parcel;
}

/** Writes one PDF per document type. When some fail, writes the others and then rejects. */
export async function runDocumentsCommand(args: string[]): Promise<void> {
  const { reference, outputDirectory, scale } = parseOptions(args);
  await runWithLiveServices(async ({ services, copyFile }) => {
    const { documents, stores } = services;
    const parcel = await fetchParcel(services, reference);
    await documents.generateDocuments({ parcel, types: DOCUMENT_TYPES, scale, shapeIds: [] });
    await waitForDocuments(documents);

    const failureMessages: string[] = [];
    for (const { type, filePath, failure } of stores.documents.getState()) {
      if (filePath) await copyFile(filePath, outputDirectory);
      else failureMessages.push(`Document "${type}" failed: ${JSON.stringify(failure)}`);
    }
    if (failureMessages.length > 0) throw new Error(failureMessages.join('\n'));
  });
}
