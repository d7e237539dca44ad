import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '../../theme/shadows';
import { RADII, SPACING } from '../../theme/spacing';
import { createStyles } from '../../theme/theme';
import { Icon, type IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface OptionCardProps {
  icon: IconName;
  title: string;
  description: string;
  isSelected: boolean;
  onPress(): void;
}

/** One answer to a question that fills a screen. */
export function OptionCard({
  icon,
  title,
  description,
  isSelected,
  onPress,
}: OptionCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={title}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <IconCircle icon={icon} tone={isSelected ? 'green' : 'neutral'} />
      <View style={styles.text}>
        <Text variant="heading">{title}</Text>
        <Text variant="note" color="secondary">
          {description}
        </Text>
      </View>
      <View style={styles.indicator}>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'primary' : 'tertiary'}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingRight: 40,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  selected: { borderColor: colors.primary },
  text: { flexGrow: 1, maxWidth: '100%', flexBasis: 140 * fontScale, gap: SPACING.xs },
  indicator: { position: 'absolute', top: SPACING.lg, right: SPACING.md },
}));
