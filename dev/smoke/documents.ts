import { parseArgs } from 'node:util';
import {
  DOCUMENT_TYPES,
  SELECTABLE_SCALES,
  type ScaleChoice,
} from '../../src/domain/documentRecord';
import { formatParcelId, parseParcelReference } from '../../src/domain/parcelReference';
import { fetchParcel } from '../../src/services/documents/loadCurrentDocument';
import { runWithLiveServices } from './liveServices';
import { waitForDocuments } from './waitForDocuments';

export const DOCUMENTS_USAGE = 'documents --parcel ID --output-directory DIR [--scale 1000]';

type Options = { parcelId: string; outputDirectory: string; scale: ScaleChoice };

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
  return { parcelId: formatParcelId(reference), outputDirectory, scale };
}

/** Writes one PDF per document type. When some fail, writes the others and then rejects. */
export async function runDocumentsCommand(args: string[]): Promise<void> {
  const { parcelId, outputDirectory, scale } = parseOptions(args);
  await runWithLiveServices(async ({ services, copyFile }) => {
    const { documents, stores } = services;
    const parcel = await fetchParcel(services, parcelId);
    if (!parcel) throw new Error(`Parcel ${parcelId} was not found in the cadastre`);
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
