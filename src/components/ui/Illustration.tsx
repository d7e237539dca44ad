import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { RADII } from '../../theme/spacing';
import { createStyles, useTheme } from '../../theme/theme';
import { Icon, type IconName } from './Icon';

/** A receipt in the three treasury colors, with `icon` as its badge. */
export function Illustration({ icon }: { icon: IconName }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden>
      <Svg width={150} height={116} viewBox="0 0 150 116">
        <Circle cx={75} cy={58} r={56} fill={colors.greenTint} />
        <Circle cx={12} cy={36} r={4} fill={colors.mutedGreenFill} />
        <Circle cx={139} cy={26} r={6} fill={colors.blueTint} />
        <G transform="rotate(-6 72 58)" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d="M49 16h46a7 7 0 0 1 7 7v78l-10-7-10 7-10-7-10 7-10-7-10 7V23a7 7 0 0 1 7-7z"
            fill={colors.surface}
            stroke={colors.primary}
            strokeWidth={2.5}
          />
          <Path d="M58 37h26" stroke={colors.blueFill} strokeWidth={6} />
          <Path d="M58 53h16" stroke={colors.redFill} strokeWidth={6} />
          <Path d="M58 69h22" stroke={colors.greenFill} strokeWidth={6} />
        </G>
      </Svg>
      <View style={styles.badge}>
        <Icon name={icon} color="onPrimary" />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    right: 20,
    bottom: 14,
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
