import { z } from 'zod';

export const prospectingCriteriaSchema = z.object({
  dataset: z.enum(['parcels', 'diagnostics', 'permits']),
});
export type ProspectingCriteria = z.infer<typeof prospectingCriteriaSchema>;

export const DEFAULT_PROSPECTING_CRITERIA: ProspectingCriteria = { dataset: 'parcels' };
