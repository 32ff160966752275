import type { Translations } from '../en';

export const transactions: Translations['transactions'] = {};
