import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useMeasuredWidth } from '../hooks/useMeasuredWidth';
import { PLOT_INSET } from './ComparisonChart';

const CHART_HEIGHT = 148;
/** The distance after which a drag is either a scrub or the screen's vertical scroll. */
const DRAG_THRESHOLD = 8;

interface ChartScrubberProps {
  label: string;
  /** The text alternative of the selected point. */
  valueText: string;
  pointCount: number;
  selectedIndex: number;
  children: ReactNode;
  onSelect(index: number): void;
}

/** Selects one of a chart's evenly spaced points by tap, by horizontal drag, or as a screen reader's slider. */
export function ChartScrubber({
  label,
  valueText,
  pointCount,
  selectedIndex,
  children,
  onSelect,
}: ChartScrubberProps): ReactNode {
  const [width, handleLayout] = useMeasuredWidth();
  const lastIndex = pointCount - 1;

  function selectIndex(index: number): void {
    onSelect(Math.min(Math.max(index, 0), lastIndex));
  }

  function handleTouch({ x }: { x: number }): void {
    if (width !== null) {
      selectIndex(Math.round(((x - PLOT_INSET) / (width - 2 * PLOT_INSET)) * lastIndex));
    }
  }

  const gesture = useCompetingGestures(
    usePanGesture({
      runOnJS: true,
      activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      onUpdate: handleTouch,
    }),
    useTapGesture({ runOnJS: true, maxDistance: DRAG_THRESHOLD, onActivate: handleTouch }),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={selectedIndex}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={handleLayout}
      >
        <View aria-hidden style={styles.chart}>
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, pointerEvents: 'none' },
});
