import { useEffect, useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { Preferences } from '../../domain/records';
import { createI18n, resolveLanguage } from '../../i18n/i18n';
import { useServices } from '../../platform/ServicesContext';
import { createTheme, ThemeContext } from '../../theme/theme';

/** Provides the theme and the language that `preferences` and the device select. */
export function PreferencesProvider({
  preferences,
  children,
}: {
  preferences: Preferences;
  children: ReactNode;
}): ReactNode {
  const { appearance, locale } = useServices();
  const systemScheme = useSyncExternalStore(appearance.subscribe, appearance.getColorScheme);
  const fontScale = useSyncExternalStore(appearance.subscribe, appearance.getFontScale);
  const scheme = preferences.theme === 'system' ? systemScheme : preferences.theme;
  const language = resolveLanguage(preferences.language, locale.getLanguageTags());

  const theme = useMemo(() => createTheme(scheme, fontScale), [scheme, fontScale]);
  const i18n = useMemo(() => createI18n(language), [language]);
  useEffect(() => appearance.setColorScheme(preferences.theme), [appearance, preferences.theme]);

  return (
    <ThemeContext value={theme}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </ThemeContext>
  );
}
