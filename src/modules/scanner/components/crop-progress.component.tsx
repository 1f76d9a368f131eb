import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../shared/components/ui/card.component';
import { Text } from '../../../shared/components/ui/text.component';
import { createStyleHook } from '../../../shared/theme/theme';
import { radii, spacing } from '../../../shared/theme/tokens';

const LABEL = 'Straightening the page';

/** Covers its parent while the crop runs. */
export function CropProgress({
  percentage,
}: {
  percentage: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={LABEL}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.scrim}
    >
      <Card>
        <Text variant="heading" align="center">
          {LABEL}
        </Text>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percentage}%` }]} />
        </View>
      </Card>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  scrim: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: colors.scrim,
  },
  track: {
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.surfaceRaised,
  },
  bar: { height: 6, backgroundColor: colors.primary },
}));
