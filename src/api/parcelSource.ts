import type { Building } from '../domain/building';
import {
  deduplicateByKey,
  deduplicateRecords,
  mergeRecordLists,
  splitIntoBatches,
  type RecordList,
} from '../domain/collections';
import type { Bounds } from '../domain/geo';
import type { Parcel } from '../domain/parcel';
import { hasAreaRange, type AreaRange } from '../domain/prospecting/filters';
import type { SectionWithMunicipality } from '../domain/prospecting/permitFilter';
import type { SearchExtent } from '../domain/prospecting/searchExtent';
import { formatSectionId } from '../domain/transaction';
import type { ApiClients } from './apiClients';
import { BUILDING_LAYER, PARCEL_LAYER, SECTION_LAYER, SHEET_EDITION_LAYER } from './cadastreLayers';
import { matchAll, matchBounds, matchEqual } from './cql';
import {
  matchCandidates,
  matchMunicipality,
  matchNumbers,
  matchUnregisteredArea,
  type ParcelNumber,
} from './parcelFilters';
import type { ListOptions } from './wfsClient';

const NUMBERS_PER_REQUEST = 1500;

export type ParcelCounts = {
  /** The number of parcels that `listParcels` returns. */
  candidateCount: number;
  /** Those among them that are in the area range only if their measured area is. */
  unmeasuredCount: number;
};

export type ParcelSource = {
  /**
   * Returns the parcels with this section and number under every prefix. The code of Paris, Lyon
   * or Marseille searches every arrondissement.
   */
  findParcelsByNumber(reference: ParcelNumber, signal?: AbortSignal): Promise<Parcel[]>;
  listParcelsInBounds(bounds: Bounds, options?: ListOptions): Promise<RecordList<Parcel>>;
  /** The bulk form of `findParcelsByNumber`. */
  listParcelsByNumber(
    references: ParcelNumber[],
    signal?: AbortSignal,
  ): Promise<RecordList<Parcel>>;
  /**
   * Returns the parcels whose registered area is in `areaRange`, and all those that have none.
   * A `nearby` extent is queried by its bounding box.
   */
  listParcels(
    extent: SearchExtent,
    areaRange: AreaRange,
    options?: ListOptions,
  ): Promise<RecordList<Parcel>>;
  /** Returns null when the service does not report totals. */
  countParcels(extent: SearchExtent, areaRange: AreaRange): Promise<ParcelCounts | null>;
  /** A section can be listed more than once. */
  listSections(bounds: Bounds, signal?: AbortSignal): Promise<RecordList<SectionWithMunicipality>>;
  listBuildings(bounds: Bounds, options?: ListOptions): Promise<RecordList<Building>>;
  /** Returns the ISO date of the latest plan edition of the parcel's section, if published. */
  fetchEditionDate(parcel: Parcel, signal?: AbortSignal): Promise<string | null>;
};

export function createParcelSource({ wfs }: ApiClients): ParcelSource {
  async function queryParcels(filter: string, options?: ListOptions): Promise<RecordList<Parcel>> {
    return deduplicateRecords(await wfs.listFeatures(PARCEL_LAYER, filter, options));
  }

  return {
    async findParcelsByNumber({ inseeCode, section, number }, signal) {
      const filter = matchAll([
        matchMunicipality(inseeCode),
        matchEqual('section', section),
        matchEqual('numero', number),
      ]);
      const { records } = await queryParcels(filter, { signal });
      return records;
    },

    listParcelsInBounds: (bounds, options) => queryParcels(matchBounds('geom', bounds), options),

    async listParcelsByNumber(references, signal) {
      const distinctReferences = deduplicateByKey(
        references,
        ({ inseeCode, section, number }) => `${inseeCode}${section}${number}`,
      );
      // One number matches a parcel under each prefix, and Toulouse has 46 prefixes.
      const options = { maxCount: Infinity, signal };
      const batches = splitIntoBatches(distinctReferences, NUMBERS_PER_REQUEST);
      const lists = await Promise.all(
        batches.map((batch) => queryParcels(matchNumbers(batch), options)),
      );
      return deduplicateRecords(mergeRecordLists(lists));
    },

    listParcels: (extent, areaRange, options) =>
      queryParcels(matchCandidates(extent, areaRange), options),

    async countParcels(extent, areaRange) {
      const [candidateCount, unmeasuredCount] = await Promise.all([
        wfs.countFeatures(PARCEL_LAYER, matchCandidates(extent, areaRange)),
        hasAreaRange(areaRange)
          ? wfs.countFeatures(PARCEL_LAYER, matchUnregisteredArea(extent))
          : 0,
      ]);
      if (candidateCount === null || unmeasuredCount === null) return null;
      return { candidateCount, unmeasuredCount };
    },

    async listSections(bounds, signal) {
      const sheets = await wfs.listFeatures(SECTION_LAYER, matchBounds('geom', bounds), { signal });
      return { ...sheets, records: deduplicateByKey(sheets.records, formatSectionId) };
    },

    listBuildings: (bounds, options) =>
      wfs.listFeatures(BUILDING_LAYER, matchBounds('geom', bounds), options),

    async fetchEditionDate(parcel, signal) {
      const filter = matchAll([
        matchMunicipality(parcel.inseeCode),
        matchEqual('com_abs', parcel.prefix),
        matchEqual('section', parcel.section),
      ]);
      const { records } = await wfs.listFeatures(SHEET_EDITION_LAYER, filter, { signal });
      const editionDates = records.flatMap((sheet) => sheet.editionDate ?? []);
      return editionDates.sort().at(-1) ?? null;
    },
  };
}
