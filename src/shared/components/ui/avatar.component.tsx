import type { ReactElement } from 'react';
import { TONES, type Tone } from '../../theme/colors';
import { Circle } from './circle.component';
import { Text } from './text.component';

const NAME_TONES: Tone[] = ['success', 'warning', 'primary'];

interface AvatarProps {
  name: string;
  /** Defaults to a tone that is stable for `name`. */
  tone?: Tone;
  diameter?: number;
}

export function Avatar({
  name,
  tone = NAME_TONES[name.length % NAME_TONES.length],
  diameter,
}: AvatarProps): ReactElement {
  return (
    <Circle tone={tone} diameter={diameter}>
      <Text
        weight="semibold"
        color={TONES[tone].foreground}
        allowFontScaling={false}
        aria-hidden
      >
        {getInitials(name)}
      </Text>
    </Circle>
  );
}

function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0]);
  return (initials.length > 1 ? [initials[0], initials.at(-1)] : initials)
    .join('')
    .toUpperCase();
}
