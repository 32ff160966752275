import { z } from 'zod';
import {
  MissingFileError,
  PrintError,
  SOURCE_ERROR_KINDS,
  SOURCE_IDS,
  SourceError,
  StorageError,
  StoreLimitError,
} from './errors';

/** The cause of a failed operation, in a form that can be stored and translated. */
export const failureSchema = z.union([
  z.object({ kind: z.enum(SOURCE_ERROR_KINDS), source: z.enum(SOURCE_IDS) }),
  z.object({
    kind: z.enum(['storage', 'storeLimit', 'missingFile', 'print', 'interrupted', 'unexpected']),
  }),
]);
export type Failure = z.infer<typeof failureSchema>;

export function toFailure(error: unknown): Failure {
  if (error instanceof SourceError) return { kind: error.kind, source: error.source };
  if (error instanceof StorageError) return { kind: 'storage' };
  if (error instanceof StoreLimitError) return { kind: 'storeLimit' };
  if (error instanceof MissingFileError) return { kind: 'missingFile' };
  if (error instanceof PrintError) return { kind: 'print' };
  return { kind: 'unexpected' };
}
