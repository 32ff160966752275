import type { QueryClient } from '@tanstack/react-query';
import type { i18n } from 'i18next';
import type { Sources } from '../api/createSources';
import { resolveLanguage } from '../domain/settings';
import { createLocalization, type Localization } from '../i18n/localization';
import type { Device } from '../platform/device';
import type { Stores } from '../storage/createStores';
import type { FileCache } from '../storage/fileCache';
import type { PrintQueue } from './printQueue';

/** The dependencies of every service and query. */
export type ServiceContext = {
  sources: Sources;
  platform: Device;
  stores: Stores;
  queryClient: QueryClient;
  i18n: i18n;
  fileCache: FileCache;
  printQueue: PrintQueue;
};

/** Returns the texts and formats of the current settings. It does not follow later changes. */
export function getLocalization({ stores, platform, i18n }: ServiceContext): Localization {
  const { language: languageSetting, lengthUnit, areaUnit } = stores.settings.getState();
  const language = resolveLanguage(languageSetting, platform.languageCode);
  return createLocalization(i18n, { language, lengthUnit, areaUnit });
}
