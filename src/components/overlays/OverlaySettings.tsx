import type { ReactNode } from 'react';
import { OVERLAYS } from '../../domain/mapLayers';
import { useLocalization } from '../../hooks/useLocalization';
import { DividedList } from '../ui/DividedList';
import { Section } from '../ui/Section';
import { OverlayRow } from './OverlayRow';

export function OverlaySettings(): ReactNode {
  const { t } = useLocalization();
  return (
    <Section title={t('overlays.title')}>
      <DividedList>
        {OVERLAYS.map((overlay) => (
          <OverlayRow key={overlay} overlay={overlay} />
        ))}
      </DividedList>
    </Section>
  );
}
