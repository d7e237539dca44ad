import type { ComponentRef, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/spacing';
import { CHIP_HEIGHT } from './Chip';

interface ChipRowProps {
  children: ReactNode;
  /** `scroll` runs to the edges of a parent padded by `SPACING.lg`. */
  variant?: 'scroll' | 'wrap';
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
}

export function ChipRow({ children, variant = 'scroll', scrollRef }: ChipRowProps): ReactNode {
  if (variant === 'wrap') {
    return <View style={[styles.row, styles.wrap]}>{children}</View>;
  }
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, styles.scroll]}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Cancels the transparent part of the chips' touch targets.
  row: { marginVertical: (CHIP_HEIGHT - TOUCH_TARGET_SIZE) / 2 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
