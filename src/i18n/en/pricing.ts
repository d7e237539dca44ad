import type { Translations } from '../pt-BR';

export const pricing: Translations['pricing'] = {};
