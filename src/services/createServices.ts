import { createI18n } from '../i18n/createI18n';
import { createStores, loadStores } from '../storage/createStores';
import { createFileCache } from '../storage/fileCache';
import { createDocumentService, type DocumentService } from './documents/documentService';
import { createDrawingService, type DrawingService } from './drawing/drawingService';
import { createExportService, type ExportService } from './exports/exportService';
import { createCameraService, type CameraService } from './map/cameraService';
import { createSelectionService, type SelectionService } from './parcels/selectionService';
import {
  createPlanningFileService,
  type PlanningFileService,
} from './planning/planningFileService';
import { createPrintQueue } from './printQueue';
import {
  createProspectingService,
  type ProspectingService,
} from './prospecting/prospectingService';
import { createQueryClient } from './query';
import { createSearchService, type SearchService } from './search/searchService';
import type { ServiceContext } from './serviceContext';
import { createTileService, type TileService } from './tiles/tileService';

export type Services = ServiceContext & {
  camera: CameraService;
  selection: SelectionService;
  search: SearchService;
  tiles: TileService;
  drawing: DrawingService;
  documents: DocumentService;
  prospecting: ProspectingService;
  exports: ExportService;
  planningFiles: PlanningFileService;
};

/** The composition root, shared by the app, the tests and the command-line tools. */
export function createServices({
  sources,
  platform,
}: Pick<ServiceContext, 'sources' | 'platform'>): Services {
  const context: ServiceContext = {
    sources,
    platform,
    stores: createStores(platform.keyValueStorage),
    queryClient: createQueryClient(),
    i18n: createI18n(),
    fileCache: createFileCache(platform.cacheFiles),
    printQueue: createPrintQueue(platform.pdfRenderer),
  };
  const camera = createCameraService(context);
  const selection = createSelectionService(context, camera);
  return {
    ...context,
    camera,
    selection,
    search: createSearchService(context, camera, selection),
    tiles: createTileService(context),
    drawing: createDrawingService(context),
    documents: createDocumentService(context),
    prospecting: createProspectingService(context),
    exports: createExportService(context),
    planningFiles: createPlanningFileService(context),
  };
}

/** Loads what the device has stored. Makes no request, and never rejects. */
export async function startServices(services: Services): Promise<void> {
  const { stores, platform, queryClient, selection } = services;
  await loadStores(stores);
  await Promise.allSettled([
    services.documents.recoverInterruptedWork(),
    services.exports.recoverInterruptedWork(),
    services.planningFiles.recoverInterruptedWork(),
  ]);

  platform.network.subscribe(() => {
    if (!platform.network.isOnline()) return;
    void selection.retryLookup();
    void queryClient.refetchQueries({
      type: 'active',
      predicate: (query) => query.state.status === 'error',
    });
  });
}
