import type { ParcelAddresses } from '../../domain/address';
import type { ScaleChoice } from '../../domain/documentRecord';
import type { BaseMap, MapImage } from '../../domain/mapLayers';
import type { Verifiable } from '../../domain/verifiable';
import type { FramedImage } from '../../pdf/map/mapFigure';
import type { MapFrame } from '../../pdf/map/mapFrame';
import type { DocumentSubject } from '../../pdf/templates/parcelDocument';
import { fetchSupplementary } from '../fetchSupplementary';
import { getCurrentAddressesQuery } from '../parcels/parcelQueries';
import type { Query } from '../query';
import type { ServiceContext } from '../serviceContext';

/** The labels of the plan have a fixed size in pixels, so a denser image makes them unreadable. */
const PIXELS_PER_MM: Record<BaseMap, number> = { satellite: 7.5, plan: 5 };

/** The second argument of every loader, which passes it on to its template. */
export type DocumentJob = DocumentSubject & { scale: ScaleChoice };

function getMapImageQuery(
  { sources }: ServiceContext,
  baseMap: BaseMap,
  { bounds, extent, widthMm }: MapFrame,
): Query<MapImage> {
  const widthPx = Math.round(widthMm * PIXELS_PER_MM[baseMap]);
  const heightPx = Math.round(
    (widthPx * (extent.maxY - extent.minY)) / (extent.maxX - extent.minX),
  );
  const request = { baseMap, bounds, widthPx, heightPx };
  return { queryKey: ['mapImage', request], queryFn: () => sources.tiles.fetchMapImage(request) };
}

/** Fetches the base map of `frame`, which usually comes from `chooseFrame`. */
export async function loadFramedImage(
  context: ServiceContext,
  { baseMap }: DocumentJob,
  frame: MapFrame,
): Promise<FramedImage> {
  const image = await context.queryClient.fetchQuery(getMapImageQuery(context, baseMap, frame));
  return { frame, image };
}

export function loadAddresses(
  context: ServiceContext,
  { parcel }: DocumentJob,
): Promise<Verifiable<ParcelAddresses>> {
  return fetchSupplementary(context, getCurrentAddressesQuery(context, parcel));
}

/** Returns null when the date is not published, or when the source refuses the request. */
export async function loadCadastreEditionDate(
  context: ServiceContext,
  { parcel }: DocumentJob,
): Promise<string | null> {
  const result = await fetchSupplementary(context, {
    queryKey: ['cadastreEditionDate', parcel.inseeCode, parcel.prefix, parcel.section],
    queryFn: () => context.sources.parcels.fetchEditionDate(parcel),
  });
  return result.status === 'verified' ? result.value : null;
}
