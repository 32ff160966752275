import { z } from 'zod';
import { BASE_MAPS, OVERLAYS } from './mapLayers';
import { AREA_UNITS, LENGTH_UNITS } from './units';

export type Language = 'fr' | 'en';

export const LANGUAGE_SETTINGS = ['device', 'fr', 'en'] as const;

const HELP_TOPICS = ['menu', 'search', 'settings', 'layers', 'draw', 'locate'] as const;
export type HelpTopic = (typeof HELP_TOPICS)[number];

export const settingsSchema = z.object({
  language: z.enum(LANGUAGE_SETTINGS),
  lengthUnit: z.enum(LENGTH_UNITS),
  areaUnit: z.enum(AREA_UNITS),
  showParcelNumbers: z.boolean(),
  showBuilt: z.boolean(),
  showHelp: z.boolean(),
  shownHelpTopics: z.array(z.enum(HELP_TOPICS)),
  defaultBaseMap: z.enum(BASE_MAPS),
  overlays: z.record(z.enum(OVERLAYS), z.boolean()),
  overlayOpacity: z.record(z.enum(OVERLAYS), z.number().min(0).max(1)),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  language: 'device',
  lengthUnit: 'm',
  areaUnit: 'm2',
  showParcelNumbers: true,
  showBuilt: true,
  showHelp: true,
  shownHelpTopics: [],
  defaultBaseMap: 'satellite',
  overlays: { plu: false, drone: false, rpg: false },
  overlayOpacity: { plu: 0.6, drone: 0.6, rpg: 0.6 },
};

/** `deviceLanguageCode` is an ISO 639 code, such as `fr`. */
export function resolveLanguage(
  setting: Settings['language'],
  deviceLanguageCode: string,
): Language {
  if (setting !== 'device') return setting;
  return deviceLanguageCode === 'fr' ? 'fr' : 'en';
}
