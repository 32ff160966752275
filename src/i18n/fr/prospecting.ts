import type { Translations } from '../en';

export const prospecting: Translations['prospecting'] = {};
