import type { ParcelNumber } from '../../src/api/parcelFilters';
import type { ParcelCounts, ParcelSource } from '../../src/api/parcelSource';
import { areBoundsOverlapping, getGeometryBounds } from '../../src/domain/bounds';
import type { Building } from '../../src/domain/building';
import { deduplicateByKey, type RecordList } from '../../src/domain/collections';
import type { Bounds } from '../../src/domain/geo';
import type { Parcel } from '../../src/domain/parcel';
import { hasAreaRange, isAreaInRange, type AreaRange } from '../../src/domain/prospecting/filters';
import { getExtentBounds, type SearchExtent } from '../../src/domain/prospecting/searchExtent';
import { formatSectionId } from '../../src/domain/transaction';
import { EMPTY_LIST, simulateListRequest, simulateRequest, type FakeContext } from './fakeContext';

const EDITION_DATE = '2026-07-01';

function getNumberKey({ inseeCode, section, number }: ParcelNumber): string {
  return `${inseeCode}${section}${number}`;
}

export function createFakeParcelSource(context: FakeContext): ParcelSource {
  function findParcels(bounds: Bounds): Parcel[] {
    return context.fixture.findPlots(bounds).map((plot) => plot.parcel);
  }

  function findBuildings(bounds: Bounds): Building[] {
    const buildings = context.fixture.findPlots(bounds).flatMap((plot) => plot.buildings);
    return buildings.filter(({ geometry }) =>
      areBoundsOverlapping(getGeometryBounds(geometry), bounds),
    );
  }

  function findCandidates(extent: SearchExtent, areaRange: AreaRange): Parcel[] {
    const plots =
      extent.kind === 'municipality'
        ? context.fixture.plots.filter(
            ({ parcel }) => parcel.inseeCode === extent.municipality.inseeCode,
          )
        : context.fixture.findPlots(getExtentBounds(extent));
    return plots
      .map((plot) => plot.parcel)
      .filter(
        ({ registeredAreaM2: areaM2 }) => areaM2 === null || isAreaInRange(areaM2, areaRange),
      );
  }

  return {
    findParcelsByNumber({ inseeCode, section, number }, signal) {
      const isMatch = (parcel: Parcel): boolean =>
        parcel.inseeCode === inseeCode && parcel.section === section && parcel.number === number;
      const getRecords = (): Parcel[] =>
        context.fixture.plots.map((plot) => plot.parcel).filter(isMatch);
      return simulateRequest(context, 'cadastre', { getRecords, empty: [] }, signal);
    },

    listParcelsInBounds: (bounds, options) =>
      simulateListRequest(context, 'cadastre', () => findParcels(bounds), options),

    listParcelsByNumber(references, signal) {
      function getRecords(): RecordList<Parcel> {
        const keys = new Set(references.map(getNumberKey));
        const parcels = context.fixture.plots.map((plot) => plot.parcel);
        return {
          records: parcels.filter((parcel) => keys.has(getNumberKey(parcel))),
          skippedCount: 0,
        };
      }
      return simulateRequest(context, 'cadastre', { getRecords, empty: EMPTY_LIST }, signal);
    },

    listParcels: (extent, areaRange, options) =>
      simulateListRequest(context, 'cadastre', () => findCandidates(extent, areaRange), options),

    countParcels(extent, areaRange) {
      function getRecords(): ParcelCounts {
        const parcels = findCandidates(extent, areaRange);
        const unregisteredParcels = parcels.filter((parcel) => parcel.registeredAreaM2 === null);
        return {
          candidateCount: parcels.length,
          unmeasuredCount: hasAreaRange(areaRange) ? unregisteredParcels.length : 0,
        };
      }
      return simulateRequest(context, 'cadastre', {
        getRecords,
        empty: { candidateCount: 0, unmeasuredCount: 0 },
      });
    },

    listSections(bounds, signal) {
      const findRecords = (): Parcel[] => deduplicateByKey(findParcels(bounds), formatSectionId);
      return simulateListRequest(context, 'cadastre', findRecords, { signal });
    },

    listBuildings: (bounds, options) =>
      simulateListRequest(context, 'cadastre', () => findBuildings(bounds), options),

    fetchEditionDate: (_parcel, signal) =>
      simulateRequest<string | null>(
        context,
        'cadastre',
        { getRecords: () => EDITION_DATE, empty: null },
        signal,
      ),
  };
}
