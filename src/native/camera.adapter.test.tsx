import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  Camera,
  useFrameOutput,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { nativeCamera } from './camera.adapter';

jest.mock('react-native-nitro-image', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: { QHD_4_3: {}, VGA_4_3: {} },
  useFrameOutput: jest.fn(),
  usePhotoOutput: jest.fn(),
  VisionCamera: {
    requestCameraPermission: jest.fn(),
    createDeviceFactory: jest.fn(),
  },
}));
jest.mock('react-native-worklets', () => ({
  createSynchronizable: value => ({
    getBlocking: () => value,
    setBlocking: newValue => (value = newValue),
  }),
  scheduleOnRN: (callback, argument) => callback(argument),
}));

beforeEach(() => jest.clearAllMocks());

function getCameraProps() {
  return Camera.mock.lastCall[0];
}

function renderView(View, overrides = {}) {
  const viewProps = {
    ref: createRef(),
    isActive: true,
    isTorchOn: false,
    onRunningChange: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  return { ...viewProps, unmount: render(<View {...viewProps} />).unmount };
}

describe('access', () => {
  function setUpSystem(permissionStatus, device) {
    VisionCamera.cameraPermissionStatus = permissionStatus;
    VisionCamera.createDeviceFactory.mockResolvedValue({
      getDefaultCamera: () => device,
    });
  }

  it('is granted after the driver accepts the prompt', async () => {
    setUpSystem('not-determined', { hasTorch: true });
    VisionCamera.requestCameraPermission.mockImplementationOnce(async () => {
      VisionCamera.cameraPermissionStatus = 'authorized';
    });

    expect(await nativeCamera.requestAccess()).toEqual({
      status: 'granted',
      hasTorch: true,
    });
  });

  it.each(['denied', 'restricted'])(
    'is denied without a prompt when the permission is %s',
    async status => {
      setUpSystem(status, { hasTorch: true });

      expect(await nativeCamera.requestAccess()).toEqual({ status: 'denied' });
      expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
    },
  );

  it('reports a phone without a back camera', async () => {
    setUpSystem('authorized', undefined);

    expect(await nativeCamera.getAccess()).toEqual({ status: 'no-camera' });
  });
});

describe('the photo view', () => {
  function startCamera(hasTorch) {
    const controller = {
      device: { hasTorch },
      setTorchMode: jest.fn(async () => {}),
    };
    getCameraProps().ref.current = { controller };
    act(() => getCameraProps().onStarted());
    return controller;
  }

  it('follows the device orientation, so that a landscape photo is upright', () => {
    renderView(nativeCamera.PhotoView);

    expect(getCameraProps().orientationSource).toBe('device');
  });

  it('returns the rotated image and disposes the sensor photo', async () => {
    const photo = {
      width: 2592,
      height: 1944,
      toImageAsync: async () => ({ width: 1944, height: 2592 }),
      dispose: jest.fn(),
    };
    usePhotoOutput.mockReturnValue({ capturePhoto: async () => photo });
    const { ref } = renderView(nativeCamera.PhotoView);

    expect(await ref.current.capturePhoto()).toMatchObject({
      width: 1944,
      height: 2592,
    });
    expect(photo.dispose).toHaveBeenCalled();
  });

  it('switches the torch on once the session has started', () => {
    renderView(nativeCamera.PhotoView, { isTorchOn: true });

    expect(startCamera(true).setTorchMode).toHaveBeenCalledWith('on');
  });

  it('sets no torch mode on a device without a torch', () => {
    renderView(nativeCamera.PhotoView);

    expect(startCamera(false).setTorchMode).not.toHaveBeenCalled();
  });

  it('is running from the start of the session until it unmounts', () => {
    const { onRunningChange, unmount } = renderView(nativeCamera.PhotoView);

    startCamera(false);
    expect(onRunningChange).toHaveBeenLastCalledWith(true);

    unmount();
    expect(onRunningChange).toHaveBeenLastCalledWith(false);
  });
});

describe('the document view', () => {
  /** Emits a 480 × 640 frame whose left half is 10, whose right half is 200 and whose row padding is 99. */
  function emitFrame() {
    const bytesPerRow = 512;
    const row = new Uint8Array(bytesPerRow)
      .fill(10)
      .fill(200, 240)
      .fill(99, 480);
    const { buffer } = new Uint8Array(bytesPerRow * 640).map(
      (_, index) => row[index % bytesPerRow],
    );
    const frame = {
      width: 480,
      height: 640,
      getPlanes: jest.fn(() => [{ bytesPerRow, getPixelBuffer: () => buffer }]),
      dispose: jest.fn(),
    };
    useFrameOutput.mock.lastCall[0].onFrame(frame);
    return frame;
  }

  it('follows the interface orientation, so that frames match the overlay', () => {
    renderView(nativeCamera.DocumentView);

    expect(getCameraProps().orientationSource).toBe('interface');
  });

  it('subsamples the brightness plane without its row padding', async () => {
    const request = renderView(
      nativeCamera.DocumentView,
    ).ref.current.readFrame();

    emitFrame();

    const { width, height, pixels } = await request;
    expect({ width, height }).toEqual({ width: 192, height: 256 });
    expect(pixels.slice(-width)).toEqual(
      new Uint8Array(width).fill(10).fill(200, 96),
    );
  });

  it('reads one frame for each request', () => {
    void renderView(nativeCamera.DocumentView).ref.current.readFrame();
    emitFrame();

    expect(emitFrame().getPlanes).not.toHaveBeenCalled();
  });

  it('disposes both requested and skipped frames', () => {
    void renderView(nativeCamera.DocumentView).ref.current.readFrame();

    expect(emitFrame().dispose).toHaveBeenCalled();
    expect(emitFrame().dispose).toHaveBeenCalled();
  });
});
