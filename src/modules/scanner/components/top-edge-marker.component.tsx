import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Quadrilateral } from '../../../domain/quadrilateral';
import { Text } from '../../../shared/components/ui/text.component';
import { createStyleHook } from '../../../shared/theme/theme';
import { radii } from '../../../shared/theme/tokens';

const WIDTH = 48;
const HEIGHT = 24;

/** Labels the edge that becomes the top of the saved page. `corners` are in the parent's coordinates. */
export function TopEdgeMarker({
  corners: [start, end],
}: {
  corners: Quadrilateral;
}): ReactElement {
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  return (
    <View
      style={[
        useStyles().marker,
        {
          left: (start.x + end.x - WIDTH) / 2,
          top: (start.y + end.y - HEIGHT) / 2,
          transform: [{ rotate: `${angle}rad` }],
        },
      ]}
    >
      <Text variant="label" color="onAccent" allowFontScaling={false}>
        Top
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  marker: {
    position: 'absolute',
    width: WIDTH,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
