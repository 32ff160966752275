import type { Translations } from '../en';

export const matrix: Translations['matrix'] = {};
