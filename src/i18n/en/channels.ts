import type { Translations } from '../pt-BR';

export const channels: Translations['channels'] = {};
