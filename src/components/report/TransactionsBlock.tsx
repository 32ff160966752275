import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { Parcel } from '../../domain/parcel';
import { useServices } from '../../hooks/useServices';
import { getParcelTransactionsQuery } from '../../services/reports/transactionQueries';
import { QueryBlock } from '../common/QueryBlock';
import { TransactionList } from './TransactionList';

type Props = { parcel: Parcel };

export function TransactionsBlock({ parcel }: Props): ReactNode {
  const query = useQuery(getParcelTransactionsQuery(useServices(), parcel));
  return (
    <QueryBlock query={query}>
      {(history) => <TransactionList key={parcel.id} history={history} />}
    </QueryBlock>
  );
}
