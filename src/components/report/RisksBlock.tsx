import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { Parcel } from '../../domain/parcel';
import { isForOtherMunicipality, type RiskSummary } from '../../domain/risk';
import { useLocalization } from '../../hooks/useLocalization';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useServices } from '../../hooks/useServices';
import { getRiskSummaryQuery } from '../../services/reports/riskQueries';
import { QueryBlock } from '../common/QueryBlock';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { SkeletonRow } from '../ui/Skeleton';
import { HazardList } from './HazardList';

type Props = { parcel: Parcel };

function RiskDetails({ parcel, summary }: Props & { summary: RiskSummary }): ReactNode {
  const { t } = useLocalization();
  const openUrl = useOpenUrl();
  const { address, url } = summary;
  return (
    <>
      {isForOtherMunicipality(summary, parcel.inseeCode) && (
        <Notice tone="warning" message={t('risks.otherMunicipality')} />
      )}
      <HazardList summary={summary} />
      <AppText variant="secondary" color="textMuted">
        {address !== null && `${t('risks.reportAddress', { address })} `}
        {t('risks.disclaimer')}
      </AppText>
      {url !== null && (
        <Button
          variant="secondary"
          icon="open-outline"
          label={t('risks.openReport')}
          onPress={() => openUrl(url)}
        />
      )}
    </>
  );
}

export function RisksBlock({ parcel }: Props): ReactNode {
  const { t } = useLocalization();
  const query = useQuery(getRiskSummaryQuery(useServices(), parcel));
  return (
    <QueryBlock query={query}>
      {(summary) => {
        if (summary.status === 'verified') {
          return <RiskDetails parcel={parcel} summary={summary.value} />;
        }
        if (query.isFetching) return <SkeletonRow isFlush />;
        return (
          <Notice
            tone="warning"
            title={t('common.notVerified')}
            message={t('risks.noReport')}
            action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
          />
        );
      }}
    </QueryBlock>
  );
}
