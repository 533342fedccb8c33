import { writeFileSync } from 'node:fs';
import Papa from 'papaparse';
import { createPlantCatalog } from '../../../../reference/plantCatalog.js';
import { setUpTemporaryDirectory } from '../../__tests__/temporaryDirectory.js';
import { createPlantList } from '../createPlantList.js';
import { joinChecklist } from '../joinChecklist.js';
import { parseScientificName, readChecklist } from '../readChecklist.js';

const HEADER = ['Symbol', 'Synonym Symbol', 'Scientific Name with Author', 'Common Name'];

const resolvePath = setUpTemporaryDirectory();

function readRows(rows, log = () => {}) {
  writeFileSync(resolvePath('plantlst.txt'), Papa.unparse(rows, { quotes: true }));
  return readChecklist(resolvePath('plantlst.txt'), log);
}

async function createJoinedCatalog({ listedNames, rows, mergedSpecies = new Map() }) {
  const listedPlants = listedNames.map((scientificName) => ({
    scientificName,
    commonName: '',
    ratings: { NCNE: 'FACW' },
  }));
  const taxa = joinChecklist(listedPlants, await readRows([HEADER, ...rows]), mergedSpecies);
  return createPlantCatalog(createPlantList({ edition: '2022', regions: ['NCNE'], taxa }));
}

async function searchJoinedList(query, { region = 'NCNE', ...source }) {
  const catalog = await createJoinedCatalog(source);
  return catalog.searchPlants(query, { region });
}

describe('parseScientificName', () => {
  it.each([
    ['Acer rubrum L.', 'Acer rubrum'],
    ['Alnus incana (L.) Moench ssp. rugosa (Du Roi) R.T. Clausen', 'Alnus incana ssp. rugosa'],
    ['Typha ×glauca Godr. (pro sp.) [angustifolia × latifolia]', 'Typha ×glauca'],
    ['Ulmus pumila × rubra [unnamed hybrid]', 'Ulmus pumila × rubra'],
    ['Salix alba L. var. vitellina Stokes × nigra [unnamed hybrid]', 'Salix alba var. vitellina × nigra'],
    ['Poa alta Hook. f. ex Buchanan', 'Poa alta'],
    ['Acer L.', undefined],
  ])('reads %s as %s', (nameWithAuthor, expectedName) => {
    expect(parseScientificName(nameWithAuthor)?.name).toBe(expectedName);
  });
});

describe('readChecklist', () => {
  it('finds its columns below a title, in any order and case', async () => {
    const header = ['common name', 'SCIENTIFIC NAME WITH AUTHOR', ' Synonym Symbol', 'symbol'];

    const records = await readRows([['PLANTS', '', '', ''], header, ['red maple', 'Acer rubrum L.', '', 'ACRU']]);

    expect(records).toMatchObject([{ name: 'Acer rubrum', symbol: 'ACRU', commonName: 'red maple' }]);
  });

  it('reports a name that it cannot read', async () => {
    const log = jest.fn();

    await readRows([HEADER, ['ACRU', '', 'Acer rubrum L.', ''], ['ACNE2', '', '<i>Acer negundo</i>', '']], log);

    expect(log).toHaveBeenCalledWith(expect.stringContaining('skipped "<i>Acer negundo</i>"'));
  });

  it('refuses a file without species', async () => {
    await expect(readRows([HEADER])).rejects.toThrow('has no species names');
  });

  it('names a missing column', async () => {
    await expect(readRows([['Symbol', 'Common Name']])).rejects.toThrow('has no "Synonym Symbol" column');
  });
});

