import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import type { ColorName } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/theme';

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];
const SHAKE_STEP_MS = 55;

interface PinDotsProps {
  dotCount: number;
  filledCount: number;
  color: ColorName;
  /** The dots shake when this becomes true. */
  hasError: boolean;
}

export function PinDots({ dotCount, filledCount, color, hasError }: PinDotsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (hasError) {
      offset.set(
        withSequence(...SHAKE_OFFSETS.map(value => withTiming(value, { duration: SHAKE_STEP_MS }))),
      );
    }
  }, [hasError, offset]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('pin.progress', { filledCount, dotCount })}
      style={[styles.row, shakeStyle]}
    >
      {Array.from({ length: dotCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { borderColor: colors[color] },
            index < filledCount && { backgroundColor: colors[color] },
          ]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.lg },
  dot: { width: 16, height: 16, borderWidth: 2, borderRadius: RADII.pill },
});
