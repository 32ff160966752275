import type { Exposure, Hazard } from '../domain/risk';
import type { Localization } from './localization';

export function describeHazard({ type, providerLabel }: Hazard, { t }: Localization): string {
  return type ? t(`risks.hazards.${type}`) : providerLabel;
}

/** Returns a text such as "Not established" or "Concerned (moderate)". */
export function describeExposure(exposure: Exposure, { t }: Localization): string {
  const status = t(`risks.statuses.${exposure.status}`);
  if (exposure.status !== 'concerned' || exposure.level === null) return status;
  return `${status} (${t(`risks.levels.${exposure.level}`).toLowerCase()})`;
}
