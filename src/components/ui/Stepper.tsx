import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SHADOWS } from '../../theme/shadows';
import { RADII, TOUCH_TARGET_SIZE } from '../../theme/spacing';
import { createStyles } from '../../theme/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface StepperProps {
  label: string;
  /** Names the arrows for screen readers. */
  unit: 'day' | 'month' | 'year';
  variant?: 'surface' | 'gradient' | 'inset';
  /** Takes only the width of its content. Yoga widens a view with a growing child to all the available space. */
  isCompact?: boolean;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep(step: -1 | 1): void;
  onLabelPress?(): void;
}

/** Moves through periods one at a time. */
export function Stepper({
  label,
  unit,
  variant = 'surface',
  isCompact,
  hasPrevious,
  hasNext,
  onStep,
  onLabelPress,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = variant === 'gradient' ? 'onGradient' : 'text';
  const labelStyle = [styles.label, !isCompact && styles.fill];
  const labelText = (
    <Text variant="label" color={color} align="center" aria-live="polite" style={styles.labelText}>
      {label}
    </Text>
  );

  return (
    <View style={[styles.stepper, styles[variant]]}>
      <IconButton
        icon="chevron-left"
        label={t(`common.previous.${unit}`)}
        color={color}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      {onLabelPress ? (
        <Touchable aria-label={label} onPress={onLabelPress} style={labelStyle}>
          {labelText}
          <Icon name="menu-down" size={20} color={color} />
        </Touchable>
      ) : (
        <View style={labelStyle}>{labelText}</View>
      )}
      <IconButton
        icon="chevron-right"
        label={t(`common.next.${unit}`)}
        color={color}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.card },
  surface: { backgroundColor: colors.surface, boxShadow: SHADOWS.card },
  gradient: { backgroundColor: colors.gradientInset },
  inset: { backgroundColor: colors.surfaceVariant },
  label: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  fill: { flexGrow: 1 },
  labelText: { flexShrink: 1 },
}));
