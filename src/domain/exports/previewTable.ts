/**
 * The file that the in-app preview shows and that "Run again" takes row ids from. It is a released
 * format (docs/exports.md): JSON Lines, so that it can be written and read in time slices.
 */
import { z } from 'zod';
import { mapInTimeSlices } from '../scheduling';

const FORMAT_VERSION = 1;

const columnSchema = z.object({
  title: z.string(),
  isNumeric: z.boolean(),
  /** The character count of the longest text under the title. */
  maxTextLength: z.int().min(0),
});
export type PreviewColumn = z.infer<typeof columnSchema>;

const headerSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  rowCount: z.int(),
  columns: z.array(columnSchema),
});

const rowSchema = z.object({ id: z.string(), isNew: z.boolean(), texts: z.array(z.string()) });
export type PreviewRow = z.infer<typeof rowSchema>;

export type PreviewTable = { columns: PreviewColumn[]; rows: PreviewRow[] };

export async function encodePreviewTable(
  { columns, rows }: PreviewTable,
  signal?: AbortSignal,
): Promise<string> {
  const header = headerSchema.parse({ version: FORMAT_VERSION, rowCount: rows.length, columns });
  const lines = await mapInTimeSlices(
    rows,
    ({ id, isNew, texts }) => JSON.stringify({ id, isNew, texts }),
    signal,
  );
  return `${JSON.stringify(header)}\n${lines.join('\n')}\n`;
}

/** Returns null when `text` is malformed, truncated or of an unknown version. */
export async function decodePreviewTable(text: string): Promise<PreviewTable | null> {
  const [headerLine = '', ...lines] = text.trimEnd().split('\n');
  try {
    const { columns, rowCount } = headerSchema.parse(JSON.parse(headerLine));
    const rows = await mapInTimeSlices(lines, (line) => rowSchema.parse(JSON.parse(line)));
    return rows.length === rowCount ? { columns, rows } : null;
  } catch {
    return null;
  }
}
