import { formatFullReference, formatParcelLabel } from '../domain/parcelReference';
import { formatCitedParcel, formatPermitNumber, getFloorArea } from '../domain/permit';
import type {
  DiagnosticRow,
  Footprint,
  ParcelRow,
  PermitRow,
  ProspectingRow,
} from '../domain/prospecting/rows';
import { joinDetails } from '../domain/text';
import { describeAddressPrecision, describeConstructionPeriod } from './describeProspectingRows';
import { describeShare, describeZone } from './describeUrbanPlan';
import type { Translations } from './en';
import type { Localization } from './localization';

/** A field without a value is left out. */
type Field = [name: keyof Translations['prospecting']['fields'], value: string | null | undefined];

function formatOptionalNumber(
  value: number | null,
  format: (value: number) => string,
): string | null {
  return value === null ? null : format(value);
}

export function describeConsumption(
  { diagnostic }: DiagnosticRow,
  { t, formatQuantity }: Localization,
): string | null {
  return formatOptionalNumber(diagnostic.consumptionKwhPerM2, (value) =>
    formatQuantity(value, t('prospecting.row.consumptionUnit')),
  );
}

export function describeFootprint({ builtRatio }: Footprint, localization: Localization): string {
  const { t } = localization;
  if (builtRatio === 0) return t('prospecting.row.unbuilt');
  return t('prospecting.row.built', { ratio: describeShare(builtRatio, localization) });
}

/** Returns the line under a row's address, such as "House · 112 m² · before 1948". */
export function describeRowSummary(row: ProspectingRow, localization: Localization): string {
  const { t, formatLandArea, formatSquareMeters } = localization;
  switch (row.dataset) {
    case 'parcels': {
      const { areaM2 } = row.area;
      const area = joinDetails([...new Set([formatLandArea(areaM2), formatSquareMeters(areaM2)])]);
      return joinDetails([
        formatParcelLabel(row.parcel),
        row.area.origin === 'measured' ? t('prospecting.row.measuredArea', { area }) : area,
      ]);
    }
    case 'diagnostics': {
      const { buildingType, livingAreaM2 } = row.diagnostic;
      return joinDetails([
        buildingType && t(`prospectingData.buildingTypes.${buildingType}`),
        formatOptionalNumber(livingAreaM2, formatSquareMeters),
        describeConstructionPeriod(row.diagnostic, localization),
      ]);
    }
    case 'permits': {
      const { kind, dwellingCount, premisesUse } = row.permit;
      const floorAreaM2 = getFloorArea(row.permit);
      const project = joinDetails([
        dwellingCount ? t('prospectingData.dwellingCount', { count: dwellingCount }) : null,
        premisesUse && t(`prospectingData.premisesUses.${premisesUse}`),
        floorAreaM2 ? formatSquareMeters(floorAreaM2) : null,
      ]);
      return project || t(`prospectingData.permitKinds.${kind}`);
    }
  }
}

function listParcelFields(row: ParcelRow, localization: Localization): Field[] {
  const { t, formatLandArea, formatSquareMeters, areaUnit } = localization;
  const { parcel, area, zone, footprint } = row;
  const areaText = joinDetails([
    formatLandArea(area.areaM2),
    areaUnit === 'm2' ? null : formatSquareMeters(area.areaM2),
  ]);
  const footprintText =
    footprint &&
    joinDetails([
      footprint.builtAreaM2 > 0 ? formatSquareMeters(footprint.builtAreaM2) : null,
      describeFootprint(footprint, localization),
    ]);
  const zoneText = zone && joinDetails([zone.code, describeZone(zone, localization).detail]);
  return [
    [`${area.origin}Area`, areaText],
    ['footprint', footprintText ?? t('common.notVerified')],
    ['unbuiltArea', footprint && formatLandArea(footprint.unbuiltAreaM2)],
    ['zone', zoneText ?? t('common.noData')],
    ['reference', formatFullReference(parcel)],
  ];
}

function listDiagnosticFields(row: DiagnosticRow, localization: Localization): Field[] {
  const { t, formatDate, formatSquareMeters } = localization;
  const { diagnostic } = row;
  const { buildingType } = diagnostic;
  return [
    ['energyClass', joinDetails([diagnostic.energyClass, describeConsumption(row, localization)])],
    ['emissionsClass', diagnostic.emissionsClass],
    ['diagnosticDate', formatDate(diagnostic.date)],
    ['buildingType', buildingType && t(`prospectingData.buildingTypes.${buildingType}`)],
    ['livingArea', formatOptionalNumber(diagnostic.livingAreaM2, formatSquareMeters)],
    ['constructionPeriod', describeConstructionPeriod(diagnostic, localization)],
    ['diagnosticNumber', diagnostic.id],
  ];
}

function listPermitFields({ permit }: PermitRow, localization: Localization): Field[] {
  const { t, formatDate, formatLandArea, formatNumber, formatSquareMeters } = localization;
  const { status, projectType, premisesUse, applicant } = permit;
  return [
    ['permitKind', t(`prospectingData.permitKinds.${permit.kind}`)],
    ['status', status && t(`prospectingData.permitStatuses.${status}`)],
    ['grantDate', formatDate(permit.date)],
    ['worksStartDate', permit.worksStartDate && formatDate(permit.worksStartDate)],
    ['worksEndDate', permit.worksEndDate && formatDate(permit.worksEndDate)],
    ['applicant', applicant?.name],
    ['siren', applicant?.siren],
    ['projectType', projectType && t(`prospectingData.projectTypes.${projectType}`)],
    ['dwellingCount', formatOptionalNumber(permit.dwellingCount, formatNumber)],
    ['housingArea', formatOptionalNumber(permit.housingAreaM2, formatSquareMeters)],
    ['premisesArea', formatOptionalNumber(permit.premisesAreaM2, formatSquareMeters)],
    ['premisesUse', premisesUse && t(`prospectingData.premisesUses.${premisesUse}`)],
    ['landArea', formatOptionalNumber(permit.landAreaM2, formatLandArea)],
    ['citedParcels', permit.citedParcels.map(formatCitedParcel).join(', ')],
    ['permitNumber', formatPermitNumber(permit)],
  ];
}

function listDatasetFields(row: ProspectingRow, localization: Localization): Field[] {
  if (row.dataset === 'parcels') return listParcelFields(row, localization);
  if (row.dataset === 'diagnostics') return listDiagnosticFields(row, localization);
  return listPermitFields(row, localization);
}

export function describeRowFields(
  row: ProspectingRow,
  localization: Localization,
): { label: string; value: string }[] {
  const fields: Field[] = [
    ...listDatasetFields(row, localization),
    ['precision', describeAddressPrecision(row.address, localization)],
  ];
  return fields.flatMap(([name, value]) =>
    value ? { label: localization.t(`prospecting.fields.${name}`), value } : [],
  );
}
