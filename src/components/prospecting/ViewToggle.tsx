import type { ReactNode } from 'react';
import { useLocalization } from '../../hooks/useLocalization';
import { SegmentedControl } from '../ui/SegmentedControl';

type Props = { view: 'list' | 'map'; onToggle: () => void };

export function ViewToggle({ view, onToggle }: Props): ReactNode {
  const { t } = useLocalization();
  return (
    <SegmentedControl
      showsIconsOnly
      segments={[
        { value: 'list', label: t('prospecting.views.list'), icon: 'list' },
        { value: 'map', label: t('prospecting.views.map'), icon: 'map-outline' },
      ]}
      value={view}
      onChange={(nextView) => {
        if (nextView !== view) onToggle();
      }}
    />
  );
}
