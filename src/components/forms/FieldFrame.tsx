import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { RADII, SPACING } from '../../theme/spacing';
import { createStyles } from '../../theme/theme';
import { Text } from '../ui/Text';
import { FieldMessage } from './FieldMessage';

export interface FieldFrameProps {
  label: string;
  /** `hero` is the form's main amount: large and without a border. */
  variant?: 'outlined' | 'hero';
  hint?: string;
  error?: string;
  /** A control at the end of the field. */
  accessory?: ReactNode;
  isFocused?: boolean;
  children: ReactNode;
  onPress(): void;
}

/** The label, border and message around a field's value. */
export function FieldFrame({
  label,
  variant = 'outlined',
  hint,
  error,
  accessory,
  isFocused,
  children,
  onPress,
}: FieldFrameProps): ReactNode {
  const styles = useStyles();
  const isOutlined = variant === 'outlined';
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.frame,
          isOutlined && [
            styles.outlined,
            isFocused && styles.focused,
            error !== undefined && styles.invalid,
          ],
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onPress}
          style={[styles.body, isOutlined && styles.outlinedBody]}
        >
          <Text
            aria-hidden
            variant={isOutlined ? 'caption' : 'note'}
            color={isOutlined ? 'tertiary' : 'secondary'}
          >
            {label}
          </Text>
          {children}
        </Pressable>
        {accessory}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  container: { gap: SPACING.xs },
  frame: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  outlined: {
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.field,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.red, boxShadow: `0 0 0 1px ${colors.red}` },
  body: { flexGrow: 1, maxWidth: '100%', flexBasis: 78 * fontScale, gap: 2 },
  outlinedBody: { paddingLeft: SPACING.md, paddingVertical: SPACING.sm },
}));
