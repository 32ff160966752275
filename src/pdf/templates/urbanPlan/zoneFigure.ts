import { expandBounds } from '../../../domain/bounds';
import { clipToBounds } from '../../../domain/clipToBounds';
import { groupByKey } from '../../../domain/collections';
import type { MultiPolygon } from '../../../domain/geo';
import { computeGeometryArea } from '../../../domain/geometry';
import type { ZoneShare } from '../../../domain/parcelZoning';
import { mapInTimeSlices } from '../../../domain/scheduling';
import { compareText, joinDetails } from '../../../domain/text';
import type { Sector, Zone } from '../../../domain/zone';
import { describeZoneType } from '../../../i18n/describeUrbanPlan';
import { applyOpacity, colors, zoneColors } from '../../../theme';
import { zoneShades } from '../../../theme/printColors';
import type { Block } from '../../blocks/block';
import type { LegendItem } from '../../blocks/legend';
import type { MapFeature } from '../../map/mapFeatures';
import type { FramedImage } from '../../map/mapFigure';
import { toGroundLength, type MapFrame } from '../../map/mapFrame';
import { buildFigureBlocks } from '../figureBlocks';
import type { DocumentSubject } from '../parcelDocument';

/** Keeps the edges that clipping creates outside the figure. */
const CLIP_MARGIN_MM = 2;
const MIN_VISIBLE_AREA_M2 = 1;
const WHOLE_PARCEL_SHARE = 0.99;
const OUTLINE_STYLE = { stroke: colors.navy, strokeWidthMm: 0.3, casing: colors.surface };
/** Lightens a photograph under the zones, so that their colours match the legend. */
const UNDERLAY_STYLE = { stroke: 'none', strokeWidthMm: 0, fill: colors.surface, fillOpacity: 0.5 };
const FILL_OPACITY = 0.38;
const LABEL_STYLE = { style: 'figure', color: colors.text, haloColor: colors.surface } as const;

type PlanArea = Zone | Sector;

/** `polygons` are the features that bear the code of `zone`. */
type ColoredZone = { zone: PlanArea; polygons: PlanArea[]; color: string };

/** Returns the zones that show in `frame`, cut to it: one zone can span a whole city. */
export async function clipZonesToFrame(zones: PlanArea[], frame: MapFrame): Promise<PlanArea[]> {
  const bounds = expandBounds(frame.bounds, toGroundLength(CLIP_MARGIN_MM, frame.scale));
  const clippedZones = await mapInTimeSlices(zones, (zone) => {
    const geometry = clipToBounds(zone.geometry, bounds);
    const visibleAreaM2 = computeGeometryArea(clipToBounds(geometry, frame.bounds));
    return visibleAreaM2 < MIN_VISIBLE_AREA_M2 ? [] : [{ ...zone, geometry }];
  });
  return clippedZones.flat();
}

function assignColors(zones: PlanArea[]): ColoredZone[] {
  const sortedZones = [...zones].sort((first, second) => compareText(first.code, second.code));
  const coloredZones: ColoredZone[] = [];
  for (const [type, typeZones] of groupByKey(sortedZones, (zone) => zone.type ?? 'unknown')) {
    const shades = zoneShades[type];
    [...groupByKey(typeZones, ({ code }) => code).values()].forEach((polygons, index) => {
      const color = shades[index % shades.length] ?? zoneColors[type];
      if (polygons[0]) coloredZones.push({ zone: polygons[0], polygons, color });
    });
  }
  return coloredZones;
}

/** Moves the label of a zone off the parcel, on which the figure is centred. */
function addHoles(geometry: MultiPolygon, parcelGeometry: MultiPolygon): MultiPolygon {
  const holes = parcelGeometry.coordinates.flatMap((part) => part.slice(0, 1));
  return { ...geometry, coordinates: geometry.coordinates.map((part) => [...part, ...holes]) };
}

export function buildZoneFigure(
  subject: DocumentSubject,
  map: FramedImage,
  zones: PlanArea[],
  mainShare?: ZoneShare,
): Block[] {
  const enclosingCode = mainShare && mainShare.share >= WHOLE_PARCEL_SHARE && mainShare.zone.code;
  const areas: MapFeature[] = [];
  const labels: MapFeature[] = [];
  const legendItems: LegendItem[] = [];
  for (const { zone, polygons, color } of assignColors(zones)) {
    const style = { ...OUTLINE_STYLE, fill: color, fillOpacity: FILL_OPACITY };
    for (const { geometry, code } of polygons) {
      const labelArea =
        code === enclosingCode ? addHoles(geometry, subject.parcel.geometry) : geometry;
      if (subject.baseMap === 'satellite') {
        areas.unshift({ kind: 'area', geometry, style: UNDERLAY_STYLE });
      }
      areas.push({ kind: 'area', geometry, style });
      labels.push({ kind: 'label', geometry: labelArea, text: code, ...LABEL_STYLE });
    }
    legendItems.push({
      symbol: { kind: 'area', color: applyOpacity(color, FILL_OPACITY) },
      text: joinDetails([zone.code, describeZoneType(zone, subject.localization)]),
    });
  }
  const features = [...areas, ...labels];
  return buildFigureBlocks(subject, map, {
    features,
    legendItems,
    isParcelFilled: zones.length === 0,
  });
}
