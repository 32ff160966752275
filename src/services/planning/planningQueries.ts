import type { Municipality } from '../../domain/municipality';
import type { MunicipalityPlanning } from '../../domain/planningDocument';
import { createCachedQuery } from '../cachedQuery';
import type { Query } from '../query';
import type { ServiceContext } from '../serviceContext';

/** A plan can be replaced on any day, so a cached list is always refreshed. */
const MAX_AGE_MS = 0;

/** The list is kept in the file cache, so that downloaded files stay reachable offline. */
export function getMunicipalityPlanningQuery(
  context: ServiceContext,
  municipality: Municipality,
): Query<MunicipalityPlanning> {
  const { planningDocuments, urbanRules } = context.sources;

  async function fetchPlanning(): Promise<MunicipalityPlanning> {
    const documents = await planningDocuments.listDocuments(municipality);
    if (documents.length > 0) return { status: 'published', documents };
    const isUnderNationalRules = await urbanRules.isUnderNationalRules(municipality.inseeCode);
    return { status: isUnderNationalRules ? 'nationalRules' : 'nothingPublished' };
  }

  return createCachedQuery(
    context,
    ['planning', municipality.inseeCode],
    fetchPlanning,
    MAX_AGE_MS,
  );
}
