import type { Translations } from '../en';

export const risks: Translations['risks'] = {};
