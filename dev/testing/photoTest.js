import { screen } from '@testing-library/react-native';
import { pressControl } from './screenTest.js';

/** Small pictures keep the JPEG encoder fast under Jest. */
export const PICTURE_SIZE = { widthPx: 30, heightPx: 40 };

/** Opens the camera from an open sheet. */
export async function openSheetCamera() {
  await pressControl('Photos', 'tab');
  await pressControl('Take photos');
}

/** Presses the shutter, and waits until the record has `expectedCount` photos. */
export async function takePhoto(expectedCount = 1) {
  await pressControl('Take photo');
  await screen.findByRole('button', { name: new RegExp(`^Review ${expectedCount} photo`) });
}

/** Finds the tile of the photo with this caption and upload state. */
export function findTile(caption, stateLabel) {
  return screen.findByRole('button', { name: `Photo: ${caption}, ${stateLabel}` });
}
