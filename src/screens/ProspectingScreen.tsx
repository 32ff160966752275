import type { ReactNode } from 'react';

export function ProspectingScreen(): ReactNode {
  return null;
}
