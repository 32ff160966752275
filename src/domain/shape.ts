import { z } from 'zod';
import { latLonSchema } from './geo';

export const MAX_LEGEND_LENGTH = 40;

export const SHAPE_KINDS = ['polygon', 'line'] as const;
export type ShapeKind = (typeof SHAPE_KINDS)[number];

export const SHAPE_COLORS = ['blue', 'red', 'orange', 'green', 'purple', 'pink'] as const;
export type ShapeColor = (typeof SHAPE_COLORS)[number];

export const MIN_POINT_COUNT: Record<ShapeKind, number> = { polygon: 3, line: 2 };

export const shapeSchema = z
  .object({
    id: z.string(),
    kind: z.enum(SHAPE_KINDS),
    /** A polygon does not repeat its first point. */
    points: z.array(latLonSchema),
    legend: z.string().nullable(),
    color: z.enum(SHAPE_COLORS),
    includeInDocs: z.boolean(),
    visible: z.boolean(),
    /** The area of a polygon in m², or the length of a line in metres. */
    valueSI: z.number(),
    createdAt: z.iso.datetime(),
  })
  .refine((shape) => shape.points.length >= MIN_POINT_COUNT[shape.kind]);
export type Shape = z.infer<typeof shapeSchema>;

export function isShapePrintable(shape: Shape): boolean {
  return shape.visible && shape.includeInDocs;
}
