import type { Translations } from '../pt-BR';

export const insights: Translations['insights'] = {};
