import type { Translations } from '../pt-BR';

export const das: Translations['das'] = {};
