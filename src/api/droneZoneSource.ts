import type { ApiClients } from './apiClients';

export type DroneZoneSource = object;

export function createDroneZoneSource(_clients: ApiClients): DroneZoneSource {
  return {};
}
