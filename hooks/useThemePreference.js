import { useSetting } from './useSetting.js';

/** @returns {['system'|'light'|'dark', (preference: string) => void]} */
export function useThemePreference() {
  return useSetting('themePreference', 'system');
}
