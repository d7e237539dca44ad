import type { Translations } from '../pt-BR';

export const reports: Translations['reports'] = {};
