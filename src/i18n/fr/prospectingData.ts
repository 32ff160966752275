import type { Translations } from '../en';

export const prospectingData: Translations['prospectingData'] = {};
