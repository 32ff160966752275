import { parseArgs } from 'node:util';
import { z } from 'zod';
import { DEFAULT_CSV_FORMAT } from '../../src/domain/csv';
import { isInseeCode } from '../../src/domain/inseeCode';
import type { Municipality } from '../../src/domain/municipality';
import { LimitExceededError } from '../../src/domain/prospecting/limits';
import type { ProspectingFilters } from '../../src/domain/prospecting/filters';
import {
  DATASETS,
  LIST_SETTINGS_SCHEMAS,
  prospectingQuerySchema,
  SORTS,
  type Dataset,
} from '../../src/domain/prospecting/query';
import { sortRows } from '../../src/domain/prospecting/rowList';
import type { Services } from '../../src/services/createServices';
import { runProspectingQuery } from '../../src/services/prospecting/runProspectingQuery';
import { runWithLiveServices } from './liveServices';

export const EXPORT_USAGE = `export --dataset ${DATASETS.join('|')} --municipality INSEE_CODE --output-directory DIR [--filters JSON] [--pdf]`;

type Options = {
  dataset: Dataset;
  inseeCode: string;
  filters: ProspectingFilters;
  outputDirectory: string;
  includesPdf: boolean;
};

function parseFilters(dataset: Dataset, json: string): ProspectingFilters {
  const schema = LIST_SETTINGS_SCHEMAS[dataset].shape.filters;
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    const keys = Object.keys(schema.shape).join(', ');
    throw new Error(`--filters must be a JSON object with keys among ${keys}, received ${json}`, {
      cause: error instanceof z.ZodError ? z.prettifyError(error) : error,
    });
  }
}

function parseOptions(args: string[]): Options {
  const { values } = parseArgs({
    args,
    options: {
      dataset: { type: 'string', default: '' },
      municipality: { type: 'string', default: '' },
      filters: { type: 'string', default: '{}' },
      'output-directory': { type: 'string' },
      pdf: { type: 'boolean', default: false },
    },
  });
  const dataset = DATASETS.find((candidate) => candidate === values.dataset);
  if (!dataset) {
    throw new Error(
      `--dataset must be one of ${DATASETS.join(', ')}, received "${values.dataset}"`,
    );
  }
  const inseeCode = values.municipality.trim().toUpperCase();
  if (!isInseeCode(inseeCode)) {
    throw new Error(
      `--municipality must be an INSEE code such as 31555, received "${values.municipality}"`,
    );
  }
  const outputDirectory = values['output-directory'];
  if (!outputDirectory) throw new Error('--output-directory is required');
  const filters = parseFilters(dataset, values.filters);
  return { dataset, inseeCode, filters, outputDirectory, includesPdf: values.pdf };
}

async function fetchMunicipality({ sources }: Services, inseeCode: string): Promise<Municipality> {
  const matches = await sources.municipalities.searchMunicipalities(inseeCode);
  const municipality = matches.find((match) => match.inseeCode === inseeCode);
  if (!municipality) throw new Error(`No municipality has the INSEE code ${inseeCode}`);
  return municipality;
}

/** Writes the default CSV of a municipality. An empty result gives a file with only its header. */
export async function runExportCommand(args: string[]): Promise<void> {
  const { dataset, inseeCode, filters, outputDirectory, includesPdf } = parseOptions(args);
  await runWithLiveServices(async ({ services, copyFile }) => {
    const query = prospectingQuerySchema.parse({
      dataset,
      extent: { kind: 'municipality', municipality: await fetchMunicipality(services, inseeCode) },
      filters,
      sort: SORTS[dataset][0],
    });
    const result = await runProspectingQuery(services, query);
    if (result.status === 'overLimit') {
      throw new Error('The result is over the limit: narrow --filters', {
        cause: new LimitExceededError(result.limit, result.matchCount),
      });
    }
    if (result.status !== 'ready') {
      throw new Error(`The query was refused: ${JSON.stringify(result)}`);
    }

    const { filePath, pdfFilePath, rowCount } = await services.exports.createExport({
      query,
      rows: sortRows(result.rows, query.sort),
      searchText: '',
      retrievedAt: result.retrievedAt,
      format: DEFAULT_CSV_FORMAT,
      includesPdf,
    });
    await copyFile(filePath, outputDirectory);
    if (pdfFilePath) await copyFile(pdfFilePath, outputDirectory);
    console.log(`${rowCount} rows; omitted records: ${JSON.stringify(result.omittedCounts)}`);
  });
}
