import type { Translations } from '../pt-BR';

export const guide: Translations['guide'] = {};
