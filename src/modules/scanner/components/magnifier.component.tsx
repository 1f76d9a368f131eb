import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type ImageURISource } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import {
  mapCorners,
  scaleQuadrilateral,
  type Point,
  type Quadrilateral,
  type Size,
} from '../../../domain/quadrilateral';
import { createStyleHook, useColors } from '../../../shared/theme/theme';
import { MAGNIFIER_RADIUS } from '../utils/magnifier-position.util';
import { getOutlinePath } from './page-outline.component';

const MAGNIFICATION = 2.5;
const DIAMETER = 2 * MAGNIFIER_RADIUS;
const RIM_WIDTH = 3;
const CROSSHAIR_PATH = `M${MAGNIFIER_RADIUS} ${MAGNIFIER_RADIUS}m-12 0h24m-12 -12v24`;

interface MagnifierProps {
  source: ImageURISource;
  /** The size of the photo on screen. */
  photoSize: Size;
  corners: Quadrilateral;
  cornerIndex: number;
  center: Point;
  /** A hidden magnifier stays mounted, so that its image is decoded before the first drag. */
  isVisible: boolean;
}

export function Magnifier({
  source,
  photoSize,
  corners,
  cornerIndex,
  center,
  isVisible,
}: MagnifierProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const width = photoSize.width * MAGNIFICATION;
  const height = photoSize.height * MAGNIFICATION;
  const magnifiedCorners = scaleQuadrilateral(corners, width, height);
  const left = MAGNIFIER_RADIUS - magnifiedCorners[cornerIndex].x;
  const top = MAGNIFIER_RADIUS - magnifiedCorners[cornerIndex].y;
  const outlinePath = getOutlinePath(
    mapCorners(magnifiedCorners, ({ x, y }) => ({ x: x + left, y: y + top })),
  );

  return (
    <View
      testID="magnifier"
      style={[
        styles.lens,
        { left: center.x - MAGNIFIER_RADIUS, top: center.y - MAGNIFIER_RADIUS },
        !isVisible && styles.hidden,
      ]}
    >
      <Image
        source={source}
        style={{
          width,
          height,
          transform: [{ translateX: left }, { translateY: top }],
        }}
      />
      <Svg width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
        <Path
          d={outlinePath}
          fill="none"
          stroke={colors.accent}
          strokeWidth={3}
        />
        <Path d={CROSSHAIR_PATH} stroke={colors.primary} strokeWidth={2} />
        <Circle
          cx={MAGNIFIER_RADIUS}
          cy={MAGNIFIER_RADIUS}
          r={MAGNIFIER_RADIUS - RIM_WIDTH / 2}
          fill="none"
          stroke={colors.paper}
          strokeWidth={RIM_WIDTH}
        />
      </Svg>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  lens: {
    position: 'absolute',
    width: DIAMETER,
    height: DIAMETER,
    overflow: 'hidden',
    borderRadius: MAGNIFIER_RADIUS,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  hidden: { opacity: 0 },
}));
