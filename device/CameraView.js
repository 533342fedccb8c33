import { useImperativeHandle } from 'react';
import { Camera, CommonResolutions, useCameraDevice, usePhotoOutput } from 'react-native-vision-camera';

// 1944 × 2592 px is the smallest preset above the stored size. The default of 12 MP takes 48 MB to decode.
const PHOTO_OPTIONS = { containerFormat: 'jpeg', targetResolution: CommonResolutions.QHD_4_3 };

/**
 * The back camera's viewfinder, with pinch to zoom and tap to focus. It renders nothing on a device without one.
 *
 * @param {object} props
 * @param {object} props.ref - receives `takePhoto({ usesFlash })`, which resolves to the URI of a temporary JPEG
 * @param {boolean} props.isActive - false releases the camera
 * @param {(isReady: boolean) => void} props.onReadyChange
 * @param {(error: Error) => void} props.onError
 */
export default function CameraView({ ref, isActive, onReadyChange, onError, style }) {
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput(PHOTO_OPTIONS);

  useImperativeHandle(ref, () => ({
    async takePhoto({ usesFlash }) {
      const flashMode = usesFlash && device.hasFlash ? 'on' : 'off';
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode }, {});
      return `file://${filePath}`;
    },
  }));

  if (!device) return null;

  return (
    <Camera
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      // The interface is locked to portrait, so only the device's own orientation keeps a landscape photo upright.
      orientationSource="device"
      resizeMode="contain"
      // Android's default SurfaceView ignores the opacity and transforms of a screen transition.
      implementationMode="compatible"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={() => onReadyChange(true)}
      onStopped={() => onReadyChange(false)}
      onInterruptionStarted={() => onReadyChange(false)}
      onInterruptionEnded={() => onReadyChange(true)}
      onError={onError}
      style={style}
    />
  );
}
