import { createLibrarySearch } from '../librarySearch.js';
import { createSnippet } from '../snippets.js';

const searchLibrary = createLibrarySearch([{ id: 'agency-errata', title: 'Errata Version 9', summary: 'PDF' }]);

async function searchIds(query) {
  const entries = await searchLibrary(query, { region: 'NCNE' });
  return entries.map((entry) => entry.id);
}

describe('searchLibrary', () => {
  it.each([
    ['gleyed', 'soil-color#gleyed-matrix'],
    ['F3', 'hydric-soils#F3'],
    ['red maple', 'Acer rubrum'],
    ['50/20', 'vegetation#dominance'],
    ['crayf', 'hydrology#C8'],
    ['ncne strata', 'supplement-NCNE#strata'],
    ['sphagnum', 'hydrology#D8'],
    ['phragmites', 'Phragmites australis'],
    ['prevalance', 'vegetation#prevalence-index'],
    ['red mapel', 'Acer rubrum'],
    ['errata', 'agency-errata'],
  ])('finds "%s" first in %s', async (query, expectedId) => {
    const ids = await searchIds(query);

    expect(ids[0]).toBe(expectedId);
  });

  it('does not read a code as the start of a longer code', async () => {
    expect(await searchIds('F1')).not.toContain('hydric-soils#F10');
  });

  it('lists a hydrology indicator once, not once for each region', async () => {
    const ids = await searchIds('crayfish burrows');

    expect(ids.filter((id) => id.endsWith('#C8'))).toEqual(['hydrology#C8']);
  });

  it.each(['zzqqxx', '(*[\\', 'q'.repeat(100_000)])('finds nothing for text that no entry has (%#)', async (query) => {
    expect(await searchIds(query)).toEqual([]);
  });
});

describe('createSnippet', () => {
  it('marks whole matching words in any case', () => {
    expect(createSnippet('Muck or mucky peat', ['muck'])).toEqual([
      { text: 'Muck', isMatch: true },
      { text: ' or mucky peat', isMatch: false },
    ]);
  });

  it('cuts a long passage between words around the first match', () => {
    const padding = 'soil '.repeat(100);

    const parts = createSnippet(`${padding}marl ${padding}`, ['marl']);

    expect(parts.map((part) => part.text).join('')).toMatch(/^…(soil ){9,11}marl( soil){19,21}…$/);
  });
});
