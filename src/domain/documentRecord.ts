import { z } from 'zod';

export const documentRecordSchema = z.object({ id: z.string(), createdAt: z.iso.datetime() });
export type DocumentRecord = z.infer<typeof documentRecordSchema>;
