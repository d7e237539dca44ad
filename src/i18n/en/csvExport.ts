import type { Translations } from '../pt-BR';

export const csvExport: Translations['csvExport'] = {};
