import type { Building } from '../domain/building';
import { deduplicateByKey, type RecordList } from '../domain/collections';
import type { Bounds } from '../domain/geo';
import { getCityCode, isArrondissementCode } from '../domain/inseeCode';
import type { Parcel } from '../domain/parcel';
import type { ParcelReference } from '../domain/parcelReference';
import type { ApiClients } from './apiClients';
import { BUILDING_LAYER, PARCEL_LAYER, SHEET_EDITION_LAYER } from './cadastreLayers';
import { matchAll, matchBounds, matchEqual } from './cql';
import type { ListOptions } from './wfsClient';

export type ParcelSource = {
  /**
   * Returns the parcels with this section and number under every prefix. The code of Paris, Lyon
   * or Marseille searches every arrondissement.
   */
  findParcelsByNumber(
    reference: Omit<ParcelReference, 'prefix'>,
    signal?: AbortSignal,
  ): Promise<Parcel[]>;
  listParcelsInBounds(bounds: Bounds, options?: ListOptions): Promise<RecordList<Parcel>>;
  listBuildings(bounds: Bounds, options?: ListOptions): Promise<RecordList<Building>>;
  /** Returns the ISO date of the latest plan edition of the parcel's section, if published. */
  fetchEditionDate(parcel: Parcel, signal?: AbortSignal): Promise<string | null>;
};

/** `code_dep` has two characters overseas too, and `code_com` is the city's in an arrondissement. */
function matchMunicipality(inseeCode: string): string {
  const cityCode = getCityCode(inseeCode);
  const filters = [
    matchEqual('code_dep', cityCode.slice(0, 2)),
    matchEqual('code_com', cityCode.slice(2)),
  ];
  if (isArrondissementCode(inseeCode)) filters.push(matchEqual('code_arr', inseeCode.slice(2)));
  return matchAll(filters);
}

export function createParcelSource({ wfs }: ApiClients): ParcelSource {
  async function listParcels(filter: string, options?: ListOptions): Promise<RecordList<Parcel>> {
    const { records, skippedCount } = await wfs.listFeatures(PARCEL_LAYER, filter, options);
    return { records: deduplicateByKey(records, (parcel) => parcel.id), skippedCount };
  }

  return {
    async findParcelsByNumber({ inseeCode, section, number }, signal) {
      const filter = matchAll([
        matchMunicipality(inseeCode),
        matchEqual('section', section),
        matchEqual('numero', number),
      ]);
      const { records } = await listParcels(filter, { signal });
      return records;
    },

    listParcelsInBounds: (bounds, options) => listParcels(matchBounds('geom', bounds), options),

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
