import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { spacing, type SpacingName } from '../../theme/tokens';

type StackProps = PropsWithChildren<{
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's free space. */
  isFlexible?: boolean;
  isWrapping?: boolean;
}>;

export function Row({
  align = 'center',
  ...stackProps
}: StackProps): ReactElement {
  return renderStack('row', { align, ...stackProps });
}

export function Column(stackProps: StackProps): ReactElement {
  return renderStack('column', stackProps);
}

function renderStack(
  flexDirection: 'row' | 'column',
  { gap, align, justify, isFlexible, isWrapping, children }: StackProps,
): ReactElement {
  return (
    <View
      style={[
        {
          flexDirection,
          gap: gap && spacing[gap],
          alignItems: align,
          justifyContent: justify,
        },
        isFlexible && styles.flexible,
        isWrapping && styles.wrapping,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  wrapping: { flexWrap: 'wrap' },
});
