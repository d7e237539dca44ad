import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { createStyles } from '../../theme/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface DeleteActionProps {
  /** Zero while the row is closed. */
  progress: SharedValue<number>;
  onPress(): void;
}

/** The button behind a `DeletableRow`. */
export function DeleteAction({ progress, onPress }: DeleteActionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // Behind a closed row, the red would show through the antialiasing of rounded corners.
  const visibility = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));
  return (
    <Animated.View style={visibility}>
      <Touchable aria-hidden tabIndex={-1} onPress={onPress} style={styles.action}>
        <Icon name="trash-can-outline" color="onDanger" />
        <Text variant="compact" weight="semibold" color="onDanger">
          {t('common.delete')}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  action: {
    flex: 1,
    width: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.danger,
  },
}));
