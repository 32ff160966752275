import type { Language } from '../settings';
import { UNITS } from '../units';
import { findReversedRanges, normalizeFilters, type ProspectingFilters } from './filters';
import { parseNumberInput, type UnitFactors } from './numberInput';

export type NumberField = 'minAreaM2' | 'maxAreaM2' | 'maxBuiltPercent' | 'minDwellingCount';

/** The filters while they are edited: each number is the text of its field. */
export type FilterDraft = Omit<ProspectingFilters, NumberField | 'maxBuiltRatio'> &
  Record<NumberField, string>;

type DraftError =
  'notANumber' | 'ambiguous' | 'notAPercentage' | 'notAnInteger' | 'reversedArea' | 'reversedDates';
export type DraftErrors = Partial<Record<NumberField | 'dateRange', DraftError>>;

/** `filters` is null when `errors` is not empty. */
type ParsedDraft = { filters: ProspectingFilters | null; errors: DraftErrors };

const AREA_FACTORS: UnitFactors = new Map([
  ['m²', 1],
  ['m2', 1],
  ['a', UNITS.a.siValue],
  ['ha', UNITS.ha.siValue],
]);
const PERCENT_FACTORS: UnitFactors = new Map([['%', 1]]);

/** With three decimals, the text of a value would be read back as ambiguous. */
function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

export function createFilterDraft(filters: ProspectingFilters, language: Language): FilterDraft {
  const { minAreaM2, maxAreaM2, maxBuiltRatio, minDwellingCount, ...choices } = filters;

  function formatField(value: number | undefined): string {
    if (value === undefined) return '';
    return String(roundToHundredths(value)).replace('.', language === 'fr' ? ',' : '.');
  }

  return {
    ...choices,
    minAreaM2: formatField(minAreaM2),
    maxAreaM2: formatField(maxAreaM2),
    maxBuiltPercent: formatField(maxBuiltRatio && maxBuiltRatio * 100),
    minDwellingCount: formatField(minDwellingCount),
  };
}

export function parseFilterDraft(draft: FilterDraft): ParsedDraft {
  const errors: DraftErrors = {};

  function parseField(field: NumberField, unitFactors?: UnitFactors): number | undefined {
    const input = parseNumberInput(draft[field], unitFactors);
    if (input.status === 'valid') return roundToHundredths(input.value);
    if (input.status !== 'empty') errors[field] = input.status;
    return undefined;
  }

  const maxBuiltPercent = parseField('maxBuiltPercent', PERCENT_FACTORS);
  const filters = normalizeFilters({
    ...draft,
    minAreaM2: parseField('minAreaM2', AREA_FACTORS),
    maxAreaM2: parseField('maxAreaM2', AREA_FACTORS),
    maxBuiltRatio: maxBuiltPercent && maxBuiltPercent / 100,
    minDwellingCount: parseField('minDwellingCount'),
  });

  const reversedRanges = findReversedRanges(filters);
  if (reversedRanges.includes('area')) errors.maxAreaM2 = 'reversedArea';
  if (reversedRanges.includes('date')) errors.dateRange = 'reversedDates';
  if ((maxBuiltPercent ?? 0) > 100) errors.maxBuiltPercent = 'notAPercentage';
  if (!Number.isSafeInteger(filters.minDwellingCount ?? 0)) {
    errors.minDwellingCount = 'notAnInteger';
  }
  return { filters: Object.keys(errors).length === 0 ? filters : null, errors };
}
