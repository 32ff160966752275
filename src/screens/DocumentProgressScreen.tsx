import type { ReactNode } from 'react';

export function DocumentProgressScreen(): ReactNode {
  return null;
}
