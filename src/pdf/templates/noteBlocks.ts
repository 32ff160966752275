import type { Tone } from '../../theme/printColors';
import type { Block } from '../blocks/block';

/** Returns one note with a line per text, or no block when there is no text. */
export function buildNotes(texts: (string | false | null)[], tone?: Tone): Block[] {
  const text = texts.filter(Boolean).join('\n');
  return text ? [{ kind: 'note', text, tone }] : [];
}
