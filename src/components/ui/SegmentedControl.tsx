import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SHADOWS } from '../../theme/shadows';
import { RADII, SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  surface: {
    track: 'surfaceVariant',
    thumb: 'surfaceRaised',
    text: 'secondary',
    selectedText: 'text',
  },
  gradient: {
    track: 'gradientInset',
    thumb: 'onGradient',
    text: 'onGradient',
    selectedText: 'gradientStart',
  },
} as const;

const TRACK_PADDING = SPACING.xs;

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  variant?: keyof typeof VARIANTS;
  /** Takes only the width of its content. Yoga widens a view with a growing child to all the available space. */
  isCompact?: boolean;
  onChange(value: NoInfer<Value>): void;
}

/** A single choice among a few options. They wrap onto more lines when large text needs it. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  variant = 'surface',
  isCompact,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const palette = VARIANTS[variant];
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[palette.track] }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isCompact ? styles.compact : styles.fill,
              isSelected && [styles.thumb, { backgroundColor: colors[palette.thumb] }],
            ]}
          >
            <Text variant="option" color={isSelected ? palette.selectedText : palette.text}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: RADII.button,
  },
  segment: {
    minWidth: 48,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.button - TRACK_PADDING,
  },
  fill: { flexGrow: 1 },
  compact: { paddingHorizontal: SPACING.sm },
  thumb: { boxShadow: SHADOWS.card },
});
