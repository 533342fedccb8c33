import { sumBy } from 'es-toolkit';
import { strToU8, unzipSync } from 'fflate';
import { buildZip, createZipWriter } from '../zipWriter.js';

it('keeps empty, long and Unicode-named files', async () => {
  const files = {
    'empty.txt': new Uint8Array(0),
    'ʻōhiʻa.csv': strToU8('1,2\n'.repeat(20_000)),
    'a.jpg': new Uint8Array(70_000).fill(7),
  };

  expect(unzipSync(await buildZip(Object.entries(files)))).toEqual(files);
});

it('writes a file out before the next one is added', async () => {
  const chunks = [];

  await createZipWriter({ write: (chunk) => chunks.push(chunk) }).addFile('a.pdf', new Uint8Array(200_000));

  expect(sumBy(chunks, (chunk) => chunk.length)).toBeGreaterThan(200_000);
});

it('refuses a file that would take the zip past 4 GB', async () => {
  const zip = createZipWriter({ write: jest.fn() });

  await expect(zip.addFile('a.pdf', { length: 2 ** 32 })).rejects.toMatchObject({
    userMessage: expect.stringContaining('4 GB'),
  });
});
