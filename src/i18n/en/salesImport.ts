import type { Translations } from '../pt-BR';

export const salesImport: Translations['salesImport'] = {};
