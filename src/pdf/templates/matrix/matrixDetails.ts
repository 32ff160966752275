import type { ParcelAddresses } from '../../../domain/address';
import type {
  BuiltFootprint,
  FiscalSubdivision,
  LastSaleLandUse,
  MatrixReport,
} from '../../../domain/matrix';
import { stripLeadingZeros } from '../../../domain/parcelReference';
import { joinDetails } from '../../../domain/text';
import type { Verifiable } from '../../../domain/verifiable';
import type { Localization } from '../../../i18n/localization';
import type { Detail } from '../../blocks/table';
import type { Cell } from '../../blocks/tableRow';
import { buildAddressDetail } from '../addressDetail';
import type { DocumentSubject } from '../parcelDocument';

function describePart<Value>(
  part: Verifiable<Value>,
  describeValue: (value: Value, localization: Localization) => Cell,
  localization: Localization,
): Cell {
  if (part.status === 'notVerified') return localization.t('common.notVerified');
  return describeValue(part.value, localization);
}

function formatLabeledArea(
  label: string,
  areaM2: number | null,
  { t, formatLandArea }: Localization,
): string {
  return areaM2 === null ? label : t('matrix.labeledArea', { label, area: formatLandArea(areaM2) });
}

function describeRegisteredArea(areaM2: number | null, localization: Localization): Cell {
  const { t, areaUnit, formatSquareMeters, formatCadastralArea, formatLandArea } = localization;
  if (areaM2 === null) return t('pdf.cards.notPublished');
  const chosenUnitText = areaUnit === 'm2' ? null : formatLandArea(areaM2);
  return {
    text: joinDetails([formatSquareMeters(areaM2), formatCadastralArea(areaM2), chosenUnitText]),
    isStrong: true,
  };
}

function describeFootprint(
  { permanentM2, lightM2 }: BuiltFootprint,
  localization: Localization,
): Cell {
  const { t } = localization;
  const formatKind = (kind: 'permanent' | 'light', areaM2: number): string | null =>
    Math.round(areaM2) > 0
      ? formatLabeledArea(t(`matrix.buildingKinds.${kind}`), areaM2, localization)
      : null;
  return (
    joinDetails([formatKind('permanent', permanentM2), formatKind('light', lightM2)]) ||
    t('matrix.noBuilding')
  );
}

function describeSubdivisions(subdivisions: FiscalSubdivision[], localization: Localization): Cell {
  const { t } = localization;
  if (subdivisions.length === 0) return t('matrix.noSubdivision');
  const texts = subdivisions.map(({ letter, measuredAreaM2 }) =>
    formatLabeledArea(letter ?? t('matrix.unletteredSubdivision'), measuredAreaM2, localization),
  );
  return { text: joinDetails(texts), detail: t('matrix.measured') };
}

function describeLandUse(landUse: LastSaleLandUse, localization: Localization): Cell {
  const { t, formatDate } = localization;
  if (landUse.status === 'notCovered') {
    return { text: t('common.notCovered'), detail: t('transactions.notCovered') };
  }
  if (landUse.status !== 'known') return t('common.noData');
  return {
    text: joinDetails(
      landUse.landUses.map(({ label, areaM2 }) => formatLabeledArea(label, areaM2, localization)),
    ),
    detail: t('matrix.saleDate', { date: formatDate(landUse.date, 'numeric') }),
  };
}

export function listIdentificationDetails(
  subject: DocumentSubject,
  { localityName }: MatrixReport,
  addresses: Verifiable<ParcelAddresses>,
): Detail[] {
  const { parcel, localization } = subject;
  const { t } = localization;
  const { municipality, inseeCode, prefix, sheetNumber } = parcel;
  const reference = joinDetails([
    t('matrix.reference', {
      prefix,
      section: stripLeadingZeros(parcel.section),
      number: stripLeadingZeros(parcel.number),
    }),
    sheetNumber === null ? null : t('pdf.cards.sheet', { sheetNumber }),
  ]);
  return [
    {
      label: t('parcel.municipality'),
      value: t('matrix.municipality', { name: municipality, inseeCode }),
    },
    { label: t('parcel.reference'), value: { text: reference, isStrong: true } },
    {
      label: t('matrix.locality'),
      value: describePart(localityName, (name) => name ?? t('common.noData'), localization),
    },
    buildAddressDetail(subject, addresses),
  ];
}

export function listAreaDetails(
  { parcel, localization }: DocumentSubject,
  report: MatrixReport,
): Detail[] {
  const { t } = localization;
  return [
    {
      label: t('parcel.registeredArea'),
      value: describeRegisteredArea(parcel.registeredAreaM2, localization),
    },
    {
      label: t('matrix.builtFootprint'),
      value: describePart(report.builtFootprint, describeFootprint, localization),
    },
    {
      label: t('matrix.subdivisions'),
      value: describePart(report.subdivisions, describeSubdivisions, localization),
    },
    {
      label: t('matrix.landUse'),
      value: describePart(report.landUse, describeLandUse, localization),
    },
  ];
}