describe('joinChecklist', () => {
  const DOGWOOD = {
    listedNames: ['Cornus alba'],
    rows: [
      ['COSE16', '', 'Cornus sericea L.', 'redosier dogwood'],
      ['COSES', '', 'Cornus sericea L. ssp. sericea', 'redosier dogwood'],
      ['COSES', 'COAL80', 'Cornus alba L. p.p.', ''],
      ['COSEO', '', 'Cornus sericea L. ssp. occidentalis Fosberg', ''],
      ['CORU', '', 'Cornus rugosa Lam.', 'roundleaf dogwood'],
    ],
  };

  it.each(['Cornus sericea', 'COSE16', 'Cornus sericea ssp. occidentalis', 'redosier'])(
    'leads from %s to the listed name',
    async (query) => {
      const results = await searchJoinedList(query, DOGWOOD);

      expect(results).toMatchObject([{ scientificName: 'Cornus alba' }]);
    },
  );

  it.each([
    ['another epithet', 'Cornus sericea', true],
    ['a subspecies', 'Cornus sericea ssp. occidentalis', true],
    ['the same epithet in another genus', 'Swida alba', false],
  ])('for a synonym with %s (%s), requiresConfirmation is %s', async (_description, query, requiresConfirmation) => {
    const rows = [...DOGWOOD.rows, ['COSES', 'SWAL', 'Swida alba Opiz', '']];

    const results = await searchJoinedList(query, { ...DOGWOOD, rows });

    expect(results).toMatchObject([{ scientificName: 'Cornus alba', requiresConfirmation }]);
  });

  describe('an unlisted species that was once a variety of a listed one', () => {
    const source = { ...DOGWOOD, rows: [...DOGWOOD.rows, ['CORU', 'COALR', 'Cornus alba L. var. rugosa Lam.', '']] };

    it('has that species as a listed relative', async () => {
      const catalog = await createJoinedCatalog(source);

      expect(catalog.findPlant('Cornus rugosa', { region: 'NCNE' })).toMatchObject({
        listing: 'unlisted',
        listedRelatives: [{ scientificName: 'Cornus alba', indicatorStatus: 'FACW' }],
      });
    });

    it('is found before that species, which needs confirmation', async () => {
      expect(await searchJoinedList('Cornus rugosa', source)).toMatchObject([
        { scientificName: 'Cornus rugosa' },
        { scientificName: 'Cornus alba', requiresConfirmation: true },
      ]);
    });

    it('is not among the synonyms of that species', async () => {
      const catalog = await createJoinedCatalog(source);

      expect(catalog.findPlant('Cornus alba').synonyms).toEqual(['Cornus sericea']);
    });
  });

  it('offers a species that leads to no listed name as unlisted', async () => {
    const results = await searchJoinedList('Cornus rugosa', DOGWOOD);

    expect(results).toMatchObject([{ scientificName: 'Cornus rugosa', listing: 'unlisted', indicatorStatus: null }]);
  });

  it('does not call a plant unlisted in a region whose workbook is missing', async () => {
    const results = await searchJoinedList('Cornus rugosa', { ...DOGWOOD, region: 'AW' });

    expect(results).toMatchObject([{ listing: 'unknown' }]);
  });

  it('asks for confirmation of a species that only the project merges into a listed one', async () => {
    const mergedSpecies = new Map([['Cornus rugosa', ['Cornus alba']]]);

    const results = await searchJoinedList('Cornus rugosa', { ...DOGWOOD, mergedSpecies });

    expect(results).toMatchObject([{ scientificName: 'Cornus alba', requiresConfirmation: true }]);
  });

  it('offers both meanings of a misapplied name', async () => {
    const rows = [...DOGWOOD.rows, ['COSES', 'CORU2', 'Cornus rugosa auct. non Lam.', '']];

    const results = await searchJoinedList('Cornus rugosa', { ...DOGWOOD, rows });

    expect(results).toMatchObject([
      { scientificName: 'Cornus rugosa' },
      { scientificName: 'Cornus alba', requiresConfirmation: true },
    ]);
  });

  it('joins names that differ only in their Latin ending', async () => {
    const source = { listedNames: ['Arctous ruber'], rows: [['ARRU', '', 'Arctous rubra Nakai', '']] };

    const results = await searchJoinedList('Arctous rubra', source);

    expect(results).toMatchObject([{ scientificName: 'Arctous ruber', isApproximate: false }]);
  });
});
