import { CROP_REGISTER_YEAR, type Crop } from '../domain/crop';
import type { DroneLimit, DroneLookup } from '../domain/droneZone';
import { joinDetails } from '../domain/text';
import { UNITS } from '../domain/units';
import { cropGroupNames, cropNames } from './en/cropNames';
import type { Localization } from './localization';
import { NO_BREAK_SPACE } from './numberFormat';

const HECTARE_DECIMAL_COUNT = 2;

export type LookupText = { title: string; subtitle: string };

function isKeyOf<Table extends object>(table: Table, key: PropertyKey): key is keyof Table {
  return Object.hasOwn(table, key);
}

/** A code added by a later edition is shown as it is, after the name of its group. */
function getCropName({ code, groupCode }: Crop, { t }: Localization): string {
  if (code && isKeyOf(cropNames, code)) return t(`overlays.cropNames.${code}`);
  const groupKey = `group${groupCode}`;
  const groupName = isKeyOf(cropGroupNames, groupKey)
    ? t(`overlays.cropGroupNames.${groupKey}`)
    : t('overlays.crop.unnamed');
  return code ? `${groupName} (${code})` : groupName;
}

/** The area stays in hectares in every unit setting: the register has no finer precision. */
export function describeCrop(crop: Crop | null, localization: Localization): LookupText {
  const { t, formatQuantity } = localization;
  const register = t('overlays.crop.register', { year: CROP_REGISTER_YEAR });
  if (!crop) return { title: t('overlays.crop.none'), subtitle: register };
  const { siValue, symbol } = UNITS.ha;
  const area =
    crop.areaM2 === null
      ? null
      : formatQuantity(crop.areaM2 / siValue, symbol, HECTARE_DECIMAL_COUNT);
  return { title: getCropName(crop, localization), subtitle: joinDetails([register, area]) };
}

/** The ceiling stays in metres in every unit setting, as the regulation states it. */
function describeDroneLimit(limit: DroneLimit, { t, formatQuantity }: Localization): string {
  if (limit.kind === 'prohibited') return t('overlays.drone.prohibited');
  if (limit.kind === 'ceiling') {
    return t('overlays.drone.ceiling', { height: formatQuantity(limit.heightM, 'm') });
  }
  if (limit.text === null) return t('overlays.drone.regulated');
  return t('overlays.drone.unrecognized', { text: limit.text });
}

export function describeDroneLookup(lookup: DroneLookup, localization: Localization): LookupText {
  const { t } = localization;
  if (lookup.status === 'restricted') {
    const title = describeDroneLimit(lookup.limit, localization);
    // The provider writes a breaking space before a colon or a unit.
    const subtitle = lookup.descriptions.join('\n').replace(/ (?=:|m$)/gm, NO_BREAK_SPACE);
    return { title, subtitle };
  }
  if (lookup.status === 'noZone') {
    return { title: t('overlays.drone.noZone'), subtitle: t('overlays.drone.generalCeiling') };
  }
  return { title: t('overlays.drone.notCovered'), subtitle: t('overlays.drone.notCoveredMessage') };
}
