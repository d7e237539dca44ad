import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/theme';

interface ColumnsProps {
  children: ReactNode;
  /** The width, at the normal text size, below which the columns stack. */
  minColumnWidth?: number;
}

/** Lays `children` side by side in equal widths. */
export function Columns({ children, minColumnWidth = 120 }: ColumnsProps): ReactNode {
  const { fontScale } = useTheme();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child =>
          child && (
            <View style={[styles.column, { flexBasis: minColumnWidth * fontScale }]}>{child}</View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  column: { flexGrow: 1, maxWidth: '100%' },
});
