import type { ApiClients } from './apiClients';

export type BatchGeocoderSource = object;

export function createBatchGeocoderSource(_clients: ApiClients): BatchGeocoderSource {
  return {};
}
