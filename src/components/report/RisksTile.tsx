import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { Parcel } from '../../domain/parcel';
import { countConcerningHazards } from '../../domain/risk';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { getRiskSummaryQuery } from '../../services/reports/riskQueries';
import { StatTile } from '../ui/StatTile';

type Props = { parcel: Parcel; onPress: () => void };

/** The number of hazards that concern the parcel's location. */
export function RisksTile({ parcel, onPress }: Props): ReactNode {
  const { t } = useLocalization();
  const { data: summary, isPending } = useQuery(getRiskSummaryQuery(useServices(), parcel));
  const tileProps = { label: t('risks.title'), onPress };
  if (isPending) return <StatTile {...tileProps} />;
  if (summary?.status !== 'verified') {
    return <StatTile {...tileProps} caption={t('common.notVerified')} />;
  }
  const count = countConcerningHazards(summary.value);
  if (count === null) {
    return <StatTile {...tileProps} caption={t('risks.statuses.notEstablished')} />;
  }
  return (
    <StatTile {...tileProps} value={String(count)} valueColor={count > 0 ? 'warning' : 'text'} />
  );
}
