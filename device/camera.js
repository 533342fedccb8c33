import { Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

const PERMISSIONS_BY_STATUS = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

/** The permission that CameraView needs: `undetermined`, `denied` or `granted`. */
export const camera = {
  getPermission: () => PERMISSIONS_BY_STATUS[VisionCamera.cameraPermissionStatus],
  requestPermission: () => VisionCamera.requestCameraPermission(),
  openSettings: () => Linking.openSettings(),
};
