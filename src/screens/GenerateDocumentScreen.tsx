import type { ReactNode } from 'react';

export function GenerateDocumentScreen(): ReactNode {
  return null;
}
