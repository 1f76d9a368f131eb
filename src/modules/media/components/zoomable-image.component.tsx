import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { Size } from '../../../domain/quadrilateral';
import { useZoom } from '../hooks/use-zoom.hook';
import { getContainedSize } from '../utils/image-size.util';

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** Called for a horizontal swipe while the image is not zoomed: 1 to the left, -1 to the right. */
  onSwipe: (indexOffset: number) => void;
}

export function ZoomableImage({
  uri,
  label,
  onSwipe,
}: ZoomableImageProps): ReactElement {
  const [viewSize, setViewSize] = useState<Size>({ width: 0, height: 0 });
  const [imageSize, setImageSize] = useState<Size | null>(null);
  const { gesture, style, toggleZoom } = useZoom(
    {
      view: viewSize,
      content: imageSize ? getContainedSize(imageSize, viewSize) : viewSize,
    },
    onSwipe,
  );

  useEffect(() => {
    Image.getSize(uri, (width, height) => setImageSize({ width, height }));
  }, [uri]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        accessibilityActions={[{ name: 'toggleZoom', label: 'Zoom in or out' }]}
        onAccessibilityAction={toggleZoom}
        onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}
        style={styles.viewport}
      >
        <Animated.View testID="zoomed-content" style={[styles.content, style]}>
          <Image
            source={{ uri }}
            resizeMode="contain"
            // Android would otherwise decode at the size of the view, which blurs the zoom.
            resizeMethod="scale"
            style={styles.content}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
