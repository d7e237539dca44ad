import type { Translations } from '../pt-BR';

export const limits: Translations['limits'] = {};
