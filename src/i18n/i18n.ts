// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n, type ParseKeys } from 'i18next';
import { formatInteger } from '../domain/money';
import type { Preferences } from '../domain/records';
import { en } from './en';
import { ptBR } from './pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ptBR };
  }
}

export type Language = Exclude<Preferences['language'], 'system'>;
export type TranslationKey = ParseKeys;

/** Returns `preference`, or the first supported language of `deviceTags`, or Portuguese. */
export function resolveLanguage(
  preference: Preferences['language'],
  deviceTags: readonly string[],
): Language {
  if (preference !== 'system') {
    return preference;
  }
  const supportedTag = deviceTags.find(tag => /^(pt|en)\b/.test(tag));
  return supportedTag?.startsWith('en') ? 'en' : 'pt-BR';
}

/** In a translation, `{{count, integer}}` prints a number with thousands separators. */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation: language === 'en' ? en : ptBR } },
    initAsync: false,
    // Translations are rendered as native text, never as HTML.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add('integer', formatInteger);
  return i18n;
}
