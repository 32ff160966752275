import { z } from 'zod';
import { StoreLimitError } from '../domain/errors';

/** Android writes a value above 2 MB without an error, but cannot read it again. */
const MAX_VALUE_LENGTH = 1_800_000;

/** `isIntact` is false when part of the stored value is missing from `state`. */
type DecodedState<State> = { state: State; isIntact: boolean };

type Migration = (data: unknown) => unknown;

export type StoreFormat<State> = {
  key: string;
  /** `migrations[0]` converts version 1 to version 2, and so on. */
  migrations: Migration[];
  defaultState: State;
  /** Keeps what is valid in `data`. Throws when `data` has the wrong outer type. */
  parseData(data: unknown): DecodedState<State>;
};

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown() });

function getCurrentVersion(format: StoreFormat<unknown>): number {
  return format.migrations.length + 1;
}

export function encodeState<State>(format: StoreFormat<State>, state: State): string {
  const text = JSON.stringify({ version: getCurrentVersion(format), data: state });
  if (text.length > MAX_VALUE_LENGTH) {
    throw new StoreLimitError(format.key, text.length, MAX_VALUE_LENGTH);
  }
  return text;
}

export function decodeState<State>(format: StoreFormat<State>, text: string): DecodedState<State> {
  try {
    const envelope = envelopeSchema.parse(JSON.parse(text));
    let { data } = envelope;
    for (const migrate of format.migrations.slice(envelope.version - 1)) data = migrate(data);
    const { state, isIntact } = format.parseData(data);
    return { state, isIntact: isIntact && envelope.version <= getCurrentVersion(format) };
  } catch {
    return { state: format.defaultState, isIntact: false };
  }
}

/** A list whose records are validated one by one. */
export function defineListFormat<Item>(
  key: string,
  recordSchema: z.ZodType<Item>,
  migrations: Migration[] = [],
): StoreFormat<Item[]> {
  return {
    key,
    migrations,
    defaultState: [],
    parseData(data) {
      const items = z.array(z.unknown()).parse(data);
      const records: Item[] = [];
      for (const item of items) {
        const result = recordSchema.safeParse(item);
        if (result.success) records.push(result.data);
      }
      return { state: records, isIntact: records.length === items.length };
    },
  };
}

/** An object whose fields are validated one by one. An absent or invalid field gets its default. */
export function defineObjectFormat<State extends object>(
  key: string,
  schema: z.ZodType<State>,
  defaultState: State,
  migrations: Migration[] = [],
): StoreFormat<State> {
  return {
    key,
    migrations,
    defaultState,
    parseData(data) {
      const decoded = { state: defaultState, isIntact: true };
      for (const [name, value] of Object.entries(z.record(z.string(), z.unknown()).parse(data))) {
        const result = schema.safeParse({ ...decoded.state, [name]: value });
        if (result.success) decoded.state = result.data;
        else decoded.isIntact = false;
      }
      return decoded;
    },
  };
}
