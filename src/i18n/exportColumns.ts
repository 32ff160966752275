/** The columns of the CSV, the preview and the PDF list. docs/exports.md describes each one. */
import {
  buildCodeCell,
  buildDateCell,
  buildIdentifierCell,
  buildNumberCell,
  type CsvCell,
} from '../domain/csv';
import { formatCitedParcel, formatPermitNumber, getFloorArea } from '../domain/permit';
import { toIsoDate } from '../domain/prospecting/dateRange';
import type { Dataset } from '../domain/prospecting/query';
import type {
  DiagnosticRow,
  ParcelRow,
  PermitRow,
  ProspectingRow,
} from '../domain/prospecting/rows';
import { createRowAddressDescriber, describeConstructionPeriod } from './describeProspectingRows';
import type { Translations } from './en';
import type { Localization } from './localization';

export type ColumnKey = keyof Translations['exports']['columns'];
export type ExportColumn<Row> = { key: ColumnKey; getCell: (row: Row) => CsvCell };

const COORDINATE_DECIMAL_COUNT = 6;
/** Labels are translated once per export: a call of `t` per cell takes seconds on a full list. */
const AS_LABELS = { returnObjects: true } as const;

/** A spreadsheet reads `750560000E0012` as a number, and `75056-000-0E-0012` as text. */
function hyphenateParcelId(id: string): string {
  return `${id.slice(0, 5)}-${id.slice(5, 8)}-${id.slice(8, 10)}-${id.slice(10)}`;
}

function buildParcelIdsCell({ parcelIds }: ProspectingRow): CsvCell {
  return buildIdentifierCell(parcelIds.join(', '), parcelIds.map(hyphenateParcelId).join(', '));
}

export function listAddressColumns(localization: Localization): ExportColumn<ProspectingRow>[] {
  const precisions = localization.t('prospectingData.precisions', AS_LABELS);
  const describeAddress = createRowAddressDescriber(localization);
  return [
    { key: 'address', getCell: ({ address }) => describeAddress(address) },
    { key: 'postcode', getCell: ({ address }) => buildCodeCell(address.postcode) },
    { key: 'municipality', getCell: ({ address }) => address.municipality },
    { key: 'precision', getCell: ({ address }) => precisions[address.precision] },
  ];
}

export function listParcelColumns({ t }: Localization): ExportColumn<ParcelRow>[] {
  const areaOrigins = t('exports.areaOrigins', AS_LABELS);
  return [
    { key: 'parcelId', getCell: buildParcelIdsCell },
    { key: 'area', getCell: ({ area }) => buildNumberCell(area.areaM2, area.areaM2 < 1 ? 2 : 0) },
    { key: 'areaOrigin', getCell: ({ area }) => areaOrigins[area.origin] },
    { key: 'builtArea', getCell: ({ footprint }) => buildNumberCell(footprint?.builtAreaM2) },
    {
      key: 'builtRatio',
      getCell: ({ footprint }) => footprint && buildNumberCell(footprint.builtRatio * 100, 1),
    },
    { key: 'unbuiltArea', getCell: ({ footprint }) => buildNumberCell(footprint?.unbuiltAreaM2) },
    { key: 'zoneCode', getCell: ({ zone }) => zone && zone.code },
    { key: 'zoneType', getCell: ({ zone }) => (zone?.kind === 'zone' ? zone.type : null) },
    { key: 'zoneLabel', getCell: ({ zone }) => zone && zone.label },
  ];
}

export function listDiagnosticColumns(localization: Localization): ExportColumn<DiagnosticRow>[] {
  const types = localization.t('prospectingData.buildingTypes', AS_LABELS);
  return [
    { key: 'energyClass', getCell: ({ diagnostic }) => diagnostic.energyClass },
    { key: 'emissionsClass', getCell: ({ diagnostic }) => diagnostic.emissionsClass },
    { key: 'diagnosticDate', getCell: ({ diagnostic }) => buildDateCell(diagnostic.date) },
    {
      key: 'buildingType',
      getCell: ({ diagnostic }) => diagnostic.buildingType && types[diagnostic.buildingType],
    },
    { key: 'livingArea', getCell: ({ diagnostic }) => buildNumberCell(diagnostic.livingAreaM2, 1) },
    {
      key: 'consumption',
      getCell: ({ diagnostic }) => buildNumberCell(diagnostic.consumptionKwhPerM2),
    },
    {
      key: 'constructionPeriod',
      getCell: (row) => describeConstructionPeriod(row.diagnostic, localization),
    },
    { key: 'diagnosticNumber', getCell: ({ diagnostic }) => diagnostic.id },
  ];
}

