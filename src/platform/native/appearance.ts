import { Appearance as SystemAppearance, Dimensions } from 'react-native';
import type { Appearance } from '../types';

export const appearance: Appearance = {
  getColorScheme: () => (SystemAppearance.getColorScheme() === 'dark' ? 'dark' : 'light'),
  getFontScale: () => Dimensions.get('window').fontScale,

  subscribe(listener) {
    const subscriptions = [
      SystemAppearance.addChangeListener(listener),
      Dimensions.addEventListener('change', listener),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  },

  setColorScheme: scheme => SystemAppearance.setColorScheme(scheme === 'system' ? 'auto' : scheme),
};
