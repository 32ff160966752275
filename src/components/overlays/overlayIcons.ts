import type { Overlay } from '../../domain/mapLayers';
import type { ListRowProps } from '../ui/ListRow';

export const OVERLAY_ICONS: Record<Overlay, Pick<ListRowProps, 'icon' | 'iconColor'>> = {
  plu: { icon: 'business-outline', iconColor: 'zoning' },
  drone: { icon: 'airplane-outline', iconColor: 'warning' },
  rpg: { icon: 'leaf-outline', iconColor: 'success' },
};
