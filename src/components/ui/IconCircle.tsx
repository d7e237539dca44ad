import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { RADII } from '../../theme/spacing';
import { useTheme } from '../../theme/theme';
import { Icon, type IconName } from './Icon';

const SIZES = {
  small: { diameter: 28, iconSize: 16 },
  medium: { diameter: 40, iconSize: 21 },
  large: { diameter: 52, iconSize: 26 },
  hero: { diameter: 88, iconSize: 44 },
};

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconCircle({
  icon,
  tone = 'neutral',
  size = 'medium',
}: IconCircleProps): ReactNode {
  const { colors } = useTheme();
  const { diameter, iconSize } = SIZES[size];
  return (
    <View
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <Icon name={icon} size={iconSize} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
