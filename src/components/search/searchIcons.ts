import type { SearchMode } from '../../domain/searchEntry';
import type { ListRowProps } from '../ui/ListRow';

export const SEARCH_ICONS: Record<SearchMode, Pick<ListRowProps, 'icon' | 'iconColor'>> = {
  address: { icon: 'location-outline', iconColor: 'information' },
  coords: { icon: 'compass-outline', iconColor: 'zoning' },
  reference: { icon: 'grid-outline', iconColor: 'accent' },
};
