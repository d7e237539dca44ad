import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import {
  FONT_FAMILIES,
  getFontStyle,
  type FontWeight,
  type TextVariant,
} from '../../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Gives digits equal widths, for amounts in a column. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors, fontScale } = useTheme();
  return (
    <NativeText
      // `getFontStyle` already applies the system's text size.
      allowFontScaling={false}
      style={[
        styles.text,
        getFontStyle(variant, fontScale),
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
  tabular: { fontVariant: ['tabular-nums'] },
});
