import type { Translations } from '../pt-BR';

export const alerts: Translations['alerts'] = {};
