import type { CsvFormat } from '../csv';
import type { ProspectingQuery } from '../prospecting/query';
import type { ProspectingResult, ReadyResult, SearchStep } from '../prospecting/result';
import type { ProspectingRow } from '../prospecting/rows';
import type { ExportRecord } from './exportRecord';

/** A list as the user sees it. */
export type ExportedList = {
  query: ProspectingQuery;
  /** Already sorted, and filtered by `searchText`. */
  rows: ProspectingRow[];
  searchText: string;
  /** The ISO timestamp of the search result. */
  retrievedAt: string;
};

export type ExportRequest = ExportedList & {
  format: CsvFormat;
  includesPdf: boolean;
  /** Rows whose id is not in `rowIds` are marked as new. */
  previousExport?: { createdAt: string; rowIds: Set<string> };
};

export type ExportStep = 'rows' | 'layout' | 'printing' | 'saving';

/** `ratio` covers the whole operation, from 0 to 1. */
export type ExportProgress = { ratio: number } & (
  { phase: 'search'; step: SearchStep } | { phase: 'export'; step: ExportStep }
);

export type ExportOptions = {
  signal?: AbortSignal;
  onProgress?: (progress: ExportProgress) => void;
};

/** The outcomes of a repeated query that leave nothing to export. */
export type UnsavedOutcome = { status: 'empty' } | Exclude<ProspectingResult, ReadyResult>;

export type ExportOutcome = { status: 'saved'; record: ExportRecord } | UnsavedOutcome;
