import { useCallback, useRef, useState } from 'react';
import {
  CommonResolutions,
  useFrameOutput,
  type CameraFrameOutput,
  type Frame,
} from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';
import type { LumaImage } from '../core/interfaces/image.interface';

const LUMA_LONG_EDGE = 256;

/** Subsamples plane 0 of a YUV frame, which is its brightness. */
function copyLuma(frame: Frame): LumaImage {
  'worklet';
  const [plane] = frame.getPlanes();
  const source = new Uint8Array(plane.getPixelBuffer());
  const { bytesPerRow } = plane;
  // On Android the plane's own width includes the row padding.
  const step = Math.max(frame.width, frame.height) / LUMA_LONG_EDGE;
  const width = Math.floor(frame.width / step);
  const height = Math.floor(frame.height / step);
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const rowOffset = Math.floor((y + 0.5) * step) * bytesPerRow;
    for (let x = 0; x < width; x++) {
      pixels[y * width + x] = source[rowOffset + Math.floor((x + 0.5) * step)];
    }
  }
  return { width, height, pixels };
}

/** A frame leaves the camera's thread only when `readFrame` asks for one, so frames never queue on the JS thread. */
export function useLumaFrames(): {
  frameOutput: CameraFrameOutput;
  readFrame: () => Promise<LumaImage>;
} {
  const [isFrameRequested] = useState(() => createSynchronizable(false));
  const resolveFrameRef = useRef<(frame: LumaImage) => void>(null);

  const deliverFrame = useCallback(
    (frame: LumaImage) => resolveFrameRef.current?.(frame),
    [],
  );
  const handleFrame = useCallback(
    (frame: Frame) => {
      'worklet';
      try {
        if (isFrameRequested.getBlocking()) {
          isFrameRequested.setBlocking(false);
          scheduleOnRN(deliverFrame, copyLuma(frame));
        }
      } finally {
        // The camera stalls unless every frame is disposed.
        frame.dispose();
      }
    },
    [isFrameRequested, deliverFrame],
  );
  const frameOutput = useFrameOutput({
    pixelFormat: 'yuv',
    targetResolution: CommonResolutions.VGA_4_3,
    enablePhysicalBufferRotation: true,
    onFrame: handleFrame,
    onFrameDropped: () => {
      // Without a handler the library logs a warning for each dropped frame.
    },
  });

  function readFrame(): Promise<LumaImage> {
    return new Promise(resolve => {
      resolveFrameRef.current = resolve;
      isFrameRequested.setBlocking(true);
    });
  }

  return { frameOutput, readFrame };
}
