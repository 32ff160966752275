import { createFixture, getPlot } from '../../dev/fixtures/createFixture';
import { AMBIGUOUS_PARCEL_IDS, PARCEL_IDS } from '../../dev/fixtures/parcelIds';
import { formatStreetAddress } from '../../src/domain/address';
import { getPointBounds } from '../../src/domain/bounds';
import { computeCoveredShare } from '../../src/domain/clipping';
import type { LatLon } from '../../src/domain/geo';
import { computeGeometryArea, isPointInGeometry } from '../../src/domain/geometry';

const fixture = createFixture();
const parcels = fixture.plots.map((plot) => plot.parcel);

function findPlotsAt(point: LatLon) {
  return fixture
    .findPlots(getPointBounds(point))
    .filter(({ parcel }) => isPointInGeometry(point, parcel.geometry));
}

describe('createFixture', () => {
  it('returns the same plots for the same seed', () => {
    expect(createFixture().plots.slice(0, 50)).toEqual(fixture.plots.slice(0, 50));
  });

  it('has more parcels than the prospecting limit', () => {
    expect(parcels.length).toBeGreaterThan(5000);
  });

  it('gives each parcel its own id', () => {
    expect(new Set(parcels.map((parcel) => parcel.id)).size).toBe(parcels.length);
  });

  it('gives each address its own number and street', () => {
    const labels = fixture.plots.flatMap((plot) => plot.addresses.map(formatStreetAddress));

    expect(new Set(labels).size).toBe(labels.length);
  });

  it('puts the centre of each plot in that parcel alone', () => {
    const invalidPlots = fixture.plots.filter((plot) => {
      const matches = findPlotsAt(plot.center);
      return matches.length !== 1 || matches[0] !== plot;
    });

    expect(invalidPlots.map((plot) => plot.parcel.id)).toEqual([]);
  });

  it('leaves the ways outside every parcel', () => {
    const crossedPlots = fixture.ways.flatMap((way) => way.points).flatMap(findPlotsAt);

    expect(crossedPlots.map((plot) => plot.parcel.id)).toEqual([]);
  });

  it('keeps at least 90 % of each building on its parcel', () => {
    const invalidPlots = fixture.plots.filter(({ parcel, buildings }) =>
      buildings.some((building) => computeCoveredShare(building.geometry, [parcel.geometry]) < 0.9),
    );

    expect(invalidPlots.map((plot) => plot.parcel.id)).toEqual([]);
  });

  it('registers areas within 1 % of the geodesic area', () => {
    const invalidParcels = parcels.filter(
      ({ registeredAreaM2, geometry }) =>
        registeredAreaM2 !== null &&
        Math.abs(registeredAreaM2 / computeGeometryArea(geometry) - 1) > 0.01,
    );

    expect(invalidParcels.map((parcel) => parcel.id)).toEqual([]);
  });

  it.each([1, 2, 3])('gives AB 123 the one address 14 Rue des Tilleuls with seed %i', (seed) => {
    const { addresses } = getPlot(createFixture(seed), '10999000AB0123');

    expect(addresses.map(formatStreetAddress)).toEqual(['14 Rue des Tilleuls']);
  });

  it('makes the sample parcel straddle zones UA and UB', () => {
    const { geometry } = getPlot(fixture, PARCEL_IDS.sample).parcel;

    const zones = fixture.zones.filter(
      (zone) => computeCoveredShare(geometry, [zone.geometry]) > 0.1,
    );

    expect(zones.map((zone) => zone.code)).toEqual(['UA', 'UB']);
  });

  it('contains the edge cases that PARCEL_IDS names', () => {
    expect(getPlot(fixture, PARCEL_IDS.multiPart).parcel.geometry.coordinates).toHaveLength(2);
    expect(getPlot(fixture, PARCEL_IDS.withHole).parcel.geometry.coordinates[0]).toHaveLength(2);
    expect(getPlot(fixture, PARCEL_IDS.withoutRegisteredArea).parcel.registeredAreaM2).toBeNull();
    expect(getPlot(fixture, PARCEL_IDS.withTwelveAddresses).addresses).toHaveLength(12);
  });

  it('has parcel A 12 only under two non-zero prefixes', () => {
    const matches = parcels.filter(({ section, number }) => section === '0A' && number === '0012');

    expect(matches.map((parcel) => parcel.id)).toEqual(AMBIGUOUS_PARCEL_IDS);
  });
});
