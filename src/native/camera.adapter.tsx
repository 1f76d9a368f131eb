import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  VisionCamera,
  type CameraOutput,
  type CameraPhotoOutput,
  type CameraRef,
  type OrientationSource,
} from 'react-native-vision-camera';
import type {
  CameraAccess,
  CameraHandle,
  CameraService,
  CameraViewProps,
  CapturedPhoto,
  DocumentCameraHandle,
} from '../core/interfaces/camera.interface';
import { useLumaFrames } from './camera-frames.hook';
import { createCapturedPhoto } from './image-processor.adapter';

/** `targetResolution` must keep its identity, or the library reconfigures the session on every render. */
const PHOTO_OUTPUT_OPTIONS = {
  containerFormat: 'jpeg',
  targetResolution: CommonResolutions.QHD_4_3,
} as const;

export const nativeCamera: CameraService = {
  getAccess,
  async requestAccess() {
    if (VisionCamera.cameraPermissionStatus === 'not-determined') {
      await VisionCamera.requestCameraPermission();
    }
    return getAccess();
  },
  PhotoView,
  DocumentView,
};

async function getAccess(): Promise<CameraAccess> {
  if (VisionCamera.cameraPermissionStatus !== 'authorized') {
    return { status: 'denied' };
  }
  const deviceFactory = await VisionCamera.createDeviceFactory();
  const device = deviceFactory.getDefaultCamera('back');
  return device
    ? { status: 'granted', hasTorch: device.hasTorch }
    : { status: 'no-camera' };
}

function PhotoView({
  ref,
  ...viewProps
}: CameraViewProps<CameraHandle>): ReactElement {
  const photoOutput = usePhotoOutput(PHOTO_OUTPUT_OPTIONS);
  useImperativeHandle(ref, () => ({
    capturePhoto: () => capturePhoto(photoOutput),
  }));
  return (
    <BackCamera
      {...viewProps}
      outputs={[photoOutput]}
      orientationSource="device"
    />
  );
}

function DocumentView({
  ref,
  ...viewProps
}: CameraViewProps<DocumentCameraHandle>): ReactElement {
  const photoOutput = usePhotoOutput(PHOTO_OUTPUT_OPTIONS);
  const { frameOutput, readFrame } = useLumaFrames();
  useImperativeHandle(ref, () => ({
    capturePhoto: () => capturePhoto(photoOutput),
    readFrame,
  }));
  return (
    <BackCamera
      {...viewProps}
      outputs={[photoOutput, frameOutput]}
      orientationSource="interface"
    />
  );
}

interface BackCameraProps extends Omit<CameraViewProps<never>, 'ref'> {
  outputs: CameraOutput[];
  orientationSource: OrientationSource;
}

function BackCamera({
  isTorchOn,
  onRunningChange,
  ...cameraProps
}: BackCameraProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);

  // The `torchMode` prop would report a cancelled request through `onError`, as if the camera had failed.
  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (isRunning && controller?.device.hasTorch) {
      controller.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => {
        // Android cancels the request when a newer one arrives or the session stops.
      });
    }
  }, [isRunning, isTorchOn]);

  useEffect(() => {
    onRunningChange(isRunning);
    return () => onRunningChange(false);
  }, [isRunning, onRunningChange]);

  return (
    <Camera
      {...cameraProps}
      ref={cameraRef}
      device="back"
      resizeMode="contain"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      style={StyleSheet.absoluteFill}
    />
  );
}

async function capturePhoto(output: CameraPhotoOutput): Promise<CapturedPhoto> {
  const photo = await output.capturePhoto({}, {});
  try {
    // Unlike a saved file, which is rotated only by its EXIF tag, this image is upright.
    return createCapturedPhoto(await photo.toImageAsync());
  } finally {
    photo.dispose();
  }
}
