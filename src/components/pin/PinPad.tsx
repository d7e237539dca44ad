import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADII, SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/theme';
import { useErrorAnnouncement } from '../hooks/useErrorAnnouncement';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PinDots } from './PinDots';

const DIGIT_ROWS = ['123', '456', '789'];
const SHORT_WINDOW_HEIGHT = 740;

const VARIANTS = {
  gradient: { key: 'gradientRaised', text: 'onGradient', dot: 'onGradient', error: 'onGradient' },
  surface: { key: 'surfaceVariant', text: 'text', dot: 'primary', error: 'red' },
} as const;

interface IconKey {
  icon: IconName;
  label: string;
  onPress(): void;
}

export interface PinPadProps {
  pin: string;
  dotCount: number;
  variant?: keyof typeof VARIANTS;
  error?: string;
  isDisabled?: boolean;
  /** The key to the left of zero. */
  extraKey?: IconKey;
  onChange(pin: string): void;
}

/** The dots, the error line and the digit keys. */
export function PinPad({
  pin,
  dotCount,
  variant = 'surface',
  error,
  isDisabled,
  extraKey,
  onChange,
}: PinPadProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useErrorAnnouncement(error);
  const palette = VARIANTS[variant];
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const keyStyle = [styles.key, isShortWindow && styles.smallKey];

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Touchable
        key={digit}
        aria-label={digit}
        disabled={isDisabled}
        onPress={() => onChange(pin + digit)}
        style={[keyStyle, { backgroundColor: colors[palette.key] }]}
      >
        <Text variant="title" weight="medium" color={palette.text}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  function renderIconKey({ icon, label, onPress }: IconKey): ReactNode {
    return (
      <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={keyStyle}>
        <Icon name={icon} size={28} color={palette.text} />
      </Touchable>
    );
  }

  return (
    <View style={[styles.pad, isShortWindow && styles.smallPad]}>
      <PinDots
        dotCount={dotCount}
        filledCount={pin.length}
        color={palette.dot}
        hasError={error !== undefined}
      />
      <View style={styles.error}>
        {error !== undefined && (
          <Text role="alert" variant="note" weight="semibold" color={palette.error} align="center">
            {error}
          </Text>
        )}
      </View>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        {extraKey ? renderIconKey(extraKey) : <View style={keyStyle} />}
        {renderDigitKey('0')}
        {renderIconKey({
          icon: 'backspace-outline',
          label: t('pin.deleteDigit'),
          onPress: () => onChange(pin.slice(0, -1)),
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: SPACING.md },
  smallPad: { gap: SPACING.sm },
  error: { minHeight: 20, justifyContent: 'center' },
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xl },
  key: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  smallKey: { width: 68, height: 52 },
});
