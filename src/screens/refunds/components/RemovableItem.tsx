import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { Tone } from '../../../theme/colors';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../theme/spacing';

interface RemovableItemProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  pressLabel: string;
  removeLabel: string;
  isBusy?: boolean;
  onPress(): void;
  onRemove(): void;
}

/** A chosen sale or file, with a button beside it that clears the choice. */
export function RemovableItem({
  icon,
  tone,
  title,
  subtitle,
  pressLabel,
  removeLabel,
  isBusy,
  onPress,
  onRemove,
}: RemovableItemProps): ReactNode {
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${pressLabel}, ${subtitle}`}
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={onPress}
        style={styles.item}
      >
        <IconCircle icon={icon} tone={tone} />
        <View style={styles.text}>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="tertiary">
            {subtitle}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        color="secondary"
        label={removeLabel}
        isDisabled={isBusy}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin cancels the transparent part of the remove button's touch target.
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  item: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flex: 1, gap: 1 },
});
