import { z } from 'zod';
import { failureSchema } from './failure';
import { BASE_MAPS } from './mapLayers';

/** In the order of the picker. */
export const DOCUMENT_TYPES = [
  'cadastralPlan',
  'location',
  'urbanPlan',
  'risk',
  'landValue',
  'matrix',
] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

/** The denominators that the user can choose for the cadastral plan. */
export const SELECTABLE_SCALES = [200, 500, 1000, 2000, 5000];

const scaleChoiceSchema = z.union([z.literal('auto'), z.int().positive()]);
export type ScaleChoice = z.infer<typeof scaleChoiceSchema>;

/** A parcel disappears from the cadastre when it is divided or merged. */
const documentFailureSchema = z.union([
  failureSchema,
  z.object({ kind: z.literal('parcelNotFound') }),
]);
export type DocumentFailure = z.infer<typeof documentFailureSchema>;

export const documentRecordSchema = z.object({
  id: z.string(),
  type: z.enum(DOCUMENT_TYPES),
  parcelId: z.string(),
  /** Such as `AB 123`. */
  parcelLabel: z.string(),
  municipality: z.string(),
  baseMap: z.enum(BASE_MAPS),
  scale: scaleChoiceSchema,
  shapeIds: z.array(z.string()),
  status: z.enum(['pending', 'generating', 'ready', 'failed']),
  /** Relative to the document directory. Null until a file has been written. */
  filePath: z.string().nullable(),
  failure: documentFailureSchema.nullable(),
  createdAt: z.iso.datetime(),
});
export type DocumentRecord = z.infer<typeof documentRecordSchema>;

export const DOCUMENT_STEPS = ['loading', 'layout', 'printing', 'saving'] as const;
export type DocumentStep = (typeof DOCUMENT_STEPS)[number];

export type DocumentState =
  | { status: 'running'; step: DocumentStep }
  | { status: 'ready' }
  | { status: 'failed'; failure: DocumentFailure };

/**
 * What this launch knows beyond the records, by document id: the step of a running generation, a
 * missing file, or a failure that a full disk may have kept out of its record.
 */
export type LiveDocumentStates = Record<string, DocumentState | undefined>;

export function getDocumentState(
  record: DocumentRecord,
  liveStates: LiveDocumentStates,
): DocumentState {
  const liveState = liveStates[record.id];
  if (liveState) return liveState;
  if (record.status === 'ready') return { status: 'ready' };
  return { status: 'failed', failure: record.failure ?? { kind: 'interrupted' } };
}

/** Returns the first running state, or else the first failed one, or else `ready`. */
export function summarizeDocumentStates(states: DocumentState[]): DocumentState {
  const runningState = states.find(({ status }) => status === 'running');
  const failedState = states.find(({ status }) => status === 'failed');
  return runningState ?? failedState ?? { status: 'ready' };
}
