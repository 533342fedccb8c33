import { buildFileName, createUniqueFileNameBuilder } from '../fileNames.js';

it.each([
  ['Peñasco ʻōhiʻa ≤ 5', 'Peñasco ʻōhiʻa ≤ 5.pdf'],
  ['../../reports/SP-1', 'reports SP-1.pdf'],
  ['C:\\Jobs\\Route 9', 'C Jobs Route 9.pdf'],
  ['Lot #4: 50% "wet"?\n', 'Lot 4 50 wet.pdf'],
  ['...', 'Untitled.pdf'],
  ['aux', '_aux.pdf'],
  ['a\uD800b', 'a b.pdf'],
])('builds a safe name from %j', (title, expectedName) => {
  expect(buildFileName(title, 'pdf')).toBe(expectedName);
});

it('shortens a long title between characters', () => {
  expect(buildFileName('🌿'.repeat(200), 'pdf')).toBe(`${'🌿'.repeat(55)}.pdf`);
});

it('numbers names that differ only in case or unsafe characters', () => {
  const buildUniqueFileName = createUniqueFileNameBuilder();

  const names = ['SP 1', 'sp 1', 'SP/1'].map((title) => buildUniqueFileName(title, 'pdf'));

  expect(names).toEqual(['SP 1.pdf', 'sp 1 (2).pdf', 'SP 1 (3).pdf']);
});
