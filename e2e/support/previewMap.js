import { expect } from '@playwright/test';

// About half a meter.
const POSITION_DECIMAL_COUNT = 5;

/** Returns the locator of the topmost map of `phone`, a result of createPreviewPhone. */
export function getMap(phone) {
  return phone.page.getByTestId('map-surface').last();
}

/** Clicks each pixel of `path` on the map of `phone`. Pixels are offsets from the map's center, such as "0,0 80,-20". */
export async function clickMap(phone, path) {
  for (const pair of path.split(' ')) {
    const [offsetX, offsetY] = pair.split(',').map(Number);
    const { width, height } = await getMap(phone).boundingBox();
    await getMap(phone).click({ position: { x: width / 2 + offsetX, y: height / 2 + offsetY } });
  }
}

/** Moves `phone` to `position`, and waits until its map shows it there. A receiver reports only once a second. */
export async function moveOnMap(phone, position) {
  async function readMapPosition() {
    const positionText = await getMap(phone).getByTestId('map-circle').getAttribute('id');
    return positionText.split(',').map(Number);
  }

  await phone.setPosition(position);
  await expect
    .poll(readMapPosition)
    .toEqual(position.map((degrees) => expect.closeTo(degrees, POSITION_DECIMAL_COUNT)));
}

/** Opens a new drawing in the project Mill Creek on `phone`, and waits until the map is at the phone's position. */
export async function openDrawing(phone) {
  await phone.pressControl(/Mill Creek/);
  await phone.pressControl('Draw feature');
  await expect(phone.getText(/^Phone · /)).toBeVisible();
}

/** Imports the file `name`, whose content is `bytes`, on the Map layers screen of `phone`. */
export async function importLayer(phone, name, bytes) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.pressControl('Import layer');
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
}
