import { fromByteArray } from 'base64-js';
import type { MapImage } from '../../domain/mapLayers';
import type { Parcel } from '../../domain/parcel';
import { mapInTimeSlices } from '../../domain/scheduling';
import type { Shape } from '../../domain/shape';
import type { Localization } from '../../i18n/localization';
import { colors } from '../../theme';
import { markup, type Markup } from '../markup';
import { BLOCK_GAP_MM, type Fragment } from '../pagination';
import { renderFeature, type MapFeature } from './mapFeatures';
import type { MapFrame } from './mapFrame';
import { renderSelectedParcel } from './selectedParcel';
import { renderShape, renderShapeMarker } from './shapes';
import { layOutNorthArrow, layOutScaleBar } from './symbols';

/** A multiple of 3, so that only the last chunk has Base64 padding. */
const ENCODING_CHUNK_BYTES = 3 * 8192;

/** `image` covers exactly `frame.bounds`. */
export type FramedImage = { frame: MapFrame; image: MapImage };

export type MapFigure = FramedImage & {
  parcel: Parcel;
  shapes: Shape[];
  features: MapFeature[];
  /** False leaves the colours under the parcel unchanged. The default is true. */
  isParcelFilled?: boolean;
  /** False leaves out the parcel number, where markers would cover it. The default is true. */
  isParcelLabeled?: boolean;
};

/** The print engine does not report an image that fails to load, so the bytes are embedded. */
async function encodeDataUri({ mimeType, bytes }: MapImage, signal?: AbortSignal): Promise<Markup> {
  const chunks: Uint8Array[] = [];
  for (let offset = 0; offset < bytes.length; offset += ENCODING_CHUNK_BYTES) {
    chunks.push(bytes.subarray(offset, offset + ENCODING_CHUNK_BYTES));
  }
  const encodedChunks = await mapInTimeSlices(
    chunks,
    (chunk) => markup`${fromByteArray(chunk)}`,
    signal,
  );
  return markup`data:${mimeType};base64,${encodedChunks}`;
}

export async function layOutMapFigure(
  {
    frame,
    image,
    parcel,
    shapes,
    features,
    isParcelFilled = true,
    isParcelLabeled = true,
  }: MapFigure,
  localization: Localization,
  signal?: AbortSignal,
): Promise<Fragment> {
  const { widthMm, heightMm } = frame;
  const overlays = [layOutNorthArrow(frame), layOutScaleBar(frame, localization)];
  const renderFeatures = (items: MapFeature[]): Promise<Markup[]> =>
    mapInTimeSlices(items, (feature) => renderFeature(feature, frame, overlays), signal);

  const imageUri = await encodeDataUri(image, signal);
  const layers = await renderFeatures(features.filter(({ kind }) => kind !== 'marker'));
  const markers = await renderFeatures(features.filter(({ kind }) => kind === 'marker'));
  const shapeLayers = await mapInTimeSlices(shapes, (shape) => renderShape(shape, frame), signal);
  const shapeMarkers = await mapInTimeSlices(
    [...shapes.entries()],
    ([index, shape]) => renderShapeMarker(shape, index, frame) ?? [],
    signal,
  );
  const parcelOptions = { overlays, isFilled: isParcelFilled, isLabeled: isParcelLabeled };

  // The nested SVG clips its content to the frame.
  const content = markup`
    <svg width="${widthMm}" height="${heightMm}" fill="none" fill-rule="evenodd"
      stroke-linejoin="round">
      <image width="${widthMm}" height="${heightMm}" preserveAspectRatio="none"
        href="${imageUri}" />
      ${layers}
      ${renderSelectedParcel(parcel, frame, parcelOptions)}
      ${shapeLayers}
      ${overlays.map((overlay) => overlay.content)}
      ${markers}
      ${shapeMarkers.flat()}
    </svg>
    <rect width="${widthMm}" height="${heightMm}" fill="none"
      stroke="${colors.navy}" stroke-width="0.25" />`;
  return { content, heightMm, gapBeforeMm: BLOCK_GAP_MM };
}
