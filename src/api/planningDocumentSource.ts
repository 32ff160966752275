import { z } from 'zod';
import { deduplicateByKey } from '../domain/collections';
import { getCityCode } from '../domain/inseeCode';
import type { Municipality } from '../domain/municipality';
import { PLAN_TYPES, type PlanningDocument, type PlanningFile } from '../domain/planningDocument';
import type { ApiClients } from './apiClients';
import { matchOneOf, matchPoint } from './cql';
import { optionalTextSchema } from './parseReply';
import { describeFileEntry, parseDateSuffix } from './planningFileName';
import { buildPlanFileLink, buildPlanPageUrl } from './regulationLink';
import type { WfsLayer } from './wfsClient';

type MunicipalityLocation = Pick<Municipality, 'inseeCode' | 'center'>;

export type PlanningDocumentSource = {
  /** Returns the current version of each plan that covers the municipality, main plan first. */
  listDocuments(municipality: MunicipalityLocation): Promise<PlanningDocument[]>;
};

const GPU_REQUEST = { source: 'urbanPlan', endpoint: 'urbanPlan' } as const;

const partitionSchema = z.object({ partition: z.string().min(1) });

const documentSchema = z.object({
  id: z.string().min(1),
  type: optionalTextSchema,
  originalName: optionalTextSchema,
  effectiveStatus: optionalTextSchema,
  legalStatus: optionalTextSchema,
  grid: z.object({ title: optionalTextSchema, type: optionalTextSchema }).nullish(),
});
type GpuDocument = z.infer<typeof documentSchema>;

const fileListSchema = z.array(
  z.object({ name: z.string().min(1), title: optionalTextSchema, path: optionalTextSchema }),
);

/** A partition identifies a plan across its versions. */
function createPartitionLayer(typeName: string): WfsLayer<string> {
  return {
    source: 'urbanPlan',
    typeName,
    propertyNames: ['partition'],
    parseFeature: ({ properties }) => partitionSchema.safeParse(properties).data?.partition ?? null,
  };
}

const MUNICIPALITY_LINK_LAYER = createPartitionLayer('wfs_du:doc_urba_com');
const PLAN_EXTENT_LAYER = createPartitionLayer('wfs_du:document');

function getStatus({ effectiveStatus, legalStatus }: GpuDocument): PlanningDocument['status'] {
  if (effectiveStatus === 'NON_EXECUTOIRE') return 'notEnforceable';
  return effectiveStatus === 'EN_VIGUEUR' && legalStatus === 'APPROVED' ? 'inForce' : 'unconfirmed';
}

function getTypeRank({ type }: PlanningDocument): number {
  return type ? PLAN_TYPES.indexOf(type) : PLAN_TYPES.length;
}

export function createPlanningDocumentSource(clients: ApiClients): PlanningDocumentSource {
  const { http, wfs, baseUrls } = clients;

  /** The document API cannot answer this: it files an intercommunal plan under a SIREN. */
  async function listPartitions({ inseeCode, center }: MunicipalityLocation): Promise<string[]> {
    const inseeCodes = [...new Set([inseeCode, getCityCode(inseeCode)])];
    const links = await wfs.listFeatures(MUNICIPALITY_LINK_LAYER, matchOneOf('insee', inseeCodes));
    if (links.records.length > 0 || !center) return links.records;
    const extents = await wfs.listFeatures(PLAN_EXTENT_LAYER, matchPoint('the_geom', center));
    return extents.records;
  }

  function listCurrentVersions(partition: string): Promise<GpuDocument[]> {
    // Without `status`, archived versions fill the first page.
    const params = { partition, status: 'document.production' };
    const request = { ...GPU_REQUEST, path: '/api/document', params };
    return http.fetchJson(request, z.array(documentSchema));
  }

  async function listFiles(documentId: string): Promise<PlanningFile[]> {
    const path = `/api/document/${encodeURIComponent(documentId)}/files`;
    const entries = await http.fetchJson({ ...GPU_REQUEST, path }, fileListSchema);
    return deduplicateByKey(entries, (entry) => entry.name).map((entry) => ({
      ...describeFileEntry(entry),
      link: buildPlanFileLink(baseUrls.urbanPlan, documentId, entry.name),
    }));
  }

  async function loadDocument(version: GpuDocument): Promise<PlanningDocument> {
    const { id, grid } = version;
    return {
      id,
      type: PLAN_TYPES.find((type) => type.toUpperCase() === version.type?.toUpperCase()) ?? null,
      intercommunalName: grid?.type === 'epci' ? grid.title : null,
      status: getStatus(version),
      approvalDate: parseDateSuffix(version.originalName ?? ''),
      pageUrl: buildPlanPageUrl(baseUrls.urbanPlan, id),
      files: await listFiles(id),
    };
  }

  return {
    async listDocuments(municipality) {
      const partitions = [...new Set(await listPartitions(municipality))];
      const versions = await Promise.all(partitions.map(listCurrentVersions));
      const documents = await Promise.all(versions.flat().map(loadDocument));
      return documents.sort((first, second) => getTypeRank(first) - getTypeRank(second));
    },
  };
}
