import { Vibration } from 'react-native';

// Android reads the pattern as pause, pulse, pause, pulse. iOS gives one fixed pulse per entry.
const WARNING_PATTERN_MS = [0, 400, 200, 400];

/** Alerts a user who is watching the ground, not the screen, that positions have become worse. */
export function vibrateWarning() {
  Vibration.vibrate(WARNING_PATTERN_MS);
}
