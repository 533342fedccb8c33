/**
 * Design tokens, over React Native Paper's Material 3 themes. LOOK.md explains the choices.
 *
 * Green (`primary`) marks navigation and data entry. Blue (`secondary`) marks calculated values and nothing else.
 */
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

/** Each weight is its own family: Android synthesizes a second bold when fontWeight is set on a bold face. */
export const fonts = {
  medium: 'Manrope_500Medium',
  semibold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
  mono: 'JetBrainsMono_500Medium',
  monoBold: 'JetBrainsMono_700Bold',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { control: 12, card: 18, sheet: 24, pill: 999 };

/** Sizes in dp. */
export const sizes = { touchTarget: 48, button: 52, contentMaxWidth: 720, keyboardToolbar: 56 };

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 38, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  button: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 13.5, lineHeight: 19 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  overline: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 16, letterSpacing: 1, textTransform: 'uppercase' },
  number: { fontFamily: fonts.monoBold, fontSize: 18, lineHeight: 24 },
  smallNumber: { fontFamily: fonts.monoBold, fontSize: 13, lineHeight: 19 },
  // Manrope has no italic, so scientific names use the system's.
  scientificName: { fontFamily: 'System', fontStyle: 'italic', fontWeight: '600', fontSize: 16, lineHeight: 22 },
};

export const shadows = {
  floating: { boxShadow: '0 4px 14px rgba(8, 24, 18, 0.22)' },
  sheet: { boxShadow: '0 -4px 18px rgba(8, 24, 18, 0.14)' },
};

/** Centers a column of content on a tablet. */
export const contentColumn = { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' };

const lightColors = {
  header: '#14483A',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#C6DAD1',
  headerHighlight: '#2B5F50',
  primary: '#14483A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E2EFE8',
  secondary: '#0B4F8A',
  onSecondary: '#FFFFFF',
  secondaryContainer: '#E5EFF9',
  background: '#F8F8F4',
  surface: '#FFFFFF',
  surfaceVariant: '#EDEFEA',
  border: '#DDE1DA',
  outline: '#88928C',
  text: '#111A16',
  textSecondary: '#535E58',
  warning: '#8A5200',
  warningContainer: '#FDF0D9',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FCE9E7',
  backdrop: 'rgba(8, 16, 12, 0.48)',
  inverseSurface: '#1D2823',
  inverseOnSurface: '#EEF3EF',
  inversePrimary: '#8FDDBB',
  photoBackground: '#000000',
  mapBackground: '#E9EDDF',
  mapWetland: '#D6246E',
  mapStream: '#1273C4',
  mapOhwm: '#E07B00',
  mapOther: '#5B4B9E',
  mapReference: '#4A554F',
  mapPosition: '#1273C4',
};

const darkColors = {
  header: '#123A2F',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#BCD3C9',
  headerHighlight: '#275547',
  primary: '#7FD1AE',
  onPrimary: '#06241A',
  primaryContainer: '#1B382D',
  secondary: '#93C7FA',
  onSecondary: '#06233F',
  secondaryContainer: '#15293B',
  background: '#0E1512',
  surface: '#17211C',
  surfaceVariant: '#222E28',
  border: '#2C3A33',
  outline: '#697A71',
  text: '#EEF3EF',
  textSecondary: '#A6B3AB',
  warning: '#F2BD63',
  warningContainer: '#35280E',
  error: '#FFB4AB',
  onError: '#4A0B06',
  errorContainer: '#3E1613',
  backdrop: 'rgba(0, 0, 0, 0.64)',
  inverseSurface: '#E4EBE6',
  inverseOnSurface: '#111A16',
  inversePrimary: '#14483A',
  photoBackground: '#000000',
  mapBackground: '#1F2A23',
  mapWetland: '#F5599A',
  mapStream: '#45A3F0',
  mapOhwm: '#F59A2B',
  mapOther: '#A191EB',
  mapReference: '#97A69D',
  mapPosition: '#45A3F0',
};

function extendTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fonts.semibold, fontWeight: 'normal' } }),
    colors: { ...baseTheme.colors, onSurface: colors.text, onSurfaceVariant: colors.textSecondary, ...colors },
  };
}

export const themes = { light: extendTheme(MD3LightTheme, lightColors), dark: extendTheme(MD3DarkTheme, darkColors) };
