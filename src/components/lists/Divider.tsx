import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/spacing';
import { createStyles } from '../../theme/theme';

/** `isInset` aligns the line with the content of a `ListRow`. */
export function Divider({ isInset }: { isInset?: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.line, isInset && styles.inset]} />;
}

const useStyles = createStyles(({ colors }) => ({
  line: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
  inset: { marginHorizontal: SPACING.lg },
}));
