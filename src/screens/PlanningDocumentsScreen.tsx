import type { ReactNode } from 'react';

export function PlanningDocumentsScreen(): ReactNode {
  return null;
}
