import { addDatasheet, addProject, addSamplePoint } from '../../dev/testing/sampleRecords.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { expect, test } from '../support/fixtures.js';

const SANDY_LAYERS = {
  'layer:a': {
    sortIndex: 0,
    topDepth: 0,
    bottomDepth: 4.5,
    textureClass: 'sandy',
    textureText: 'loamy coarse sand',
    matrixColors: [{ color: 'N 2.5/' }],
  },
  'layer:b': {
    sortIndex: 1,
    topDepth: 4.5,
    bottomDepth: 7.25,
    textureClass: 'sandy',
    horizon: 'Cg',
    remarks: 'Many fine roots and a few rounded cobbles along the lower boundary',
    matrixColors: [{ color: '5GY 5/1', percent: 55 }, { color: '2.5Y 5/3' }],
    redoxFeatures: [
      { color: '5YR 4/6', percent: 8, type: 'concentration', location: 'pore_lining_and_matrix' },
      { color: '75YR 6/1', percent: '2-5' },
    ],
  },
};

async function openSoilTab({ openPhone, team }, answers) {
  await team.seed(async (store) => {
    const samplePoint = await addSamplePoint(store, await addProject(store));
    await addDatasheet(store, samplePoint, { answers: { state: 'NY', lrr: 'R', mlra: '144A', ...answers } });
  });
  const phone = await openPhone(TEST_LOGINS.lead);
  await phone.pressControl(/Cedar Run Solar/);
  await phone.pressControl(/SP-1/);
  await phone.pressControl('Soil', 'tab');
  await expect(phone.getControl('Add layer')).toBeVisible();
  return phone;
}

const scrollToText = (phone, text) => phone.getText(text).evaluate((element) => element.scrollIntoView());

test('entering a profile', async ({ openPhone, team }) => {
  const phone = await openSoilTab({ openPhone, team });
  await phone.saveScreenshot('soil-empty');

  await phone.pressControl('Add layer');
  await phone.saveScreenshot('soil-depth');
  await phone.pressControl('5 in', 'radio');
  await phone.pressControl('10YR 2/1, black', 'radio');
  await phone.saveScreenshot('soil-texture');
  await phone.pressControl('silt loam', 'radio');

  await phone.pressControl('Next layer');
  await phone.pressControl('18 in', 'radio');
  await phone.pressControl('10YR 5/2, grayish brown', 'radio');
  await phone.pressControl('Previous');
  await phone.saveScreenshot('soil-matrix-color');
  await phone.pressControl('Continue');
  await phone.pressControl('clay loam', 'radio');

  await phone.pressControl('Add redox feature');
  for (const name of ['7.5YR', '7.5YR 4/6, strong brown', '10 percent', 'Concentration']) {
    await phone.pressControl(name, 'radio');
  }
  await phone.saveScreenshot('soil-feature');
  await phone.pressControl('Matrix', 'radio');
  await phone.saveScreenshot('soil-layer');

  await phone.pressControl('Done');
  await phone.saveScreenshot('soil-profile');
  await phone.pressControl('Depleted Matrix (F3)', 'checkbox');
  await scrollToText(phone, /^Indicators this profile supports/);
  await phone.saveScreenshot('soil-indicators');
});

test('a shallow profile with errors', async ({ openPhone, team }) => {
  const phone = await openSoilTab({ openPhone, team }, SANDY_LAYERS);
  await phone.saveScreenshot('soil-shallow');

  await phone.pressControl(/^Layer 4.5/);
  await phone.saveScreenshot('soil-shallow-layer');
  await phone.pressControl(/^Matrix color 1/);
  await phone.saveScreenshot('soil-shallow-gley');
  await phone.pressControl('Close');

  await scrollToText(phone, /^Indicators this profile supports/);
  await phone.saveScreenshot('soil-shallow-indicators');
  await phone.pressControl('Answer: Dark Surface (S7)');
  await phone.saveScreenshot('soil-shallow-question');
  await phone.pressControl('Done');
  await phone.pressControl('Answer: Hydrogen Sulfide (A4)');
  await phone.saveScreenshot('soil-shallow-odor');
  await phone.pressControl('Done');

  await phone.pressControl('Other indicators');
  await scrollToText(phone, /^Other indicators/);
  await phone.saveScreenshot('soil-shallow-other');
});
