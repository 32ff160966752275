import type { ParcelAddresses } from '../../domain/address';
import { formatCoordinates } from '../../domain/coordinates';
import { findInteriorPoint } from '../../domain/geometry';
import { joinDetails } from '../../domain/text';
import type { Verifiable } from '../../domain/verifiable';
import { chooseFrame } from '../map/chooseFrame';
import type { FramedImage } from '../map/mapFigure';
import type { MapFrame } from '../map/mapFrame';
import { buildAddressDetail } from './addressDetail';
import { buildFigureBlocks } from './figureBlocks';
import { buildMunicipalityCard, buildReferenceCard } from './parcelCards';
import type { DocumentBody, DocumentSubject } from './parcelDocument';

const VIEW_HEIGHT_MM = 82;
const MIN_CLOSE_SCALE = 2000;

type LocationPlanData = {
  wideMap: FramedImage;
  closeMap: FramedImage;
  addresses: Verifiable<ParcelAddresses>;
};

/** The wide view is at 1:10,000, or at 1:25,000 when the close view is itself wide. */
export function chooseLocationFrames({
  parcel,
  shapes,
}: DocumentSubject): Record<'wide' | 'close', MapFrame> {
  const heightMm = VIEW_HEIGHT_MM;
  const close = chooseFrame(parcel.geometry, shapes, { heightMm, minScale: MIN_CLOSE_SCALE });
  const minScale = close.scale > MIN_CLOSE_SCALE ? 25_000 : 10_000;
  return { close, wide: chooseFrame(parcel.geometry, [], { heightMm, minScale }) };
}

export function buildLocationPlan(
  subject: DocumentSubject,
  { wideMap, closeMap, addresses }: LocationPlanData,
): DocumentBody {
  const { parcel, localization } = subject;
  const { t, formatScale } = localization;
  const coordinatesCard = {
    label: t('parcel.coordinates'),
    value: formatCoordinates(findInteriorPoint(parcel.geometry)),
    detail: t('pdf.location.coordinateSystem'),
  };
  const wideTitle = joinDetails([t('pdf.location.wideView'), formatScale(wideMap.frame.scale)]);
  const closeTitle = joinDetails([t('pdf.location.closeView'), formatScale(closeMap.frame.scale)]);
  return {
    blocks: [
      {
        kind: 'cards',
        cards: [buildReferenceCard(subject), buildMunicipalityCard(subject), coordinatesCard],
      },
      { kind: 'heading', text: wideTitle },
      // At this scale the shapes and their numbers would hide the parcel.
      { kind: 'map', ...wideMap, parcel, shapes: [], features: [] },
      { kind: 'heading', text: closeTitle },
      ...buildFigureBlocks(subject, closeMap),
      { kind: 'details', items: [buildAddressDetail(subject, addresses)] },
    ],
  };
}
