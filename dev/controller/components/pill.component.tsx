import type { ReactElement } from 'react';
import { TONES, type Tone } from '../../../src/shared/theme/colors';

export function Pill({
  label,
  tone,
}: {
  label: string;
  tone: Tone;
}): ReactElement {
  const { foreground, background } = TONES[tone];
  const colors = {
    color: `var(--${foreground})`,
    background: `var(--${background})`,
  };
  return (
    <span className="pill" style={colors}>
      {label}
    </span>
  );
}
