import { Buffer } from 'node:buffer';
import { useEffect, useImperativeHandle } from 'react';
import type {
  CameraAccess,
  CameraViewProps,
  CapturedPhoto,
  DocumentCameraHandle,
} from '../../src/core/interfaces/camera.interface';
import {
  createPlainPattern,
  renderFrame,
  renderPhoto,
} from '../support/generated-images';

/** Returns what a photo of the fake camera holds in place of JPEG data. */
export function readFakePhoto(bytes: Uint8Array) {
  return JSON.parse(Buffer.from(bytes).toString());
}

export function createFakeCamera() {
  const camera = {
    access: { status: 'granted', hasTorch: true } as CameraAccess,
    photoSize: { width: 1944, height: 2592 },
    /** What the camera sees. */
    pattern: createPlainPattern(90),
    /** A test replaces it to delay or fail a capture. */
    waitForShutter: async () => {},
    promptCount: 0,
    shotCount: 0,
    disposedCount: 0,
    /** Null unless a view is mounted. */
    viewProps: null as CameraViewProps<DocumentCameraHandle> | null,

    getAccess: async () => camera.access,
    async requestAccess() {
      camera.promptCount += 1;
      return camera.access;
    },
    PhotoView: FakeCameraView,
    DocumentView: FakeCameraView,
  };

  async function capturePhoto(): Promise<CapturedPhoto> {
    await camera.waitForShutter();
    camera.shotCount += 1;
    const { pattern, shotCount: shotNumber } = camera;
    return {
      ...camera.photoSize,
      encodeJpeg: async (size, quality) =>
        Buffer.from(JSON.stringify({ shotNumber, ...size, quality })),
      readPixels: async size => renderPhoto(pattern, size),
      dispose: () => {
        camera.disposedCount += 1;
      },
    };
  }

  function FakeCameraView(viewProps: CameraViewProps<DocumentCameraHandle>) {
    const { ref, isActive, onRunningChange } = viewProps;
    useImperativeHandle(ref, () => ({
      capturePhoto,
      readFrame: async () => renderFrame(camera.pattern),
    }));
    useEffect(() => {
      onRunningChange(isActive);
      return () => onRunningChange(false);
    }, [isActive, onRunningChange]);
    useEffect(() => {
      camera.viewProps = viewProps;
      return () => {
        camera.viewProps = null;
      };
    }, [viewProps]);
    return null;
  }

  return camera;
}
