import { findPlant, listRegionPlants, PLANT_LIST_SUMMARY, searchPlants } from '../plantSearch.js';

const NCNE = { region: 'NCNE' };

async function searchNames(query, options = NCNE) {
  const results = await searchPlants(query, options);
  return results.map((result) => result.scientificName);
}

describe('searchPlants', () => {
  it.each([
    ['scientific name', 'Acer rubrum', 'Acer rubrum'],
    ['name in any case and spacing', '  ACER\u00a0 Rubrum ', 'Acer rubrum'],
    ['name with its authority', 'Acer rubrum L.', 'Acer rubrum'],
    ['abbreviated genus', 'R. cathartica', 'Rhamnus cathartica'],
    ['hybrid sign', 'Typha ×glauca', 'Typha X glauca'],
    ['common name', 'red maple', 'Acer rubrum'],
    ['common name that the list hyphenates', 'broadleaf cattail', 'Typha latifolia'],
    ['common name that the list splits', 'reed canarygrass', 'Phalaris arundinacea'],
    ['common name with a curly apostrophe', 'gray’s sedge', 'Carex grayi'],
    ['synonym', 'Cornus sericea', 'Cornus alba'],
    ['USDA symbol', 'PHAR3', 'Phalaris arundinacea'],
    ['spaced shorthand', 'ace rub', 'Acer rubrum'],
    ['four-letter shorthand', 'acru', 'Acer rubrum'],
    ['six-letter shorthand', 'onosen', 'Onoclea sensibilis'],
    ['missing letter', 'Acer rubrm', 'Acer rubrum'],
    ['extra letter', 'Phallaris arundinacea', 'Phalaris arundinacea'],
    ['wrong letter', 'Juncus affusus', 'Juncus effusus'],
    ['pair of swapped letters', 'Tpyha latifolia', 'Typha latifolia'],
    ['missing space', 'acerrubrum', 'Acer rubrum'],
  ])('finds the plant first given a %s', async (_description, query, expectedName) => {
    const names = await searchNames(query);

    expect(names[0]).toBe(expectedName);
  });

  it('rates a plant for the given region', async () => {
    const [northeast] = await searchPlants('Abies balsamea', NCNE);
    const [midwest] = await searchPlants('Abies balsamea', { region: 'MW' });

    expect([northeast.indicatorStatus, midwest.indicatorStatus]).toEqual(['FAC', 'FACW']);
  });

  it('names the synonym that matched', async () => {
    const [result] = await searchPlants('Cornus sericea', NCNE);

    expect(result).toMatchObject({ matchedSynonym: 'Cornus sericea', requiresConfirmation: false });
  });

  it('lists every candidate of an ambiguous synonym for confirmation', async () => {
    const results = await searchPlants('Athyrium filix-femina', NCNE);

    expect(results).toMatchObject([
      { scientificName: 'Athyrium angustum', requiresConfirmation: true },
      { scientificName: 'Athyrium asplenioides', requiresConfirmation: true },
      { scientificName: 'Athyrium cyclosorum', requiresConfirmation: true },
    ]);
  });

  it('gives an unlisted species no status', async () => {
    const [result] = await searchPlants('Geranium carolinianum', NCNE);

    expect(result).toMatchObject({ indicatorStatus: null, listing: 'unlisted' });
  });

  it('gives a plant rated only elsewhere no status and shows its other ratings', async () => {
    const [result] = await searchPlants('Populus fremontii', NCNE);

    expect(result).toMatchObject({ indicatorStatus: null, listing: 'notRatedInRegion', ratings: { AW: 'FACW' } });
  });

  it('marks a result that needed a correction', async () => {
    const [result] = await searchPlants('Acer rubrm', NCNE);

    expect(result.isApproximate).toBe(true);
  });

  it('ranks a plant rated in the region above one that is not', async () => {
    const names = await searchNames('abies', { region: 'WMVC' });

    expect(names).toContain('Abies grandis');
    expect(names.indexOf('Abies grandis')).toBeLessThan(names.indexOf('Abies balsamea'));
  });

  it('ranks a recent plant first even for a broad query', async () => {
    const names = await searchNames('c', { ...NCNE, recentNames: ['Carex vulpinoidea'] });

    expect(names[0]).toBe('Carex vulpinoidea');
  });

  it('ranks a name typed in full above a recent plant that also matches', async () => {
    const names = await searchNames('Persicaria hydropiper', { ...NCNE, recentNames: ['Persicaria hydropiperoides'] });

    expect(names[0]).toBe('Persicaria hydropiper');
  });

  it('lists the known recent plants in order for an empty query', async () => {
    const names = await searchNames(' ', { ...NCNE, recentNames: ['Ulmus americana', 'Unknown forb', 'Acer rubrum'] });

    expect(names).toEqual(['Ulmus americana', 'Acer rubrum']);
  });

  it.each(['zzqqxx', '(*[\\', '🌿', 'constructor', 'q'.repeat(100_000)])(
    'finds nothing for text that is no plant name (%#)',
    async (query) => {
      expect(await searchNames(query)).toEqual([]);
    },
  );
});

describe('findPlant', () => {
  it('finds a plant by its own name', async () => {
    expect(await findPlant('acer rubrum', NCNE)).toMatchObject({
      scientificName: 'Acer rubrum',
      indicatorStatus: 'FAC',
    });
  });

  it.each(['Acer rub', 'Cornus sericea', ''])('does not guess at "%s"', async (name) => {
    expect(await findPlant(name, NCNE)).toBeNull();
  });
});

describe('listRegionPlants', () => {
  it('lists only plants rated in the region', async () => {
    const plants = await listRegionPlants('HI');

    expect(plants).not.toEqual([]);
    expect(plants.filter((plant) => plant.indicatorStatus === null)).toEqual([]);
  });

  it('lists plants alphabetically', async () => {
    const plants = await listRegionPlants('NCNE');

    expect(plants[0].scientificName).toBe('Abies balsamea');
    expect(plants.at(-1).scientificName).toMatch(/^Z/);
  });
});

it('bundles at least 1,000 rated species', () => {
  expect(PLANT_LIST_SUMMARY.listedCount).toBeGreaterThanOrEqual(1000);
});
