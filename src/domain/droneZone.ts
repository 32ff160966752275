export type DroneLimit =
  | { kind: 'prohibited' }
  | { kind: 'ceiling'; heightM: number }
  /** A wording that the app cannot interpret. `text` is null when the zone states no limit. */
  | { kind: 'unrecognized'; text: string | null };

/** A permanent restriction of the open category. Zones overlap and have no name. */
export type DroneZone = { limit: DroneLimit; description: string | null };

type DroneRestriction = { limit: DroneLimit; descriptions: string[] };

/** `noZone` is not a permission to fly: the dataset omits temporary and unpublished zones. */
export type DroneLookup =
  ({ status: 'restricted' } & DroneRestriction) | { status: 'noZone' | 'notCovered' };

/** An unrecognized text can hide a prohibition, so it ranks before every ceiling. */
function getLimitRank(limit: DroneLimit): number {
  if (limit.kind === 'prohibited') return -2;
  if (limit.kind === 'ceiling') return limit.heightM;
  return limit.text === null ? Number.MAX_VALUE : -1;
}

/** Returns the strictest limit of `zones` and every distinct description; null without a zone. */
export function mergeDroneZones(zones: DroneZone[]): DroneRestriction | null {
  const sortedZones = [...zones].sort(
    (first, second) => getLimitRank(first.limit) - getLimitRank(second.limit),
  );
  const [strictestZone] = sortedZones;
  if (!strictestZone) return null;
  const descriptions = sortedZones.flatMap((zone) => zone.description ?? []);
  return { limit: strictestZone.limit, descriptions: [...new Set(descriptions)] };
}
