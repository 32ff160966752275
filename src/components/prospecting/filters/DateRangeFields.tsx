import { useState, type ReactNode } from 'react';
import {
  RELATIVE_PERIODS,
  resolveDateRange,
  type DateBounds,
} from '../../../domain/prospecting/dateRange';
import { useLocalization } from '../../../hooks/useLocalization';
import { Chip, ChipRow } from '../../ui/Chip';
import { FieldError } from '../../ui/FieldError';
import { DateField } from './DateField';
import type { FieldProps } from './fieldProps';

const DATE_BOUNDS = ['startDate', 'endDate'] as const;

export function DateRangeFields({ draft: { dateRange }, errors, onChange }: FieldProps): ReactNode {
  const { t } = useLocalization();
  const [openBound, setOpenBound] = useState<keyof DateBounds | null>(null);
  return (
    <>
      <ChipRow>
        <Chip
          label={t('prospecting.filters.any')}
          isSelected={!dateRange}
          onPress={() => onChange({ dateRange: undefined })}
        />
        {RELATIVE_PERIODS.map((period) => (
          <Chip
            key={period}
            label={t(`prospecting.filters.periods.${period}`)}
            isSelected={dateRange?.kind === 'relative' && dateRange.period === period}
            onPress={() => onChange({ dateRange: { kind: 'relative', period } })}
          />
        ))}
        <Chip
          label={t('prospecting.filters.customPeriod')}
          isSelected={dateRange?.kind === 'absolute'}
          onPress={() =>
            onChange({ dateRange: { kind: 'absolute', ...resolveDateRange(dateRange) } })
          }
        />
      </ChipRow>
      {dateRange?.kind === 'absolute' &&
        DATE_BOUNDS.map((bound) => (
          <DateField
            key={bound}
            label={t(`prospecting.filters.dateBounds.${bound}`)}
            clearLabel={t(`prospecting.filters.clearDateBounds.${bound}`)}
            value={dateRange[bound]}
            isInvalid={errors.dateRange !== undefined}
            isOpen={openBound === bound}
            onOpenChange={(isOpen) => setOpenBound(isOpen ? bound : null)}
            onChange={(date) => onChange({ dateRange: { ...dateRange, [bound]: date } })}
          />
        ))}
      {errors.dateRange && (
        <FieldError message={t(`prospecting.filters.errors.${errors.dateRange}`)} />
      )}
    </>
  );
}
