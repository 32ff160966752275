import { z } from 'zod';
import { boundsSchema, latLonSchema } from './geo';
import { isInseeCode } from './inseeCode';

/** A commune, or an arrondissement of Paris, Lyon or Marseille. */
export const municipalitySchema = z.object({
  inseeCode: z.string().refine(isInseeCode),
  name: z.string(),
  postcodes: z.array(z.string()),
  center: latLonSchema.nullable(),
  bounds: boundsSchema.nullable(),
});
export type Municipality = z.infer<typeof municipalitySchema>;
