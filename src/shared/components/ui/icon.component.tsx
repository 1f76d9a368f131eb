import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { TONES, type ColorName, type Tone } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { Circle } from './circle.component';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  name,
  size = 20,
  color = 'textSecondary',
}: IconProps): ReactElement {
  return (
    <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />
  );
}

interface IconCircleProps {
  name: IconName;
  tone?: Tone;
  diameter?: number;
}

export function IconCircle({
  name,
  tone = 'primary',
  diameter = 44,
}: IconCircleProps): ReactElement {
  return (
    <Circle tone={tone} diameter={diameter}>
      <Icon
        name={name}
        size={Math.round(diameter / 2)}
        color={TONES[tone].foreground}
      />
    </Circle>
  );
}
