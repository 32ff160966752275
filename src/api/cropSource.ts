import type { ApiClients } from './apiClients';

export type CropSource = object;

export function createCropSource(_clients: ApiClients): CropSource {
  return {};
}
