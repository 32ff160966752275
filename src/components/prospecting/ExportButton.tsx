import type { ReactNode } from 'react';
import type { ProspectingRow } from '../../domain/prospecting/rows';
import { useLocalization } from '../../hooks/useLocalization';
import { useMatchingRows } from '../../hooks/useMatchingRows';
import { Button } from '../ui/Button';

type Props = { allRows: ProspectingRow[]; onPress: () => void };

export function ExportButton({ allRows, onPress }: Props): ReactNode {
  const { t } = useLocalization();
  const { rows } = useMatchingRows(allRows);
  return (
    <Button
      icon="download-outline"
      label={t('prospecting.export', { count: rows.length })}
      disabled={rows.length === 0}
      onPress={onPress}
    />
  );
}
