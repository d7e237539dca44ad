import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import { createStyles } from '../../theme/theme';
import { Text } from '../ui/Text';

interface FigureRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
  color?: ColorName;
}

/** One line of a calculation. */
export function FigureRow({ label, value, isTotal, color }: FigureRowProps): ReactNode {
  const styles = useStyles();
  const variant = isTotal ? 'label' : 'body';
  return (
    <View accessible style={styles.row}>
      <Text
        variant={variant}
        color={color ?? (isTotal ? 'text' : 'secondary')}
        style={styles.label}
      >
        {label}
      </Text>
      <Text variant={variant} color={color} isTabular>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  label: { flexGrow: 1, maxWidth: '100%', flexBasis: 110 * fontScale },
}));
