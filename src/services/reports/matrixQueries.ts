import { getGeometryBounds } from '../../domain/bounds';
import { computeGeometryArea } from '../../domain/geometry';
import {
  computeFootprintByKind,
  findLastSaleLandUse,
  findLocalityName,
  type MatrixReport,
} from '../../domain/matrix';
import type { Parcel } from '../../domain/parcel';
import { mapVerifiable } from '../../domain/verifiable';
import { fetchSupplementary } from '../fetchSupplementary';
import type { ServiceContext } from '../serviceContext';
import { getParcelTransactionsQuery } from './transactionQueries';

/** Loads the data of the matrix statement. Every part is supplementary to `parcel` itself. */
export async function loadMatrixReport(
  context: ServiceContext,
  parcel: Parcel,
): Promise<MatrixReport> {
  const { matrix, parcels } = context.sources;
  const { id, inseeCode, geometry } = parcel;
  const [localities, subdivisions, builtFootprint, history] = await Promise.all([
    fetchSupplementary(context, {
      queryKey: ['localities', inseeCode],
      queryFn: () => matrix.listLocalities(inseeCode),
    }),
    fetchSupplementary(context, {
      queryKey: ['fiscalSubdivisions', id],
      queryFn: () => matrix.listSubdivisions(parcel),
    }),
    fetchSupplementary(context, {
      queryKey: ['builtFootprint', id],
      async queryFn() {
        const buildings = await parcels.listBuildings(getGeometryBounds(geometry));
        return computeFootprintByKind(geometry, buildings.records);
      },
    }),
    fetchSupplementary(context, getParcelTransactionsQuery(context, parcel)),
  ]);
  return {
    measuredAreaM2: computeGeometryArea(geometry),
    localityName: mapVerifiable(localities, (value) => findLocalityName(geometry, value)),
    subdivisions,
    builtFootprint,
    landUse: mapVerifiable(history, (value) => findLastSaleLandUse(value, id)),
  };
}
