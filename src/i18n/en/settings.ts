import type { Translations } from '../pt-BR';

export const settings: Translations['settings'] = {
  title: 'Settings',
};
