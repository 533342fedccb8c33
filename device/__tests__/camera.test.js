import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking } from 'react-native';
import { useCameraDevice, usePhotoOutput, VisionCamera } from 'react-native-vision-camera';
import { camera } from '../camera.js';
import CameraView from '../CameraView.js';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: { QHD_4_3: { width: 1944, height: 2592 } },
  VisionCamera: {},
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

function renderCamera(device, props) {
  const ref = createRef();
  const photoOutput = { capturePhotoToFile: jest.fn(async () => ({ filePath: '/tmp/capture.jpg' })) };
  useCameraDevice.mockReturnValue(device);
  usePhotoOutput.mockReturnValue(photoOutput);
  render(<CameraView ref={ref} isActive {...props} />);
  return { takePhoto: ref.current.takePhoto, photoOutput };
}

describe('CameraView', () => {
  it("connects the photo output to the back camera, in the device's own orientation", () => {
    const device = { id: 'back-wide' };

    const { photoOutput } = renderCamera(device);

    expect(useCameraDevice).toHaveBeenLastCalledWith('back');
    expect(screen.root.props).toMatchObject({
      device,
      outputs: [photoOutput],
      isActive: true,
      orientationSource: 'device',
    });
  });

  it("asks for JPEG in place of the system's own format", () => {
    renderCamera({});

    expect(usePhotoOutput).toHaveBeenLastCalledWith(expect.objectContaining({ containerFormat: 'jpeg' }));
  });

  it('turns the path of a capture into a URI', async () => {
    const { takePhoto } = renderCamera({});

    expect(await takePhoto({ usesFlash: false })).toBe('file:///tmp/capture.jpg');
  });

  it.each([
    [true, true, 'on'],
    [true, false, 'off'],
    [false, true, 'off'],
  ])('with usesFlash %s and hasFlash %s, sets flashMode %s', async (usesFlash, hasFlash, flashMode) => {
    const { takePhoto, photoOutput } = renderCamera({ hasFlash });

    await takePhoto({ usesFlash });

    expect(photoOutput.capturePhotoToFile).toHaveBeenCalledWith({ flashMode }, {});
  });

  it.each([
    ['onStarted', true],
    ['onStopped', false],
    ['onInterruptionStarted', false],
    ['onInterruptionEnded', true],
  ])('reports %s as isReady %s', (callbackName, expected) => {
    const onReadyChange = jest.fn();
    renderCamera({}, { onReadyChange });

    screen.root.props[callbackName]();

    expect(onReadyChange).toHaveBeenCalledWith(expected);
  });

  it('renders nothing without a back camera', () => {
    renderCamera(undefined);

    expect(screen.toJSON()).toBeNull();
  });
});

describe('camera', () => {
  it.each([
    ['not-determined', 'undetermined'],
    ['authorized', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ])('reads the status %s as %s', (status, expected) => {
    VisionCamera.cameraPermissionStatus = status;

    expect(camera.getPermission()).toBe(expected);
  });

  it("opens the app's page of the system settings", () => {
    camera.openSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
