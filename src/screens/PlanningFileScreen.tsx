import type { ReactNode } from 'react';

export function PlanningFileScreen(): ReactNode {
  return null;
}
