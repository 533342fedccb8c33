import { useEffect, useEffectEvent, useImperativeHandle, useMemo } from 'react';
import { Image } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../../hooks/useServices.js';
import { drawScene } from './scenes.js';

/** The interface of device/CameraView.js. It shows and captures the fake camera's scene. */
export default function FakeCameraView({ ref, isActive, onReadyChange, onError, style }) {
  const { camera } = useServices();
  const { isAvailable, scene, size } = useStore(camera.state);
  const uri = useMemo(() => `data:image/svg+xml;base64,${btoa(drawScene(scene, size))}`, [scene, size]);

  const reportState = useEffectEvent(() => {
    if (isAvailable) onReadyChange(isActive);
    else onError(new Error('The camera is in use by another process'));
  });
  useEffect(() => reportState(), [isActive]);
  useImperativeHandle(ref, () => ({ takePhoto: camera.capturePicture }));

  return <Image source={{ uri }} resizeMode="contain" style={style} />;
}
