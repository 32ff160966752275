import { computeGeometryArea } from '../../domain/geometry';
import { getDepartmentCode } from '../../domain/inseeCode';
import { formatFullReference } from '../../domain/parcelReference';
import type { KeyFigure } from '../blocks/cards';
import { MISSING_VALUE } from './missingValue';
import type { DocumentSubject } from './parcelDocument';

export function buildReferenceCard({ parcel, localization: { t } }: DocumentSubject): KeyFigure {
  const { sheetNumber } = parcel;
  return {
    label: t('parcel.reference'),
    value: formatFullReference(parcel),
    detail: sheetNumber === null ? undefined : t('pdf.cards.sheet', { sheetNumber }),
  };
}

export function buildMunicipalityCard({ parcel, localization: { t } }: DocumentSubject): KeyFigure {
  return {
    label: t('parcel.municipality'),
    value: parcel.municipality,
    detail: t('pdf.cards.department', { code: getDepartmentCode(parcel.inseeCode) }),
  };
}

/** The registered area is given in m², and also in the chosen unit. */
export function buildRegisteredAreaCard({ parcel, localization }: DocumentSubject): KeyFigure {
  const { t, areaUnit, formatSquareMeters, formatLandArea, formatCadastralArea } = localization;
  const label = t('parcel.registeredArea');
  const areaM2 = parcel.registeredAreaM2;
  if (areaM2 === null) return { label, value: MISSING_VALUE, detail: t('pdf.cards.notPublished') };
  return {
    label,
    value: formatSquareMeters(areaM2),
    detail: areaUnit === 'm2' ? formatCadastralArea(areaM2) : formatLandArea(areaM2),
  };
}

export function buildMeasuredAreaCard({ parcel, localization }: DocumentSubject): KeyFigure {
  const { t, formatArea } = localization;
  return {
    label: t('parcel.measuredArea'),
    value: formatArea(computeGeometryArea(parcel.geometry)),
    detail: t('pdf.cards.measuredOnPlan'),
  };
}
