import type { Translations } from '../en';

export const pdf: Translations['pdf'] = {};
