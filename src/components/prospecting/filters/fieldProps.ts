import type { EnergyClassCounts } from '../../../domain/diagnostic';
import type { DraftErrors, FilterDraft } from '../../../domain/prospecting/filterDraft';

/** The props that the filter sheet passes to each of its sections. */
export type FieldProps = {
  draft: FilterDraft;
  errors: DraftErrors;
  /** Null while unknown. */
  classCounts: EnergyClassCounts | null;
  onChange: (changes: Partial<FilterDraft>) => void;
};
