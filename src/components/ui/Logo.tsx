import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={24} fill="#FFFFFF" />
      <Path
        d="M63 26H42a11 11 0 0 0 0 22h12a11 11 0 0 1 0 22h-6"
        fill="none"
        stroke="#166534"
        strokeWidth={12}
        strokeLinecap="round"
      />
      <Circle cx={31} cy={70} r={7} fill="#22C55E" />
    </Svg>
  );
}
