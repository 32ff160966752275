import type { Translations } from '../en';

export const exports: Translations['exports'] = {};
