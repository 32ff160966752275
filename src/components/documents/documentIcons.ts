import type { IconTileProps } from '../ui/IconTile';

export const DOCUMENT_ICONS = {
  cadastralPlan: { icon: 'map-outline', color: 'accent' },
  location: { icon: 'navigate-outline', color: 'information' },
  urbanPlan: { icon: 'business-outline', color: 'zoning' },
  risk: { icon: 'warning-outline', color: 'warning' },
  landValue: { icon: 'trending-up-outline', color: 'success' },
  matrix: { icon: 'reader-outline', color: 'textSecondary' },
} satisfies Record<string, IconTileProps>;
