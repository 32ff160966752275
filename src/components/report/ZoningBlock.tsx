import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Parcel } from '../../domain/parcel';
import type { ParcelZoning } from '../../domain/parcelZoning';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { getParcelZoningQuery } from '../../services/reports/urbanPlanQueries';
import { spacing } from '../../theme';
import { QueryBlock } from '../common/QueryBlock';
import { DividedList } from '../ui/DividedList';
import { Notice } from '../ui/Notice';
import { ZoneShareRow } from './ZoneShareRow';

function ZoningDetails({ zoning }: { zoning: ParcelZoning }): ReactNode {
  const { t, formatPercent } = useLocalization();
  const { status } = zoning;
  const isZoned = 'shares' in zoning;
  return (
    <View style={styles.details}>
      {isZoned && (
        <DividedList>
          {zoning.shares.map((zoneShare) => (
            <ZoneShareRow
              key={`${zoneShare.zone.planId}:${zoneShare.zone.code}`}
              zoneShare={zoneShare}
            />
          ))}
        </DividedList>
      )}
      {isZoned && zoning.unzonedShare > 0 && (
        <Notice message={t('urbanPlan.unzoned', { share: formatPercent(zoning.unzonedShare) })} />
      )}
      {status !== 'localPlan' && (
        <Notice title={t(`urbanPlan.${status}.title`)} message={t(`urbanPlan.${status}.message`)} />
      )}
    </View>
  );
}

type Props = { parcel: Parcel };

export function ZoningBlock({ parcel }: Props): ReactNode {
  const query = useQuery(getParcelZoningQuery(useServices(), parcel));
  return <QueryBlock query={query}>{(zoning) => <ZoningDetails zoning={zoning} />}</QueryBlock>;
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm },
});
