import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme/theme';

export function Logo({ size }: { size: number }): ReactElement {
  const { accent, onAccent } = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={accent} />
      <Path d="M18 52V27a14 14 0 0 1 28 0v25z" fill={onAccent} />
      <Path
        d="M25 33l7-7 7 7M25 43l7-7 7 7"
        fill="none"
        stroke={accent}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
