import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pie, PolarChart } from 'victory-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';

const DIAMETER = 124;
const TOP_ANGLE = -90;

interface RingChartProps {
  /** The ring leaves out a segment whose `value` is not positive. */
  segments: readonly { label: string; value: number; color: ColorName }[];
  /** Shown in the center. */
  children: ReactNode;
}

export function RingChart({ segments, children }: RingChartProps): ReactNode {
  const { colors } = useTheme();
  const data = segments
    .filter(({ value }) => value > 0)
    .map(({ label, value, color }) => ({ label, value, color: colors[color] }));

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.ring}>
        <PolarChart data={data} labelKey="label" valueKey="value" colorKey="color">
          <Pie.Chart innerRadius="76%" startAngle={TOP_ANGLE}>
            {() => (
              <>
                <Pie.Slice />
                <Pie.SliceAngularInset
                  angularInset={{ angularStrokeWidth: 3, angularStrokeColor: colors.surface }}
                />
              </>
            )}
          </Pie.Chart>
        </PolarChart>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', width: DIAMETER, height: DIAMETER, pointerEvents: 'none' },
});
