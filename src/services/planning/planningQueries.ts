import type { Municipality } from '../../domain/municipality';
import type { MunicipalityPlanning } from '../../domain/planningDocument';
import { createCachedQuery } from '../cachedQuery';
import type { Query } from '../query';
import type { ServiceContext } from '../serviceContext';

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

  // A plan can be replaced on any day.
  return createCachedQuery(context, ['planning', municipality.inseeCode], fetchPlanning, {
    maxAgeMs: 0,
  });
}
