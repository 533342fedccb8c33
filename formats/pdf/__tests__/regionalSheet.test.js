import { range } from 'es-toolkit';
import { createPlantAnswers, createUplandAnswers, createWetlandAnswers } from '../../../dev/sampleAnswers.js';
import { joinPages, printSheet, readLine } from './sheetPages.js';

const printWetland = (changes, options) => printSheet({ ...createWetlandAnswers(), ...changes }, options);
const changeRow = (fieldId, changes) => ({ [fieldId]: { ...createWetlandAnswers()[fieldId], ...changes } });

describe('a typical NCNE sheet', () => {
  let pages;

  beforeAll(async () => {
    pages = await printWetland();
  });

  it('has the pages of the official form', () => {
    const titles = pages.map((page) => page.text.match(/HYDROLOGY|VEGETATION|SOIL/g));

    expect(titles).toEqual([['HYDROLOGY'], ['VEGETATION'], ['SOIL']]);
  });

  it.each([
    ['within a Wetland?', 'within a Wetland? Yes X No'],
    ['Surface Water Present?', 'Yes No X Depth (inches):'],
    ['Water Table Present?', 'Yes X No Depth (inches): 8'],
    ['Saturation (A3)', 'X Saturation (A3) Marl Deposits (B15)'],
    ['Acer rubrum', '1. Acer rubrum 45 Yes FAC'],
    ['Quercus rubra', '3. Quercus rubra 5 No FACU'],
    ['Column Totals:', 'Column Totals: 165 (A) 360 (B)'],
    ['Prevalence Index = B/A =', '2.18'],
    ['5–20', '5–20 10YR 5/2 90 7.5YR 4/6 10 C M silt loam'],
    ['Depleted Matrix (F3)', 'X Depleted Matrix (F3)'],
  ])('fills in the line of "%s"', (label, expectedText) => {
    expect(readLine(pages, label)).toContain(expectedText);
  });

  it('names the form and the plant list in each footer', () => {
    const footer = /ENG Form 6116-8, SEP 2024.*National Wetland Plant List 2022/;

    expect(pages.filter((page) => !footer.test(page.text))).toEqual([]);
  });

  it('has no OMB number', () => {
    expect(joinPages(pages)).not.toContain('OMB');
  });
});

describe('a sheet with more rows than the printed form', () => {
  const species = range(60).map((index) => `Carex ${index}`);
  const plantAnswers = createPlantAnswers(species.map((name) => ['herb', name, '', 'OBL', 2]));

  it('prints every species once', async () => {
    const pages = await printWetland(plantAnswers);

    expect(joinPages(pages).match(/Carex \d+/g)).toEqual(species);
  });

  it('counts the continued species in the total of the stratum', async () => {
    const pages = await printWetland(plantAnswers);

    expect(readLine(pages, '48 more under Vegetation Continued')).toContain('120 =Total Cover');
  });

  it('prints every soil layer once', async () => {
    const layers = range(50).map((index) => ({ sortIndex: index, remarks: `Layer ${index}` }));

    const pages = await printSheet(Object.fromEntries(layers.map((layer) => [`layer:${layer.sortIndex}`, layer])));

    expect(joinPages(pages).match(/Layer \d+/g)).toEqual(layers.map((layer) => layer.remarks));
  });
});

describe('the remarks', () => {
  it.each([
    [
      'an override',
      { soilOverride: false, soilOverrideRemark: 'Relict features.' },
      'Set to No by the investigator (calculated: Yes). Relict features.',
    ],
    [
      'a changed status',
      changeRow('plant:1', { indicatorStatus: 'OBL', statusRemark: 'Var. drummondii.' }),
      'Acer rubrum is treated as OBL (listed as FAC). Var. drummondii.',
    ],
    [
      'a status for a name that the app does not know',
      changeRow('plant:1', { listedStatus: null, listEdition: null, statusRemark: 'From the printed list.' }),
      'Acer rubrum is treated as FAC (assigned by the delineator). From the printed list.',
    ],
    [
      'an adapted plant',
      changeRow('plant:3', { hasAdaptations: true }),
      'Quercus rubra has morphological adaptations.',
    ],
    ['a sparse stratum', changeRow('plant:4', { coverPercent: 3 }), 'has under 5% cover and has no dominants.'],
    [
      'soil observations',
      { bedrockDepth: 'none', isFloodPlain: true },
      'Active flood plain: Yes. Bedrock: none found.',
    ],
    [
      'an explained warning',
      { 'explanation:1': { warningMessage: 'No upland point.', text: 'It is off site.' } },
      'No upland point. Explanation: It is off site.',
    ],
  ])('describe %s', async (_description, changes, expectedText) => {
    expect(joinPages(await printWetland(changes))).toContain(expectedText);
  });

  it('say that a checked D5 is not counted when the plants fail the test', async () => {
    const pages = await printSheet({ ...createUplandAnswers(), secondaryD5: true });

    expect(joinPages(pages)).toContain('It fails, so D5 is not counted.');
  });

  it('list the numbers of the photos', async () => {
    const pages = await printWetland({}, { photos: [{ number: 7 }, { number: 8 }] });

    expect(joinPages(pages)).toContain('Photo log numbers: 7, 8.');
  });
});

it('leaves a passing prevalence index unchecked without hydric soil and hydrology', async () => {
  const plantAnswers = createPlantAnswers(range(5).map((index) => ['herb', `Carex ${index}`, '', 'OBL', 10]));

  const pages = await printSheet({ ...createUplandAnswers(), ...plantAnswers });

  expect(readLine(pages, '3 - Prevalence Index is ≤3.0¹')).not.toContain('X');
});

it('checks neither Yes nor No of an undetermined sheet', async () => {
  expect(readLine(await printSheet({}), 'within a Wetland?')).not.toContain('X');
});

it('leaves out the depth of water that is not present', async () => {
  const pages = await printWetland({ waterTablePresent: false });

  expect(readLine(pages, 'Water Table Present?')).toBe('Water Table Present? Yes No X Depth (inches):');
});

it('prints a cover that is not a number as it was typed', async () => {
  const pages = await printWetland(changeRow('plant:1', { coverPercent: '5-10' }));

  expect(readLine(pages, 'Acer rubrum')).toContain('Acer rubrum 5-10');
});

it('prints a plant of a stratum that the sheet lacks', async () => {
  const answers = createPlantAnswers([['woody_vine', 'Vitis riparia', '', 'FAC', 10]]);

  const pages = await printSheet(answers, { templateVersion: 'wetland_regional/AK/1' });

  expect(pages[1].text).toMatch(/Unassigned Stratum.*Vitis riparia/);
});

it('fits five strata on the vegetation page', async () => {
  const pages = await printSheet({ strataCount: 'five' }, { templateVersion: 'wetland_regional/AGCP/1' });

  expect(pages[1].text).toMatch(/Sapling Stratum.*Shrub Stratum.*Woody Vine Stratum.*Remarks:/);
});

describe('a value that is too long for its blank', () => {
  const changes = { applicantOwner: `${'Northfield Energy, '.repeat(20)}and others` };

  it('ends in a reference to a note', async () => {
    expect(readLine(await printWetland(changes), 'Applicant/Owner:')).toContain('… (note 1)');
  });

  it('is printed in full in that note', async () => {
    const pages = await printWetland(changes);

    expect(pages.at(-1).text).toMatch(/Note 1\. Applicant\/Owner:.*and others/);
  });
});
