import type { Sources } from '../../src/api/createSources';
import type { FakeContext } from './fakeContext';
import { createFakeAddressSource } from './fakeAddressSource';
import { createFakeBatchGeocoderSource } from './fakeBatchGeocoderSource';
import { createFakeCropSource } from './fakeCropSource';
import { createFakeDiagnosticSource } from './fakeDiagnosticSource';
import { createFakeDroneZoneSource } from './fakeDroneZoneSource';
import { createFakeGeocoderSource } from './fakeGeocoderSource';
import { createFakeMapTiles } from './fakeMapTiles';
import { createFakeMatrixSource } from './fakeMatrixSource';
import { createFakeMunicipalitySource } from './fakeMunicipalitySource';
import { createFakeParcelSource } from './fakeParcelSource';
import { createFakePermitSource } from './fakePermitSource';
import { createFakePlanningDocumentSource } from './fakePlanningDocumentSource';
import { createFakeRiskSource } from './fakeRiskSource';
import { createFakeTransactionSource } from './fakeTransactionSource';
import { createFakeUrbanRuleSource } from './fakeUrbanRuleSource';
import { createFakeZoneSource } from './fakeZoneSource';

export function createFakeSources(context: FakeContext): Sources {
  return {
    tiles: createFakeMapTiles(context),
    geocoder: createFakeGeocoderSource(context),
    municipalities: createFakeMunicipalitySource(context),
    parcels: createFakeParcelSource(context),
    addresses: createFakeAddressSource(context),
    zones: createFakeZoneSource(context),
    transactions: createFakeTransactionSource(context),
    risks: createFakeRiskSource(context),
    urbanRules: createFakeUrbanRuleSource(context),
    matrix: createFakeMatrixSource(context),
    diagnostics: createFakeDiagnosticSource(context),
    permits: createFakePermitSource(context),
    batchGeocoder: createFakeBatchGeocoderSource(context),
    crops: createFakeCropSource(context),
    droneZones: createFakeDroneZoneSource(context),
    planningDocuments: createFakePlanningDocumentSource(context),
  };
}
