import { range } from 'es-toolkit';
import { SPECIAL_TEXT } from '../../../../dev/testing/export/projectData.js';
import { readFontArchive, readPdfPages } from '../../../../dev/testing/export/pdfFiles.js';
import { listPhotoVolumes, MAX_VOLUME_PHOTO_COUNT, writePhotoLogPdf } from '../writePhotoLogPdf.js';

const PHOTO = {
  number: 7,
  parent: { title: 'SP-1 · Corps sheet' },
  caption: SPECIAL_TEXT,
  takenAt: '2026-05-04T15:00:00.000Z',
  utcOffsetMinutes: -240,
  lat: 43.1,
  lon: -76.2,
  bearingDeg: 0,
};

async function writePages(photos) {
  const [volume] = listPhotoVolumes(photos);
  const options = { project: { name: 'Cedar Run' }, fontArchive: readFontArchive(), readPhoto: async () => null };
  return readPdfPages(await writePhotoLogPdf({ ...options, volume }));
}

it.each(['Photo 7', 'SP-1 · Corps sheet', 'May 4, 2026, 11:00 AM', '43.100000, -76.200000', 'N 0°', SPECIAL_TEXT])(
  'prints %s',
  async (expectedText) => {
    const [page] = await writePages([PHOTO]);

    expect(page.text).toContain(expectedText);
  },
);

it('says so when a photo has no position or direction', async () => {
  const [page] = await writePages([{ ...PHOTO, lat: null, lon: null, bearingDeg: null }]);

  expect(page.text).toContain('Coordinates Not recorded Direction Not recorded');
});

it('fits two photos with the longest captions on a page', async () => {
  const pages = await writePages(Array(4).fill({ ...PHOTO, caption: 'Tall sedge\n'.repeat(45) }));

  expect(pages).toHaveLength(2);
});

it('continues the numbers in a second volume', () => {
  const photos = range(MAX_VOLUME_PHOTO_COUNT + 1).map((index) => ({ number: index + 1 }));

  expect(listPhotoVolumes(photos)[1]).toEqual({
    title: 'Photo log 2 of 2',
    photos: [{ number: MAX_VOLUME_PHOTO_COUNT + 1 }],
  });
});
