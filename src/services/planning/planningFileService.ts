import type { ServiceContext } from '../serviceContext';

export type PlanningFileService = {
  /** Cleans up after a launch that ended in the middle of an operation. */
  recoverInterruptedWork(): Promise<void>;
};

export function createPlanningFileService(_context: ServiceContext): PlanningFileService {
  return { recoverInterruptedWork: () => Promise.resolve() };
}
