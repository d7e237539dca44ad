import { getLocales } from 'react-native-localize';
import type { Locale } from '../types';

export const locale: Locale = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
};
