import { mkdirSync, writeFileSync } from 'node:fs';
import { setUpTemporaryDirectory } from '../../__tests__/temporaryDirectory.js';
import { createPdfTitle, readAgencyPdfs } from '../agencyPdfs.js';

const resolvePath = setUpTemporaryDirectory();

function writeDocuments(contentsByName) {
  mkdirSync(resolvePath('documents'));
  for (const [name, content] of Object.entries(contentsByName)) writeFileSync(resolvePath('documents', name), content);
}

it.each([
  ['eng_form_6116_8_ncne_2024', 'ENG Form 6116-8 NCNE 2024'],
  ['Guide to 2-year floods', 'Guide to 2-year floods'],
])('titles %s as %s', (baseName, expectedTitle) => {
  expect(createPdfTitle(baseName)).toBe(expectedTitle);
});

it('reads only the visible PDFs', async () => {
  writeDocuments({ 'manual.PDF': '%PDF-1.7', '._manual.PDF': '', 'notes.txt': '' });

  expect(await readAgencyPdfs(resolvePath())).toMatchObject([{ title: 'Manual' }]);
});

it('refuses a web page that was saved under a PDF name', async () => {
  writeDocuments({ 'manual.pdf': '<html>Not found</html>' });

  await expect(readAgencyPdfs(resolvePath())).rejects.toThrow('manual.pdf is not a PDF');
});
