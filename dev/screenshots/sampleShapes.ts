import type { LatLon } from '../../src/domain/geo';
import { computeLineLength, computePolygonArea } from '../../src/domain/geodesy';
import type { Shape } from '../../src/domain/shape';
import { getMetersPerDegree } from '../../src/domain/wgs84';
import { createFixture, getSamplePlot } from '../fixtures/createFixture';

const { center } = getSamplePlot(createFixture());

/** `offsetsM` are metres east and north of the centre of the sample parcel. */
function buildShape(
  fields: Pick<Shape, 'kind' | 'legend' | 'color'>,
  offsetsM: [number, number][],
): Shape {
  const metersPerDegree = getMetersPerDegree(center.lat);
  const points = offsetsM.map(([eastM, northM]): LatLon => ({
    lat: center.lat + northM / metersPerDegree.y,
    lon: center.lon + eastM / metersPerDegree.x,
  }));
  const valueSI = fields.kind === 'line' ? computeLineLength(points) : computePolygonArea(points);
  const createdAt = new Date().toISOString();
  return {
    ...fields,
    id: fields.color,
    points,
    valueSI,
    createdAt,
    includeInDocs: true,
    visible: true,
  };
}

export const SAMPLE_SHAPES = [
  buildShape({ kind: 'line', legend: null, color: 'purple' }, [
    [900, 900],
    [950, 930],
  ]),
  buildShape({ kind: 'line', legend: 'Accès', color: 'red' }, [
    [-25, -20],
    [8, -20],
  ]),
  buildShape({ kind: 'polygon', legend: 'Emprise du projet', color: 'blue' }, [
    [18, 0],
    [38, 0],
    [38, 10],
    [18, 10],
  ]),
];
