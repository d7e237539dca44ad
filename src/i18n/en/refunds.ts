import type { Translations } from '../pt-BR';

export const refunds: Translations['refunds'] = {};
