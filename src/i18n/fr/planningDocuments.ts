import type { Translations } from '../en';

export const planningDocuments: Translations['planningDocuments'] = {};
