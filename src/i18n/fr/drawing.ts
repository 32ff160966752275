import type { Translations } from '../en';

export const drawing: Translations['drawing'] = {};
