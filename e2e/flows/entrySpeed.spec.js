import { omitBy } from 'es-toolkit';
import { createPlantAnswers, createWetlandAnswers } from '../../dev/sampleAnswers.js';
import { addDatasheet, addProject, addSamplePoint } from '../../dev/testing/sampleRecords.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { expect, test } from '../support/fixtures.js';
import { addSoilLayers, answerYesNo, chooseOptions } from '../support/previewForm.js';

const STRATUM_CHIP_LABELS = { tree: 'Tree', sapling_shrub: 'Sap/Shrub', herb: 'Herb' };

const PLANTS = [
  ['tree', 'Acer rubrum', 'Red Maple', 'FAC', 45],
  ['tree', 'Fraxinus nigra', 'Black Ash', 'FACW', 20],
  ['tree', 'Tsuga canadensis', 'Eastern Hemlock', 'FACU', 5],
  ['sapling_shrub', 'Ilex verticillata', 'Common Winterberry', 'FACW', 25],
  ['sapling_shrub', 'Lindera benzoin', 'Northern Spicebush', 'FACW', 15],
  ['sapling_shrub', 'Vaccinium corymbosum', 'Highbush Blueberry', 'FACW', 5],
  ['herb', 'Onoclea sensibilis', 'Sensitive Fern', 'FACW', 35],
  ['herb', 'Carex stricta', 'Uptight Sedge', 'OBL', 25],
  ['herb', 'Impatiens capensis', 'Spotted Touch-Me-Not', 'FACW', 10],
  ['herb', 'Symplocarpus foetidus', 'Skunk-Cabbage', 'OBL', 5],
];

const LAYERS = [
  { choices: ['5 in', /^10YR 2\/1,/, 'silt loam'] },
  {
    choices: ['12 in', /^10YR 5\/2,/, 'silt loam'],
    redoxChoices: ['7.5YR', /^7.5YR 4\/6,/, '10 percent', 'Concentration', 'Pore lining'],
  },
  {
    choices: ['20 in', '2.5Y', /^2.5Y 5\/1,/, 'clay loam'],
    redoxChoices: [/^10YR 5\/6,/, '20 percent', 'Concentration', 'Matrix'],
  },
];

/** "Acer rubrum" is "acru". */
function getShorthand(species) {
  const [genus, epithet] = species.toLowerCase().split(' ');
  return genus.slice(0, 2) + epithet.slice(0, 2);
}

async function typeKeystrokes(phone, label, text) {
  await phone.pressControl(label, 'textbox');
  await phone.page.keyboard.type(text);
}

async function fillSite(phone) {
  await chooseOptions(phone, [
    'Landform: Depression',
    'Concave',
    'Slope: 2%',
    /^Soil map unit name: /,
    /^NWI.*: PFO1E/,
  ]);
  await answerYesNo(phone, 'climateTypical', 'Yes');
  await answerYesNo(phone, 'normalCircumstances', 'Yes');

  // A build with the agencies' MLRA map fills these two in from the position.
  const mlra = await phone.getControl('Major land resource area (MLRA)', 'textbox').inputValue();
  if (mlra === '') await chooseOptions(phone, [/: LRR R$/, /\(MLRA\): 140$/]);
}

async function fillHydrology(phone) {
  await phone.pressControl('Hydrology', 'tab');
  await answerYesNo(phone, 'surfaceWaterPresent', 'No');
  await answerYesNo(phone, 'waterTablePresent', 'Yes');
  await typeKeystrokes(phone, 'Water table depth (in)', '10');
  await answerYesNo(phone, 'saturationPresent', 'Yes');
  await typeKeystrokes(phone, 'Saturation depth (in)', '4');
  for (const name of ['High Water Table (A2)', 'Saturation (A3)', 'FAC-Neutral Test (D5)']) {
    await phone.pressControl(name, 'checkbox');
  }
}

async function fillVegetation(phone, { areSpeciesRecent }) {
  await phone.pressControl('Vegetation', 'tab');
  await phone.pressControl('Add species to Tree');

  for (const [stratum, species, , , coverPercent] of PLANTS) {
    const stratumChip = phone.getControl(STRATUM_CHIP_LABELS[stratum], 'radio');
    if (!(await stratumChip.isChecked())) await stratumChip.click();

    if (!areSpeciesRecent) {
      const searchField = phone.getControl('Search species', 'textbox');
      if (!(await searchField.evaluate((input) => input.matches(':focus')))) await searchField.click();
      await phone.page.keyboard.type(getShorthand(species));
    }
    await phone.pressControl(new RegExp(`^${species},`));
    await phone.pressControl(`${coverPercent}% cover`, 'radio');
    await expect(phone.getText('How much cover?')).toBeHidden();
  }
  await phone.pressControl('Done');
}

async function fillSoil(phone) {
  await addSoilLayers(phone, LAYERS);
  await phone.pressControl('Depleted Matrix (F3)', 'checkbox');
  await phone.pressControl('Depleted Below Dark Surface (A11)', 'checkbox');
}

async function addFirstSheet(store, plants) {
  const answers = {
    ...omitBy(createWetlandAnswers(), (value, fieldId) => fieldId.startsWith('plant:')),
    ...createPlantAnswers(plants),
  };
  await addDatasheet(store, await addSamplePoint(store, await addProject(store)), { answers });
}

/** Counts the events that the page receives, so that no tap or keystroke of the flow can go uncounted. */
async function startInputEventCounter(page) {
  await page.evaluate(() => {
    window.inputEventCount = 0;
    for (const type of ['pointerdown', 'keydown']) {
      window.addEventListener(type, () => (window.inputEventCount += 1), { capture: true });
    }
  });
  return () => page.evaluate(() => window.inputEventCount);
}

for (const { name, areSpeciesRecent, maxCount } of [
  { name: 'new species', areSpeciesRecent: false, maxCount: 140 },
  { name: 'recent species', areSpeciesRecent: true, maxCount: 100 },
]) {
  test(`a second sheet with ${name} takes at most ${maxCount} taps and keystrokes`, async ({ openPhone, team }) => {
    await team.seed((store) => addFirstSheet(store, areSpeciesRecent ? PLANTS : []));
    const phone = await openPhone(TEST_LOGINS.lead);
    await phone.pressControl(/Cedar Run Solar/);
    const getEventCount = await startInputEventCounter(phone.page);

    await phone.pressControl('Add point');
    await expect(phone.getText(/^42\.\d+/)).toBeVisible();
    await phone.pressControl('Create point');
    await fillSite(phone);
    await fillHydrology(phone);
    await fillVegetation(phone, { areSpeciesRecent });
    await fillSoil(phone);
    await phone.pressControl('Mark complete');
    await expect(phone.page.getByRole('alertdialog').getByRole('alert')).toHaveText([/no paired upland point/]);
    await phone.pressControl('Complete anyway');

    await expect(phone.getText('SP-2 is complete.')).toBeVisible();
    const count = await getEventCount();
    console.log(`Taps and keystrokes with ${name}: ${count}`);
    expect(count).toBeLessThanOrEqual(maxCount);
  });
}
