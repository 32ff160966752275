import type { Translations } from '../en';

export const municipalities: Translations['municipalities'] = {};
