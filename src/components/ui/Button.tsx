import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../theme/spacing';
import { useTheme } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant =
  'primary' | 'tonal' | 'neutral' | 'danger' | 'text' | 'dangerText' | 'inverse' | 'inverseText';

const VARIANTS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'green', background: 'greenTint' },
  neutral: { foreground: 'secondary', background: 'surfaceVariant' },
  danger: { foreground: 'onDanger', background: 'danger' },
  text: { foreground: 'primary' },
  dangerText: { foreground: 'red' },
  inverse: { foreground: 'gradientStart', background: 'onGradient' },
  inverseText: { foreground: 'onGradient' },
};

interface ButtonProps {
  label: string;
  /** The `inverse` variants are for the green gradient. */
  variant?: ButtonVariant;
  size?: 'medium' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  onPress(): void;
}

export function Button({
  label,
  variant = 'primary',
  size = 'medium',
  icon,
  isDisabled,
  isLoading,
  onPress,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        size === 'small' && styles.small,
        background && { backgroundColor: colors[background] },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[foreground]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={foreground} />
      )}
      <Text
        variant={size === 'small' ? 'body' : 'heading'}
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  small: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});
