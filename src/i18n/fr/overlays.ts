import type { Translations } from '../en';

export const overlays: Translations['overlays'] = {};
