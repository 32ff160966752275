import type { ReactNode } from 'react';
import type { Hazard, HazardType, RiskLevel } from '../../domain/risk';
import { useLocalization } from '../../hooks/useLocalization';
import { describeExposure, describeHazard } from '../../i18n/describeHazard';
import type { ColorName } from '../../theme';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Tag } from '../ui/Tag';

const ICONS: Record<HazardType, IconName> = {
  flood: 'rainy-outline',
  groundwater: 'water-outline',
  coastal: 'boat-outline',
  earthquake: 'pulse-outline',
  landslide: 'trending-down-outline',
  coastalErosion: 'analytics-outline',
  clay: 'layers-outline',
  avalanche: 'snow-outline',
  wildfire: 'flame-outline',
  volcano: 'triangle-outline',
  cyclone: 'thunderstorm-outline',
  radon: 'cloud-outline',
  industrialSite: 'construct-outline',
  nuclear: 'nuclear-outline',
  pipeline: 'git-commit-outline',
  soilPollution: 'flask-outline',
  damFailure: 'water-outline',
  mining: 'hammer-outline',
};

const LEVEL_COLORS: Record<RiskLevel, ColorName> = {
  low: 'textSecondary',
  moderate: 'warning',
  high: 'error',
};

type Props = { hazard: Hazard };

export function HazardRow({ hazard }: Props): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const icon = hazard.type ? ICONS[hazard.type] : 'warning-outline';
  const title = describeHazard(hazard, localization);

  if (hazard.atAddress.status !== 'concerned') {
    const exposure = describeExposure(hazard.inMunicipality, localization).toLowerCase();
    const subtitle = t('risks.inMunicipality', { exposure });
    return <ListRow isFlush icon={icon} iconColor="textMuted" title={title} subtitle={subtitle} />;
  }
  const { level } = hazard.atAddress;
  return (
    <ListRow
      isFlush
      icon={icon}
      iconColor="warning"
      title={title}
      subtitle={t(`risks.families.${hazard.family}`)}
      trailing={level && <Tag label={t(`risks.levels.${level}`)} color={LEVEL_COLORS[level]} />}
    />
  );
}
