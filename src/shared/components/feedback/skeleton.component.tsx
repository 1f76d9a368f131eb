import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { Column, Row } from '../layout/stack.component';
import { Card } from '../ui/card.component';
import { Circle } from '../ui/circle.component';

const CARD_COUNT = 3;

/** Stands in for cards whose data is on its way. */
export function Skeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.list}
    >
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Circle tone="neutral" />
            <Column gap="sm" isFlexible>
              <View style={[styles.line, styles.titleLine]} />
              <View style={[styles.line, styles.subtitleLine]} />
            </Column>
          </Row>
          <View style={styles.line} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  list: { gap: spacing.md },
  line: {
    height: 14,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
  },
  titleLine: { width: '70%' },
  subtitleLine: { width: '45%' },
}));
