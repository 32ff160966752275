import type { ServiceContext } from '../serviceContext';

export type ProspectingService = object;

export function createProspectingService(_context: ServiceContext): ProspectingService {
  return {};
}
