import type { ReactNode } from 'react';

export function ExportPreviewScreen(): ReactNode {
  return null;
}
