import type { ReactNode } from 'react';
import { selectHazards, type RiskSummary } from '../../domain/risk';
import { joinDetails } from '../../domain/text';
import { useLocalization } from '../../hooks/useLocalization';
import { describeHazard } from '../../i18n/describeHazard';
import { AppText } from '../ui/AppText';
import { DividedList } from '../ui/DividedList';
import { Section } from '../ui/Section';
import { HazardRow } from './HazardRow';

/** A group with `hasRows` renders one row per hazard; the others list only the names. */
const GROUPS = [
  { status: 'concerned', hasRows: true },
  { status: 'notEstablished', hasRows: true },
  { status: 'notConcerned', hasRows: false },
  { status: 'notListed', hasRows: false },
] as const;

type Props = { summary: RiskSummary };

export function HazardList({ summary }: Props): ReactNode {
  const localization = useLocalization();
  return GROUPS.map(({ status, hasRows }) => {
    const hazards = selectHazards(summary, status);
    if (hazards.length === 0) return null;
    return (
      <Section key={status} title={localization.t(`risks.groups.${status}`)}>
        {hasRows ? (
          <DividedList>
            {hazards.map((hazard) => (
              <HazardRow key={hazard.providerLabel} hazard={hazard} />
            ))}
          </DividedList>
        ) : (
          <AppText variant="secondary" color="textSecondary">
            {joinDetails(hazards.map((hazard) => describeHazard(hazard, localization)))}
          </AppText>
        )}
      </Section>
    );
  });
}
