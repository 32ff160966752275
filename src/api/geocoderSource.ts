import { z } from 'zod';
import { ADDRESS_KINDS, type AddressSuggestion } from '../domain/address';
import type { ApiClients } from './apiClients';
import { parseRecords } from './parseReply';

export type GeocoderSource = {
  /** Returns the best matches first, and none for text that the geocoder would refuse. */
  suggestAddresses(text: string, signal?: AbortSignal): Promise<AddressSuggestion[]>;
};

const MIN_QUERY_LENGTH = 3;
const MAX_QUERY_LENGTH = 200;
const SUGGESTION_COUNT = 5;

const replySchema = z.object({ features: z.array(z.unknown()) });

const featureSchema = z.object({
  geometry: z.object({ coordinates: z.tuple([z.number(), z.number()]) }),
  properties: z.object({
    id: z.string(),
    type: z.enum(ADDRESS_KINDS),
    name: z.string(),
    city: z.string(),
    context: z.string().nullish(),
    postcode: z.string().nullish(),
  }),
});

function parseSuggestion(item: unknown): AddressSuggestion | null {
  const feature = featureSchema.safeParse(item).data;
  if (!feature) return null;
  const { id, type, name, city, context, postcode } = feature.properties;
  const [lon, lat] = feature.geometry.coordinates;
  return {
    id,
    kind: type,
    name,
    context: type === 'municipality' ? (context ?? '') : `${postcode ?? ''} ${city}`.trim(),
    point: { lat, lon },
  };
}

/** The geocoder answers 400 unless the query starts with a letter or digit and fits its limit. */
export function cleanGeocoderQuery(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .replace(/^[^0-9A-Za-zÀ-ÖØ-öø-ÿŒœ]+/, '')
    .slice(0, MAX_QUERY_LENGTH)
    .replace(/[\uD800-\uDFFF]/g, '')
    .trim();
}

export function createGeocoderSource({ http }: ApiClients): GeocoderSource {
  return {
    async suggestAddresses(text, signal) {
      const query = cleanGeocoderQuery(text);
      if (query.length < MIN_QUERY_LENGTH) return [];
      const params = {
        q: query,
        index: 'address',
        autocomplete: '1',
        limit: String(SUGGESTION_COUNT),
      };
      const { features } = await http.fetchJson(
        { source: 'geocoder', endpoint: 'geocoder', path: '/search', params, signal },
        replySchema,
      );
      const { records } = await parseRecords('geocoder', features, parseSuggestion);
      return records;
    },
  };
}
