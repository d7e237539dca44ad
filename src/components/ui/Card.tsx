import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '../../theme/colors';
import { SHADOWS } from '../../theme/shadows';
import { RADII, SPACING } from '../../theme/spacing';
import { createStyles, useTheme } from '../../theme/theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Tints the card. */
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
  /** Makes the whole card one button, named by its text. It must then hold no other control. */
  onPress?(): void;
}

export function Card({ children, tone, style, onPress }: CardProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    tone ? { backgroundColor: colors[`${tone}Tint`] } : styles.surface,
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: RADII.card, padding: SPACING.lg, gap: SPACING.md },
  surface: { backgroundColor: colors.surface, boxShadow: SHADOWS.card },
}));
