import type { Translations } from '../en';

export const urbanPlan: Translations['urbanPlan'] = {};
