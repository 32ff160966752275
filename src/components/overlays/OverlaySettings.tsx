import { Fragment, type ReactNode } from 'react';
import { OVERLAYS } from '../../domain/mapLayers';
import { useLocalization } from '../../hooks/useLocalization';
import { Divider } from '../ui/Divider';
import { Section } from '../ui/Section';
import { OverlayRow } from './OverlayRow';

export function OverlaySettings(): ReactNode {
  const { t } = useLocalization();
  return (
    <Section title={t('overlays.title')}>
      {OVERLAYS.map((overlay, index) => (
        <Fragment key={overlay}>
          {index > 0 && <Divider />}
          <OverlayRow overlay={overlay} />
        </Fragment>
      ))}
    </Section>
  );
}
