import { useMemo, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  mapCorners,
  type Point,
  type Quadrilateral,
  type Size,
} from '../../../domain/quadrilateral';
import { getContainedSize } from '../../media/utils/image-size.util';
import { getMagnifierCenter } from '../utils/magnifier-position.util';
import { rotateCorners } from '../utils/page-corners.util';
import type { ScanSource } from '../utils/scan-source.util';
import { CornerHandle, HANDLE_RADIUS } from './corner-handle.component';
import { Magnifier } from './magnifier.component';
import { PageOutline } from './page-outline.component';
import { TopEdgeMarker } from './top-edge-marker.component';

const CORNER_LABELS = [
  'Top left corner',
  'Top right corner',
  'Bottom right corner',
  'Bottom left corner',
];

interface CornerEditorProps {
  source: ScanSource;
  /** Fractions of the photo's width and height, as is the argument of `onMoveCorner`. */
  corners: Quadrilateral;
  topLeftIndex: number;
  onMoveCorner: (cornerIndex: number, corner: Point) => void;
}

/** Fits the photo into the free space, with a draggable handle on each corner of the page. */
export function CornerEditor(editorProps: CornerEditorProps): ReactElement {
  const [bounds, setBounds] = useState<Size | null>(null);
  return (
    <View
      testID="corner-editor"
      onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}
      style={styles.editor}
    >
      {bounds && <MeasuredEditor {...editorProps} bounds={bounds} />}
    </View>
  );
}

function MeasuredEditor({
  source,
  corners,
  topLeftIndex,
  onMoveCorner,
  bounds,
}: CornerEditorProps & { bounds: Size }): ReactElement {
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);
  const imageSource = useMemo(() => ({ uri: source.previewUri }), [source]);
  // The margin keeps a handle on the photo's edge whole, and away from Android's back gesture.
  const photoSize = getContainedSize(source.image, {
    width: bounds.width - 2 * HANDLE_RADIUS,
    height: bounds.height - 2 * HANDLE_RADIUS,
  });
  const left = (bounds.width - photoSize.width) / 2;
  const top = (bounds.height - photoSize.height) / 2;
  const positions = mapCorners(corners, ({ x, y }) => ({
    x: left + x * photoSize.width,
    y: top + y * photoSize.height,
  }));
  const magnifiedIndex = draggedIndex ?? 0;

  return (
    <>
      <View style={[styles.photo, photoSize, { left, top }]}>
        <Image source={imageSource} style={StyleSheet.absoluteFill} />
        <PageOutline corners={corners} imageSize={photoSize} />
      </View>
      <TopEdgeMarker corners={rotateCorners(positions, topLeftIndex)} />
      {CORNER_LABELS.map((label, index) => (
        <CornerHandle
          key={label}
          label={label}
          valueText={formatCorner(corners[index])}
          position={positions[index]}
          isDragged={index === draggedIndex}
          onMove={({ x, y }) =>
            onMoveCorner(index, {
              x: (x - left) / photoSize.width,
              y: (y - top) / photoSize.height,
            })
          }
          onDragChange={isDragged => setDraggedIndex(isDragged ? index : null)}
        />
      ))}
      <Magnifier
        source={imageSource}
        photoSize={photoSize}
        corners={corners}
        cornerIndex={magnifiedIndex}
        center={getMagnifierCenter(positions[magnifiedIndex], bounds)}
        isVisible={draggedIndex !== null}
      />
    </>
  );
}

function formatCorner({ x, y }: Point): string {
  return `${Math.round(x * 100)}% across, ${Math.round(y * 100)}% down`;
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
  photo: { position: 'absolute' },
});
