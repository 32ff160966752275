import { getGeometryBounds } from '../../domain/bounds';
import { describeParcel } from '../../i18n/describeParcel';
import { selectionStyle } from '../../theme';
import type { Block } from '../blocks/block';
import type { LegendItem } from '../blocks/legend';
import type { MapFeature } from '../map/mapFeatures';
import type { FramedImage, MapFigure } from '../map/mapFigure';
import { areBoundsInFrame } from '../map/mapFrame';
import { listShapeLegendItems } from '../map/shapes';
import type { DocumentSubject } from './parcelDocument';

type FigureOptions = Pick<MapFigure, 'isParcelFilled' | 'isParcelLabeled'> & {
  features?: MapFeature[];
  /** Explains `features`. The parcel and the shapes are always listed. */
  legendItems?: LegendItem[];
};

/** Returns the map with the parcel and the shapes, its legend, and a note if the parcel is cut. */
export function buildFigureBlocks(
  { parcel, shapes, localization }: DocumentSubject,
  { frame, image }: FramedImage,
  { features = [], legendItems = [], isParcelFilled = true, isParcelLabeled }: FigureOptions = {},
): Block[] {
  const { color, casingColor: outlineColor } = selectionStyle;
  const parcelItem: LegendItem = {
    symbol: { kind: isParcelFilled ? 'area' : 'line', color, outlineColor },
    text: describeParcel(parcel, localization),
  };
  const shapeItems = listShapeLegendItems(shapes, frame, localization);
  const blocks: Block[] = [
    { kind: 'map', frame, image, parcel, shapes, features, isParcelFilled, isParcelLabeled },
    { kind: 'legend', items: [parcelItem, ...legendItems, ...shapeItems] },
  ];
  if (!areBoundsInFrame(getGeometryBounds(parcel.geometry), frame)) {
    const scale = localization.formatScale(frame.scale);
    blocks.push({
      kind: 'note',
      tone: 'warning',
      text: localization.t('pdf.parcelCut', { scale }),
    });
  }
  return blocks;
}
