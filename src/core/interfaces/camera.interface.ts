import type { ComponentType, Ref } from 'react';
import type { Size } from '../../domain/quadrilateral';
import type { LumaImage, PixelImage } from './image.interface';

export type CameraAccess =
  { status: 'granted'; hasTorch: boolean } | { status: 'denied' | 'no-camera' };

/** An upright image in native memory, which the caller must dispose. */
export interface CapturedPhoto extends Size {
  /** `quality` is 0 to 1. The result needs no orientation tag. */
  encodeJpeg(size: Size, quality: number): Promise<Uint8Array>;
  readPixels(size: Size): Promise<PixelImage>;
  dispose(): void;
}

export interface CameraHandle {
  capturePhoto(): Promise<CapturedPhoto>;
}

export interface DocumentCameraHandle extends CameraHandle {
  /** Resolves with the next upright frame, at a long edge of 256 pixels. Frames that nobody awaits are dropped. */
  readFrame(): Promise<LumaImage>;
}

export interface CameraViewProps<THandle> {
  ref: Ref<THandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** A photo can be taken only while the camera is running. Unmounting the view reports false. */
  onRunningChange: (isRunning: boolean) => void;
  onError: (error: Error) => void;
}

/** Both views fill their parent and show the back camera's whole image, centred. */
export interface CameraService {
  /** Never prompts. */
  getAccess(): Promise<CameraAccess>;
  /** Prompts if the system still allows it. */
  requestAccess(): Promise<CameraAccess>;
  /** Its photos are upright however the phone is held. */
  PhotoView: ComponentType<CameraViewProps<CameraHandle>>;
  /** Its photos and frames have the orientation of the screen. */
  DocumentView: ComponentType<CameraViewProps<DocumentCameraHandle>>;
}
