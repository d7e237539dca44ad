import { hide } from 'react-native-bootsplash';
import type { SplashScreen } from '../types';

export const splashScreen: SplashScreen = {
  hide: () => hide({ fade: true }),
};
