import type { ReactNode } from 'react';

export function SavedExportsScreen(): ReactNode {
  return null;
}
