import { getPointBounds } from '../../../domain/bounds';
import { deduplicateByKey } from '../../../domain/collections';
import type { LatLon } from '../../../domain/geo';
import { findInteriorPoint } from '../../../domain/geometry';
import { LAND_VALUE_RADIUS_M, type NearbyTransaction } from '../../../domain/landValue';
import { mapInTimeSlices } from '../../../domain/scheduling';
import { colors, selectionStyle } from '../../../theme';
import type { Block } from '../../blocks/block';
import type { LegendItem } from '../../blocks/legend';
import { chooseFrame } from '../../map/chooseFrame';
import type { MapFeature } from '../../map/mapFeatures';
import type { FramedImage } from '../../map/mapFigure';
import { projectToFrame, type MapFrame } from '../../map/mapFrame';
import { layOutMarkers } from '../../map/markerLayout';
import { LOCATOR_RADIUS_MM } from '../../map/selectedParcel';
import { buildFigureBlocks } from '../figureBlocks';
import type { DocumentSubject } from '../parcelDocument';
import { getLocationKey, type ListedSale } from './listedSales';

/** Holds the whole radius at 1:10,000. */
const FIGURE_HEIGHT_MM = 106;
/** More markers would hide the map. */
const MAX_MARKER_COUNT = 50;
const LEADER_STYLE = { stroke: colors.accent, strokeWidthMm: 0.25, casing: colors.surface };
const RADIUS_STYLE = {
  ...LEADER_STYLE,
  strokeWidthMm: 0.4,
  isDashed: true,
  fill: colors.accent,
  fillOpacity: 0.08,
};

type SalesFigure = {
  map: FramedImage;
  center: LatLon;
  radiusM: number;
  /** Each location is a dot. */
  sales: NearbyTransaction[];
  /** The nearest locations also have a marker, where there is room for one. */
  numberedSales: ListedSale[];
};

export function chooseSalesFrame(
  { parcel, shapes }: DocumentSubject,
  radiusM = LAND_VALUE_RADIUS_M,
): MapFrame {
  const requiredBounds = getPointBounds(findInteriorPoint(parcel.geometry), radiusM);
  return chooseFrame(parcel.geometry, shapes, { heightMm: FIGURE_HEIGHT_MM, requiredBounds });
}

async function listMarkerFeatures({
  map: { frame },
  center,
  numberedSales,
}: SalesFigure): Promise<MapFeature[]> {
  const parcelPosition = projectToFrame(center, frame);
  const markers = deduplicateByKey(numberedSales, ({ label }) => label)
    .filter(({ isOnParcel }) => !isOnParcel)
    .slice(0, MAX_MARKER_COUNT)
    .map(({ point, label }) => ({ label, anchor: projectToFrame(point, frame) }));
  const reservedDisc = { ...parcelPosition, radiusMm: LOCATOR_RADIUS_MM };
  const positionedMarkers = await layOutMarkers(markers, reservedDisc, frame);
  const features = positionedMarkers.flatMap(({ anchor, position, label }): MapFeature[] => [
    { kind: 'line', positions: [anchor, position], style: LEADER_STYLE },
    { kind: 'marker', position, label, color: colors.accent },
  ]);
  const label = numberedSales.find(({ isOnParcel }) => isOnParcel)?.label;
  if (label) {
    features.push({ kind: 'marker', position: parcelPosition, label, color: selectionStyle.color });
  }
  return features;
}

export async function buildSalesFigure(
  subject: DocumentSubject,
  figure: SalesFigure,
): Promise<Block[]> {
  const { t, formatDistance } = subject.localization;
  const { map, center, radiusM, sales, numberedSales } = figure;
  const color = colors.accent;
  const positions = await mapInTimeSlices(deduplicateByKey(sales, getLocationKey), ({ point }) =>
    projectToFrame(point, map.frame),
  );
  const legendItems: LegendItem[] = [
    {
      symbol: { kind: 'dashedLine', color },
      text: t('transactions.notice.legend.radius', { radius: formatDistance(radiusM) }),
    },
  ];
  if (sales.length > 0) {
    legendItems.push({ symbol: { kind: 'dot', color }, text: t('transactions.notice.legend.dot') });
  }
  const markerFeatures = await listMarkerFeatures(figure);
  const markerCount = markerFeatures.filter(({ kind }) => kind === 'marker').length;
  if (markerCount > 0) {
    const isComplete = markerCount === new Set(numberedSales.map(({ label }) => label)).size;
    const text = t(`transactions.notice.legend.${isComplete ? 'marker' : 'nearestMarkers'}`);
    legendItems.push({ symbol: { kind: 'marker', color, label: 'n' }, text });
  }
  return buildFigureBlocks(subject, map, {
    features: [
      { kind: 'circle', center, radiusM, style: RADIUS_STYLE },
      { kind: 'dots', positions, color },
      ...markerFeatures,
    ],
    legendItems,
    isParcelLabeled: !numberedSales.some(({ isOnParcel }) => isOnParcel),
  });
}
