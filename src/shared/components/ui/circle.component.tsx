import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { radii } from '../../theme/tokens';

export function Circle({
  tone,
  diameter = 44,
  children,
}: PropsWithChildren<{ tone: Tone; diameter?: number }>): ReactElement {
  const backgroundColor = useColors()[TONES[tone].background];
  return (
    <View
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
