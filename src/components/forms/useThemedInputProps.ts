import { Platform, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme/theme';

export function useThemedInputProps(): TextInputProps {
  const { colors, isDark } = useTheme();
  return {
    allowFontScaling: false,
    keyboardAppearance: isDark ? 'dark' : 'light',
    placeholderTextColor: colors.tertiary,
    // iOS colors the caret with the selection, where Android would draw an opaque highlight.
    ...(Platform.OS === 'ios'
      ? { selectionColor: colors.primary }
      : { cursorColor: colors.primary }),
  };
}
