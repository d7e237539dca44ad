import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../theme/spacing';
import { createStyles } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const CHIP_HEIGHT = 36;

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  onPress(): void;
}

export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  role = 'button',
  isSelected = false,
  onPress,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'green' : 'text';
  const checkboxIcon = isSelected ? 'checkbox-marked' : 'checkbox-blank-outline';
  const leadingIcon = role === 'checkbox' ? checkboxIcon : icon;

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {leadingIcon && <Icon name={leadingIcon} size={17} color={color} />}
        <Text
          weight={isSelected ? 'semibold' : 'medium'}
          color={color}
          numberOfLines={role === 'checkbox' ? undefined : 1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: 256,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  chip: {
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.greenTint, backgroundColor: colors.greenTint },
  label: { flexShrink: 1 },
}));
