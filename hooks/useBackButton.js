import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/**
 * Handles Android's Back button in place of the navigator while the screen is focused. The latest subscriber wins, so
 * Back closes the top sheet or dialog first.
 *
 * @param {() => void} onBack
 * @param {boolean} [isEnabled]
 */
export function useBackButton(onBack, isEnabled = true) {
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled || !isFocused) return undefined;

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, isFocused]);
}
