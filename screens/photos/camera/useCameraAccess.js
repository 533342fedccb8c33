import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../../../hooks/useServices.js';

/**
 * Asks for the camera permission once, and reads it again when the user returns from the system settings.
 *
 * @returns {{isGranted: boolean, isDenied: boolean, isActive: boolean}} neither granted nor denied while the prompt is
 *   open; active while the screen is focused and the app is in the foreground
 */
export function useCameraAccess() {
  const { appState, camera } = useServices();
  const isFocused = useIsFocused();
  const [permission, setPermission] = useState(camera.getPermission);
  const [isAppActive, setIsAppActive] = useState(true);
  const {
    mutate: requestPermission,
    isSuccess,
    isError,
  } = useMutation({
    mutationFn: () => camera.requestPermission(),
    onSuccess: () => setPermission(camera.getPermission()),
  });

  useEffect(() => {
    if (camera.getPermission() === 'undetermined') requestPermission();

    return appState.subscribe((isActive) => {
      setIsAppActive(isActive);
      setPermission(camera.getPermission());
    });
  }, [appState, camera, requestPermission]);

  const isGranted = permission === 'granted';
  // After a first refusal, Android still reports `undetermined`.
  const wasRefused = (isSuccess || isError) && !isGranted;
  return { isGranted, isDenied: permission === 'denied' || wasRefused, isActive: isFocused && isAppActive };
}
