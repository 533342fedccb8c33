import { createUplandAnswers, createWetlandAnswers } from '../../dev/sampleAnswers.js';
import { addDatasheet, addProject, addSamplePoint } from '../../dev/testing/sampleRecords.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { expect, test } from '../support/fixtures.js';

async function addSheets(store) {
  const project = await addProject(store);
  const addSheet = async (label, fields) =>
    addDatasheet(store, await addSamplePoint(store, project, { label }), fields);
  await addSheet('SP-6', { answers: createUplandAnswers(), status: 'complete' });
  await addSheet('SP-7', { answers: { ...createWetlandAnswers(), primaryA3: false, secondaryB16: true } });
  await addSheet('SP-8');
}

async function openSheet({ openPhone, team }, label) {
  await team.seed(addSheets);
  const phone = await openPhone(TEST_LOGINS.lead);
  await phone.pressControl(/Cedar Run Solar/);
  await phone.pressControl(new RegExp(label));
  await expect(phone.getControl('Landform', 'textbox')).toBeVisible();
  return phone;
}

const scrollToField = (phone, fieldId) =>
  phone.page.getByTestId(`field-${fieldId}`).evaluate((element) => element.scrollIntoView());

test('the tabs of a wetland sheet', async ({ openPhone, team }) => {
  const phone = await openSheet({ openPhone, team }, 'SP-7');
  await phone.saveScreenshot('form-site');
  await scrollToField(phone, 'climateTypical');
  await phone.saveScreenshot('form-site-conditions');
  await scrollToField(phone, 'position');
  await phone.saveScreenshot('form-site-location');

  await phone.pressControl('Hydrology', 'tab');
  await phone.saveScreenshot('form-hydrology');
  await scrollToField(phone, 'primaryIndicators');
  await phone.saveScreenshot('form-hydrology-indicators');

  await phone.pressControl('Soil', 'tab');
  await phone.saveScreenshot('form-soil');

  await phone.pressControl('Vegetation', 'tab');
  await phone.saveScreenshot('form-vegetation');
  await scrollToField(phone, 'vegetationOverride');
  await phone.saveScreenshot('form-vegetation-finding');

  await phone.pressControl('Worksheets and warnings');
  await expect(phone.getText('Hydrophytic vegetation indicators')).toBeInViewport();
  // A hover waits until its target has stopped moving.
  await phone.getControl(/^Explain: /).hover();
  await phone.saveScreenshot('form-results');
  await phone.getText('Index (B/A)').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('form-worksheets');
});

test('the plant editors', async ({ openPhone, team }) => {
  const phone = await openSheet({ openPhone, team }, 'SP-8');
  await phone.pressControl('Vegetation', 'tab');
  await phone.pressControl('Add species to Tree');
  await expect(phone.getText('Recent in this project')).toBeVisible();
  await phone.saveScreenshot('form-species-recent');

  await phone.enterText('Search species', 'cornus ser');
  await expect(phone.getText('Cornus alba')).toBeVisible();
  await phone.saveScreenshot('form-species-search');
  await phone.pressControl(/^Cornus alba,/);
  await phone.saveScreenshot('form-species-cover');

  await phone.pressControl('20% cover', 'radio');
  await phone.pressControl('Sap/Shrub', 'radio');
  await phone.enterText('Search species', 'Rhizophora mangle');
  await phone.pressControl(/^Rhizophora mangle,/);
  await expect(phone.getControl(/^UPL\. /, 'radio')).toBeVisible();
  await phone.saveScreenshot('form-species-status');

  await phone.pressControl('Continue without a status');
  await phone.pressControl('3% cover', 'radio');
  await phone.pressControl('Done');
  await phone.saveScreenshot('form-sparse-stratum');
  await phone.pressControl(/^Cornus alba/);
  await phone.saveScreenshot('form-plant-details');
});

test('errors', async ({ openPhone, team }) => {
  const phone = await openSheet({ openPhone, team }, 'SP-8');
  await phone.pressControl('Landform: Depression', 'radio');
  await phone.pressControl('Concave', 'radio');
  await phone.saveScreenshot('form-site-suggestions');

  await phone.pressControl('Mark complete');
  await expect(phone.getControl('NWI classification', 'textbox')).not.toBeInViewport();
  await expect(phone.page.getByTestId('field-climateTypical')).toBeInViewport({ ratio: 1 });
  await phone.saveScreenshot('form-errors');
});

test('the menu and prompts', async ({ openPhone, team }) => {
  const phone = await openSheet({ openPhone, team }, 'SP-7');
  await phone.pressControl('Mark complete');
  await phone.saveScreenshot('form-complete-prompt');
  await phone.pressControl('Review');

  await phone.pressControl('More actions');
  await phone.saveScreenshot('form-menu');
  await phone.pressControl('Change region');
  await phone.pressControl('Great Plains', 'radio');
  await phone.saveScreenshot('form-region-change');
});

test('a locked sheet', async ({ openPhone, team }) => {
  const phone = await openSheet({ openPhone, team }, 'SP-6');
  await phone.pressControl('Vegetation', 'tab');
  await phone.saveScreenshot('form-locked');
});
