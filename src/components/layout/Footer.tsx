import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHADOWS } from '../../theme/shadows';
import { RADII, SPACING } from '../../theme/spacing';
import { createStyles } from '../../theme/theme';

/** Holds a screen's main action at the bottom edge, and above the keyboard while it is open. */
export function Footer({
  children,
  onLayout,
}: Pick<ViewProps, 'children' | 'onLayout'>): ReactNode {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        onLayout={onLayout}
        style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.bar,
  },
}));
