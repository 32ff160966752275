import { z } from 'zod';

export const exportRecordSchema = z.object({ id: z.string(), createdAt: z.iso.datetime() });
export type ExportRecord = z.infer<typeof exportRecordSchema>;
