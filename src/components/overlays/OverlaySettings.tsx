import type { ReactNode } from 'react';

export function OverlaySettings(): ReactNode {
  return null;
}
