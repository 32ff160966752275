import { z } from 'zod';
import { CSV_FORMATS } from '../csv';
import { prospectingQuerySchema } from '../prospecting/query';

/** File paths are relative to the document directory. */
export const exportRecordSchema = z.object({
  id: z.string(),
  query: prospectingQuerySchema,
  /** The text search within the results of `query`. */
  searchText: z.string(),
  format: z.enum(CSV_FORMATS),
  rowCount: z.int().min(0),
  /** Set by "Run again", when the rows of the previous export could be read. */
  comparison: z
    .object({ previousCreatedAt: z.iso.datetime(), newRowCount: z.int().min(0) })
    .nullable(),
  /** The CSV. */
  filePath: z.string(),
  /** See previewTable.ts. */
  previewFilePath: z.string(),
  pdfFilePath: z.string().nullable(),
  createdAt: z.iso.datetime(),
});
export type ExportRecord = z.infer<typeof exportRecordSchema>;

export function listExportFilePaths(record: ExportRecord): string[] {
  return [record.filePath, record.previewFilePath, record.pdfFilePath].filter(
    (path) => path !== null,
  );
}
