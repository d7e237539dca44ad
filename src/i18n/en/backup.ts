import type { Translations } from '../pt-BR';

export const backup: Translations['backup'] = {};
