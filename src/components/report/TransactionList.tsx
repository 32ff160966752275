import { useState, type ReactNode } from 'react';
import type { ParcelTransactions } from '../../domain/transaction';
import { useLocalization } from '../../hooks/useLocalization';
import { DividedList } from '../ui/DividedList';
import { Notice } from '../ui/Notice';
import { TextButton } from '../ui/TextButton';
import { TransactionListRow } from './TransactionListRow';

const COLLAPSED_ROW_COUNT = 3;
/** The sheet does not virtualize its rows, and a large residence has hundreds of sales. */
const PAGE_SIZE = 30;

type Props = { history: ParcelTransactions };

export function TransactionList({ history }: Props): ReactNode {
  const { t } = useLocalization();
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  if (history.status === 'notCovered') {
    return <Notice title={t('common.notCovered')} message={t('transactions.notCovered')} />;
  }

  const { transactions, skippedCount } = history;
  const nextPageSize = Math.min(PAGE_SIZE, transactions.length - rowCount);
  return (
    <>
      {transactions.length === 0 && skippedCount === 0 && (
        <Notice message={t('transactions.none')} />
      )}
      <DividedList>
        {transactions.slice(0, rowCount).map((transaction) => (
          <TransactionListRow key={transaction.id} transaction={transaction} />
        ))}
      </DividedList>
      {nextPageSize > 0 && (
        <TextButton
          label={t('transactions.showMore', { count: nextPageSize })}
          onPress={() => setRowCount(rowCount + nextPageSize)}
        />
      )}
      {rowCount > COLLAPSED_ROW_COUNT && (
        <TextButton
          label={t('transactions.showFewer')}
          onPress={() => setRowCount(COLLAPSED_ROW_COUNT)}
        />
      )}
      {skippedCount > 0 && (
        <Notice tone="warning" message={t('transactions.skipped', { count: skippedCount })} />
      )}
    </>
  );
}
