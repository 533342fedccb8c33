import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useThemePreference } from '../hooks/useThemePreference.js';
import { themes } from '../theme.js';

/** Provides the light or dark theme, from the user's preference or else the system's. */
export default function ThemeProvider({ children }) {
  const systemScheme = useColorScheme();
  const [preference] = useThemePreference();
  const scheme = preference === 'system' ? systemScheme : preference;

  return <PaperProvider theme={scheme === 'dark' ? themes.dark : themes.light}>{children}</PaperProvider>;
}
