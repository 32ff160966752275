import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { toFailure } from '../../domain/failure';
import { useLocalization } from '../../hooks/useLocalization';
import { SkeletonRow } from '../ui/Skeleton';
import { FailureNotice } from './FailureNotice';

type Props<Data> = {
  query: UseQueryResult<Data>;
  /** Shown while loading. The default is one flush row. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders the data of `query`, its error with a Retry button, or `skeleton`. */
export function QueryBlock<Data>({
  query,
  skeleton = <SkeletonRow isFlush />,
  children: renderData,
}: Props<Data>): ReactNode {
  const { t } = useLocalization();
  if (query.data !== undefined) return renderData(query.data);
  if (query.isError) {
    return <FailureNotice failure={toFailure(query.error)} onRetry={() => void query.refetch()} />;
  }
  return (
    <View accessible aria-busy aria-label={t('common.loading')}>
      {skeleton}
    </View>
  );
}
