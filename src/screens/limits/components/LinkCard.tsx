import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SplitRow } from '../../../components/layout/SplitRow';
import { ListCard } from '../../../components/lists/ListCard';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../theme/spacing';

export interface Suggestion {
  message: string;
  actionLabel: string;
  onPress(): void;
}

interface LinkCardProps {
  children: ReactNode;
  suggestion: Suggestion | null;
  onPress(): void;
}

/** A card that opens a screen. `suggestion` is a sibling control, because screen readers skip a nested one. */
export function LinkCard({ children, suggestion, onPress }: LinkCardProps): ReactNode {
  return (
    <ListCard>
      <Touchable onPress={onPress} style={styles.body}>
        {children}
      </Touchable>
      {suggestion && (
        <Touchable onPress={suggestion.onPress} style={styles.suggestion}>
          <SplitRow>
            <Text variant="note" color="secondary">
              {suggestion.message}
            </Text>
            <Text variant="note" weight="semibold" color="primary">
              {suggestion.actionLabel}
            </Text>
          </SplitRow>
        </Touchable>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  body: { padding: SPACING.lg },
  suggestion: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