export function listPermitColumns({ t }: Localization): ExportColumn<PermitRow>[] {
  const kinds = t('prospectingData.permitKinds', AS_LABELS);
  const statuses = t('prospectingData.permitStatuses', AS_LABELS);
  const projectTypes = t('prospectingData.projectTypes', AS_LABELS);
  const premisesUses = t('prospectingData.premisesUses', AS_LABELS);
  return [
    {
      key: 'permitNumber',
      getCell: ({ permit }) => buildIdentifierCell(permit.number, formatPermitNumber(permit)),
    },
    {
      key: 'permitKind',
      getCell: ({ permit }) => buildIdentifierCell(permit.kind, kinds[permit.kind]),
    },
    { key: 'permitDate', getCell: ({ permit }) => buildDateCell(permit.date) },
    { key: 'permitStatus', getCell: ({ permit }) => permit.status && statuses[permit.status] },
    { key: 'worksStartDate', getCell: ({ permit }) => buildDateCell(permit.worksStartDate) },
    { key: 'worksEndDate', getCell: ({ permit }) => buildDateCell(permit.worksEndDate) },
    {
      key: 'projectType',
      getCell: ({ permit }) => permit.projectType && projectTypes[permit.projectType],
    },
    { key: 'dwellingCount', getCell: ({ permit }) => buildNumberCell(permit.dwellingCount) },
    { key: 'floorArea', getCell: ({ permit }) => buildNumberCell(getFloorArea(permit)) },
    { key: 'housingArea', getCell: ({ permit }) => buildNumberCell(permit.housingAreaM2) },
    { key: 'premisesArea', getCell: ({ permit }) => buildNumberCell(permit.premisesAreaM2) },
    {
      key: 'premisesUse',
      getCell: ({ permit }) => permit.premisesUse && premisesUses[permit.premisesUse],
    },
    { key: 'landArea', getCell: ({ permit }) => buildNumberCell(permit.landAreaM2) },
    { key: 'applicant', getCell: ({ permit }) => permit.applicant && permit.applicant.name },
    { key: 'siren', getCell: ({ permit }) => buildCodeCell(permit.applicant?.siren) },
    { key: 'parcelIds', getCell: buildParcelIdsCell },
    {
      key: 'citedParcels',
      getCell: ({ permit }) => permit.citedParcels.map(formatCitedParcel).join(', '),
    },
  ];
}

export function listLocationColumns({ t }: Localization): ExportColumn<ProspectingRow>[] {
  const { exact, approximate } = t('exports.positionPrecisions', AS_LABELS);
  return [
    {
      key: 'addressDistance',
      getCell: ({ address }) =>
        address.precision === 'nearby' ? buildNumberCell(address.distanceM) : null,
    },
    { key: 'inseeCode', getCell: ({ address }) => buildCodeCell(address.inseeCode) },
    {
      key: 'latitude',
      getCell: ({ position }) => buildNumberCell(position?.point.lat, COORDINATE_DECIMAL_COUNT),
    },
    {
      key: 'longitude',
      getCell: ({ position }) => buildNumberCell(position?.point.lon, COORDINATE_DECIMAL_COUNT),
    },
    {
      key: 'position',
      getCell: ({ position }) => position && (position.isApproximate ? approximate : exact),
    },
  ];
}

export function listSourceColumns(
  dataset: Dataset,
  retrievedAt: string,
  { t }: Localization,
): ExportColumn<ProspectingRow>[] {
  const source = t(`prospectingData.sources.${dataset}`);
  const retrievalDate = buildDateCell(toIsoDate(new Date(retrievedAt)));
  return [
    { key: 'source', getCell: () => source },
    { key: 'retrievalDate', getCell: () => retrievalDate },
  ];
}
