/** Drives the fake map in a screen test. Offsets are meters east and north of SITE_ORIGIN. */
import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildPath } from './siteGeometry.js';

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 520 } } };

/** Gives the visible map a size, without which it draws nothing. */
export async function layOutMap() {
  fireEvent(await screen.findByTestId('map'), 'layout', LAYOUT_EVENT);
  fireEvent(await screen.findByTestId('map-view'), 'layout', LAYOUT_EVENT);
}

/** Taps each offset of `path`, such as "0,0 20,0". */
export function tapMap(path) {
  for (const position of buildPath(path)) fireEvent(screen.getByTestId('map-view'), 'press', position);
}

/** Returns Testing Library's queries for what the visible map draws. */
export function getMapQueries() {
  return within(screen.getByTestId('map-view'));
}
