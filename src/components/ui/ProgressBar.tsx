import type { ReactNode } from 'react';
import { View, type TextStyle } from 'react-native';
import { Bar } from 'react-native-progress';
import { createStyles, useTheme } from '../../theme/theme';
import { Text } from './Text';

const BAR_HEIGHT = 10;
const MARKER_WIDTH = 56;
const FILL_COLORS = { green: 'greenFill', amber: 'amberFill', red: 'danger' } as const;

interface ProgressBarProps {
  label: string;
  /** Clamped to the range 0 to 1. */
  fraction: number;
  tone?: keyof typeof FILL_COLORS;
  /** A reference point on the bar, such as today's position in the year. */
  marker?: { fraction: number; label: string };
}

/** Near either end of the bar, moves the marker's centered label inwards so that it does not overhang. */
function getLabelShift(fraction: number): TextStyle | undefined {
  const offsetFromCenter = fraction - 0.5;
  return Math.abs(offsetFromCenter) > 0.45
    ? { transform: [{ translateX: `${-offsetFromCenter * 100}%` }] }
    : undefined;
}

export function ProgressBar({
  label,
  fraction,
  tone = 'green',
  marker,
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const progress = Math.min(Math.max(fraction, 0), 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={marker && styles.withMarker}
    >
      <Bar
        progress={progress}
        animated={false}
        width={null}
        height={BAR_HEIGHT}
        borderWidth={0}
        borderRadius={BAR_HEIGHT / 2}
        color={colors[FILL_COLORS[tone]]}
        unfilledColor={colors.surfaceVariant}
      />
      {marker && (
        <View style={[styles.marker, { left: `${marker.fraction * 100}%` }]}>
          <Text variant="compact" color="tertiary" style={getLabelShift(marker.fraction)}>
            {marker.label}
          </Text>
          <View style={styles.markerLine} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  withMarker: { paddingTop: 20, paddingBottom: 3 },
  marker: {
    position: 'absolute',
    bottom: 0,
    width: MARKER_WIDTH,
    marginLeft: -MARKER_WIDTH / 2,
    alignItems: 'center',
  },
  markerLine: {
    width: 2,
    height: BAR_HEIGHT + 6,
    borderRadius: 1,
    backgroundColor: colors.secondary,
  },
}));
