import type { Tone } from '../../theme/printColors';
import type { Block } from '../blocks/block';

/** Stands for a value that the source does not give. */
export const MISSING_VALUE = '—';

/** Returns one note with a line per text, or no block when there is no text. */
export function buildNotes(texts: (string | false | null)[], tone?: Tone): Block[] {
  const text = texts.filter(Boolean).join('\n');
  return text ? [{ kind: 'note', text, tone }] : [];
}
