import type { ParcelSource } from '../../src/api/parcelSource';
import { areBoundsOverlapping, getGeometryBounds } from '../../src/domain/bounds';
import type { Building } from '../../src/domain/building';
import type { Bounds } from '../../src/domain/geo';
import type { Parcel } from '../../src/domain/parcel';
import { EMPTY_LIST, simulateRequest, toRecordList, type FakeContext } from './fakeContext';

const EDITION_DATE = '2026-07-01';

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

  return {
    findParcelsByNumber({ inseeCode, section, number }, signal) {
      const isMatch = (parcel: Parcel): boolean =>
        parcel.inseeCode === inseeCode && parcel.section === section && parcel.number === number;
      const getRecords = (): Parcel[] =>
        context.fixture.plots.map((plot) => plot.parcel).filter(isMatch);
      return simulateRequest(context, 'cadastre', { getRecords, empty: [] }, signal);
    },

    listParcelsInBounds: (bounds, options) =>
      simulateRequest(
        context,
        'cadastre',
        { getRecords: () => toRecordList(findParcels(bounds), options), empty: EMPTY_LIST },
        options?.signal,
      ),

    listBuildings: (bounds, options) =>
      simulateRequest(
        context,
        'cadastre',
        { getRecords: () => toRecordList(findBuildings(bounds), options), empty: EMPTY_LIST },
        options?.signal,
      ),

    fetchEditionDate: (_parcel, signal) =>
      simulateRequest<string | null>(
        context,
        'cadastre',
        { getRecords: () => EDITION_DATE, empty: null },
        signal,
      ),
  };
}
