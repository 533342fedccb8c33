import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';

const FONT_FILES = {
  JetBrainsMono_500Medium,
  JetBrainsMono_700Bold,
  Manrope_500Medium,
  Manrope_600SemiBold,
  Manrope_700Bold,
  ...MaterialCommunityIcons.font,
};

/** @returns {boolean} whether loading has ended; after a failure the app still opens, in the system's font */
export function useAppFonts() {
  const [areFontsLoaded, error] = useFonts(FONT_FILES);
  return areFontsLoaded || error !== null;
}
