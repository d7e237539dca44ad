import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/spacing';
import { SplitRow } from '../layout/SplitRow';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface SectionTitleProps {
  title: string;
  /** Text at the end of the line, such as a subtotal. */
  detail?: string;
  detailColor?: ColorName;
  action?: { label: string; onPress(): void };
}

export function SectionTitle({
  title,
  detail,
  detailColor = 'secondary',
  action,
}: SectionTitleProps): ReactNode {
  return (
    <View style={[styles.container, action && styles.withAction]}>
      <SplitRow>
        <Text role="heading" variant="note" weight="semibold" color="secondary">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="note" color={detailColor}>
            {detail}
          </Text>
        )}
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <Text variant="note" weight="semibold" color="primary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.xs, marginTop: SPACING.xs },
  // Cancels the transparent part of the action's touch target.
  withAction: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
  action: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
