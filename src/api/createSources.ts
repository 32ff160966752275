import { createAddressSource, type AddressSource } from './addressSource';
import { createBatchGeocoderSource, type BatchGeocoderSource } from './batchGeocoderSource';
import { createCropSource, type CropSource } from './cropSource';
import { createDiagnosticSource, type DiagnosticSource } from './diagnosticSource';
import { createDroneZoneSource, type DroneZoneSource } from './droneZoneSource';
import { createGeocoderSource, type GeocoderSource } from './geocoderSource';
import { createHttpClient, type HttpClientOptions } from './httpClient';
import { createMapTiles, type MapTiles } from './mapTiles';
import { createMatrixSource, type MatrixSource } from './matrixSource';
import { createMunicipalitySource, type MunicipalitySource } from './municipalitySource';
import { createParcelSource, type ParcelSource } from './parcelSource';
import { createPermitSource, type PermitSource } from './permitSource';
import {
  createPlanningDocumentSource,
  type PlanningDocumentSource,
} from './planningDocumentSource';
import { createRiskSource, type RiskSource } from './riskSource';
import { createTransactionSource, type TransactionSource } from './transactionSource';
import { createUrbanRuleSource, type UrbanRuleSource } from './urbanRuleSource';
import { createWfsClient } from './wfsClient';
import { createZoneSource, type ZoneSource } from './zoneSource';

export type Sources = {
  tiles: MapTiles;
  geocoder: GeocoderSource;
  municipalities: MunicipalitySource;
  parcels: ParcelSource;
  addresses: AddressSource;
  zones: ZoneSource;
  transactions: TransactionSource;
  risks: RiskSource;
  urbanRules: UrbanRuleSource;
  matrix: MatrixSource;
  diagnostics: DiagnosticSource;
  permits: PermitSource;
  batchGeocoder: BatchGeocoderSource;
  crops: CropSource;
  droneZones: DroneZoneSource;
  planningDocuments: PlanningDocumentSource;
};

export function createSources(options: HttpClientOptions): Sources {
  const http = createHttpClient(options);
  const clients = { http, wfs: createWfsClient(http), baseUrls: options.baseUrls };
  return {
    tiles: createMapTiles(clients),
    geocoder: createGeocoderSource(clients),
    municipalities: createMunicipalitySource(clients),
    parcels: createParcelSource(clients),
    addresses: createAddressSource(clients),
    zones: createZoneSource(clients),
    transactions: createTransactionSource(clients),
    risks: createRiskSource(clients),
    urbanRules: createUrbanRuleSource(clients),
    matrix: createMatrixSource(clients),
    diagnostics: createDiagnosticSource(clients),
    permits: createPermitSource(clients),
    batchGeocoder: createBatchGeocoderSource(clients),
    crops: createCropSource(clients),
    droneZones: createDroneZoneSource(clients),
    planningDocuments: createPlanningDocumentSource(clients),
  };
}
