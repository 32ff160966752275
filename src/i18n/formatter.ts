import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';
import type { Language } from '../domain/settings';
import type { Shape } from '../domain/shape';
import { UNITS, type AreaUnit, type LengthUnit } from '../domain/units';
import { formatNumber, NO_BREAK_SPACE } from './numberFormat';

const DATE_LOCALES = { fr, en: enGB };

const DATE_PATTERNS = {
  /** 08/01/2027 */
  numeric: 'dd/MM/yyyy',
  /** 8 janv. 2027 */
  medium: 'd MMM yyyy',
  /** 09:41 */
  time: 'HH:mm',
};

const MEASUREMENT_DECIMAL_COUNT = 2;
const BYTES_PER_MEGABYTE = 1_000_000;

export type FormatterOptions = { language: Language; lengthUnit: LengthUnit; areaUnit: AreaUnit };

export type Formatter = FormatterOptions & {
  formatNumber(value: number, decimalCount?: number): string;
  /** Joins a number and a unit symbol with a no-break space. */
  formatQuantity(value: number, symbol: string, decimalCount?: number): string;
  /** A measurement in the chosen unit, with 2 decimals. */
  formatArea(areaM2: number): string;
  /** A measurement in the chosen unit, with 2 decimals. */
  formatLength(lengthM: number): string;
  formatShapeValue(shape: Pick<Shape, 'kind' | 'valueSI'>): string;
  /** A land area in the chosen unit: whole m² or ft², or 2 decimals of ha or a. Under 0.01 ha, m². */
  formatLandArea(areaM2: number): string;
  /** An approximate distance in the chosen unit: whole m or ft, or 2 decimals of km from 1 km. */
  formatDistance(lengthM: number): string;
  /** Whole m² in every unit setting, for registered areas and floor areas. */
  formatSquareMeters(areaM2: number): string;
  /** The notation of deeds: `00 ha 11 a 97 ca`. */
  formatCadastralArea(areaM2: number): string;
  formatPrice(euros: number): string;
  formatPricePerM2(eurosPerM2: number): string;
  /** `ratio` goes from 0 to 1. */
  formatPercent(ratio: number): string;
  formatScale(denominator: number): string;
  formatFileSize(sizeBytes: number): string;
  /** `isoDate` is a calendar date or a timestamp, shown in the device's time zone. */
  formatDate(isoDate: string, style?: keyof typeof DATE_PATTERNS): string;
};

function formatCadastralArea(areaM2: number): string {
  const digits = String(Math.round(areaM2)).padStart(6, '0');
  const parts = [digits.slice(0, -4), 'ha', digits.slice(-4, -2), 'a', digits.slice(-2), 'ca'];
  return parts.join(NO_BREAK_SPACE);
}

export function createFormatter({ language, lengthUnit, areaUnit }: FormatterOptions): Formatter {
  const isFrench = language === 'fr';

  function formatQuantity(value: number, symbol: string, decimalCount = 0): string {
    return `${formatNumber(value, language, decimalCount)}${NO_BREAK_SPACE}${symbol}`;
  }

  function formatMeasurement(valueSI: number, unit: LengthUnit | AreaUnit): string {
    const { siValue, symbol } = UNITS[unit];
    return formatQuantity(valueSI / siValue, symbol, MEASUREMENT_DECIMAL_COUNT);
  }

  function formatRoundedQuantity(valueSI: number, unit: LengthUnit | AreaUnit): string {
    const { siValue, symbol } = UNITS[unit];
    const value = valueSI / siValue;
    const needsDecimals = siValue > 1 || (value > 0 && value < 1);
    return formatQuantity(value, symbol, needsDecimals ? MEASUREMENT_DECIMAL_COUNT : 0);
  }

  function formatPrice(euros: number): string {
    return isFrench ? formatQuantity(euros, '€') : `€${formatNumber(euros, language)}`;
  }

  return {
    language,
    lengthUnit,
    areaUnit,
    formatNumber: (value, decimalCount) => formatNumber(value, language, decimalCount),
    formatQuantity,
    formatArea: (areaM2) => formatMeasurement(areaM2, areaUnit),
    formatLength: (lengthM) => formatMeasurement(lengthM, lengthUnit),
    formatShapeValue: ({ kind, valueSI }) =>
      formatMeasurement(valueSI, kind === 'polygon' ? areaUnit : lengthUnit),
    formatLandArea: (areaM2) =>
      formatRoundedQuantity(
        areaM2,
        areaUnit === 'ha' && areaM2 < UNITS.a.siValue ? 'm2' : areaUnit,
      ),
    formatDistance: (lengthM) =>
      formatRoundedQuantity(
        lengthM,
        lengthUnit === 'km' && lengthM < UNITS.km.siValue ? 'm' : lengthUnit,
      ),
    formatSquareMeters: (areaM2) => formatRoundedQuantity(areaM2, 'm2'),
    formatCadastralArea,
    formatPrice,
    formatPricePerM2: (eurosPerM2) => `${formatPrice(eurosPerM2)}/m²`,
    formatPercent: (ratio) => `${Math.round(ratio * 100)}${isFrench ? NO_BREAK_SPACE : ''}%`,
    formatScale: (denominator) => `1:${formatNumber(denominator, language)}`,
    formatFileSize: (sizeBytes) =>
      formatQuantity(sizeBytes / BYTES_PER_MEGABYTE, isFrench ? 'Mo' : 'MB', 1),
    formatDate: (isoDate, style = 'medium') =>
      format(parseISO(isoDate), DATE_PATTERNS[style], { locale: DATE_LOCALES[language] }),
  };
}
