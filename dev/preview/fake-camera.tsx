import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import type {
  CameraAccess,
  CameraService,
  CameraViewProps,
  CapturedPhoto,
  DocumentCameraHandle,
  CameraHandle,
} from '../../src/core/interfaces/camera.interface';
import type {
  LumaImage,
  PixelImage,
} from '../../src/core/interfaces/image.interface';
import type { Size } from '../../src/domain/quadrilateral';
import { drawDeliveryNote, drawDesk } from './fake-camera-delivery-note';
import { drawVignette, fillRectangle, SCENE_SIZE } from './fake-camera-drawing';
import { drawLoadingBay } from './fake-camera-loading-bay';
import {
  createCanvasContext,
  encodeCanvas,
  type CanvasContext,
} from './fake-image-processor';

const PHOTO_SIZE = { width: 1800, height: 2400 };
const FRAME_SIZE = { width: 192, height: 256 };

/** The camera moves to the next viewpoint after each shot. `left` and `top` are in scene coordinates. */
const VIEWPOINTS = [
  { zoom: 1, left: 0, top: 0 },
  { zoom: 1.9, left: 110, top: 480 },
  { zoom: 1.4, left: 250, top: 10 },
];

const CANVAS_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
} as const;

/** A change to a field applies when a camera screen next opens. */
interface FakeCamera extends CameraService {
  access: CameraAccess;
  isFailing: boolean;
  isPageInView: boolean;
}

export function createFakeCamera(): FakeCamera {
  const camera: FakeCamera = {
    access: { status: 'granted', hasTorch: true },
    isFailing: false,
    isPageInView: true,
    getAccess: () => Promise.resolve(camera.access),
    requestAccess: () => Promise.resolve(camera.access),
    PhotoView: viewProps => (
      <FakeCameraView
        {...viewProps}
        isFailing={camera.isFailing}
        drawScene={drawLoadingBay}
      />
    ),
    DocumentView: viewProps => (
      <FakeCameraView
        {...viewProps}
        isFailing={camera.isFailing}
        drawScene={camera.isPageInView ? drawDeliveryNote : drawDesk}
      />
    ),
  };
  return camera;
}

interface FakeCameraViewProps extends CameraViewProps<CameraHandle> {
  isFailing: boolean;
  drawScene: (context: CanvasContext) => void;
}

function FakeCameraView({
  ref,
  isActive,
  isTorchOn,
  isFailing,
  drawScene,
  onRunningChange,
  onError,
}: FakeCameraViewProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [shotCount, setShotCount] = useState(0);
  const scene = useMemo(
    () => renderScene(drawScene, shotCount, isTorchOn),
    [drawScene, shotCount, isTorchOn],
  );

  useImperativeHandle(ref, (): DocumentCameraHandle => ({
    capturePhoto() {
      setShotCount(shotCount + 1);
      return Promise.resolve(createPhoto(scene));
    },
    readFrame: () => Promise.resolve(readLuma(scene)),
  }));
  useEffect(() => {
    canvasRef.current
      ?.getContext('2d')
      ?.drawImage(scene, 0, 0, SCENE_SIZE.width, SCENE_SIZE.height);
  }, [scene]);
  useEffect(() => {
    onRunningChange(isActive);
    return () => onRunningChange(false);
  }, [isActive, onRunningChange]);
  useEffect(() => {
    if (isFailing) {
      onError(new Error('The fake camera has isFailing set'));
    }
  }, [isFailing, onError]);

  return <canvas ref={canvasRef} {...SCENE_SIZE} style={CANVAS_STYLE} />;
}

function renderScene(
  drawScene: FakeCameraViewProps['drawScene'],
  shotCount: number,
  isTorchOn: boolean,
): OffscreenCanvas {
  const { zoom, left, top } = VIEWPOINTS[shotCount % VIEWPOINTS.length];
  const context = createCanvasContext(PHOTO_SIZE);
  const scale = PHOTO_SIZE.width / SCENE_SIZE.width;
  context.scale(scale, scale);
  context.save();
  context.scale(zoom, zoom);
  context.translate(-left, -top);
  drawScene(context);
  context.restore();
  if (isTorchOn) {
    fillRectangle(context, '#fff2', [
      0,
      0,
      SCENE_SIZE.width,
      SCENE_SIZE.height,
    ]);
  }
  drawVignette(context);
  return context.canvas;
}

function resizeScene(scene: OffscreenCanvas, size: Size): CanvasContext {
  const context = createCanvasContext(size);
  context.drawImage(scene, 0, 0, size.width, size.height);
  return context;
}

function readPixels(scene: OffscreenCanvas, size: Size): PixelImage {
  const { data } = resizeScene(scene, size).getImageData(
    0,
    0,
    size.width,
    size.height,
  );
  return { ...size, pixels: new Uint8Array(data.buffer), pixelFormat: 'RGBA' };
}

/** The green channel approximates the brightness. */
function readLuma(scene: OffscreenCanvas): LumaImage {
  const { pixels } = readPixels(scene, FRAME_SIZE);
  return {
    ...FRAME_SIZE,
    pixels: pixels.filter((_, index) => index % 4 === 1),
  };
}

function createPhoto(scene: OffscreenCanvas): CapturedPhoto {
  return {
    ...PHOTO_SIZE,
    encodeJpeg: (size, quality) =>
      encodeCanvas(resizeScene(scene, size), quality),
    readPixels: size => Promise.resolve(readPixels(scene, size)),
    dispose: () => {},
  };
}
