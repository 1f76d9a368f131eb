import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  scaleQuadrilateral,
  type Quadrilateral,
  type Size,
} from '../../../domain/quadrilateral';
import { useColors } from '../../../shared/theme/theme';

interface PageOutlineProps {
  /** Fractions of `imageSize`. */
  corners: Quadrilateral;
  imageSize: Size;
}

/** Returns the SVG path data of a closed outline. */
export function getOutlinePath(corners: Quadrilateral): string {
  return `M${corners.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
}

/** Outlines the page and dims the rest of an image that is fitted and centred in the parent. */
export function PageOutline({
  corners,
  imageSize: { width, height },
}: PageOutlineProps): ReactElement {
  const colors = useColors();
  const path = getOutlinePath(scaleQuadrilateral(corners, width, height));
  return (
    <View testID="page-outline" style={styles.overlay}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Path
          d={`M0 0H${width}V${height}H0Z${path}`}
          fill={colors.background}
          fillOpacity={0.45}
          fillRule="evenodd"
        />
        <Path
          d={path}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
