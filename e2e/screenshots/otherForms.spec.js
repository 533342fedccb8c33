import { findFieldOwner } from '@sedgeline/domain/forms/fields.js';
import { getTemplate } from '@sedgeline/domain/forms/registry.js';
import { createWetlandAnswers } from '../../dev/sampleAnswers.js';
import { SAMPLE_SHEETS } from '../../dev/sampleFormAnswers.js';
import { addDatasheet, addProject, addSamplePoint } from '../../dev/testing/sampleRecords.js';
import { addUnknownPlantSheets } from '../../dev/testing/unknownPlantSheets.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { expect, test } from '../support/fixtures.js';

/** The fields that get a screenshot of their own, because the top of their section does not show them. */
const LOWER_FIELD_IDS = {
  massachusetts: ['interpretedIndicators'],
  florida: ['testedStratum', 'soilA11TopDepth', 'otherSubstrate', 'lichenLinesOccurrence'],
  newJersey: ['hasAbruptBoundary', 'aHorizonBottomDepth'],
  ohwm: ['resources', 'particleTransitionPosition', 'photoLog'],
  stream: ['flowRegime', 'bedrockPercent', 'instreamCover'],
};

async function openSheet({ openPhone, team }, sheetFields, pointFields) {
  await team.seed(async (store) => {
    await addDatasheet(store, await addSamplePoint(store, await addProject(store), pointFields), sheetFields);
  });
  const phone = await openPhone(TEST_LOGINS.lead);
  await phone.pressControl(/Cedar Run Solar/);
  await phone.pressControl('List', 'tab');
  await phone.pressControl(/SP-1/);
  await expect(phone.getControl('Mark complete')).toBeVisible();
  return phone;
}

for (const [name, sheet] of Object.entries(SAMPLE_SHEETS)) {
  test(`the sections of the ${name} form`, async ({ openPhone, team }) => {
    const template = getTemplate(sheet.templateVersion);
    const phone = await openSheet({ openPhone, team }, sheet);

    for (const section of template.sections) {
      await phone.pressControl(section.title, 'tab');
      await phone.saveScreenshot(`${name}-${section.id}`);
      for (const fieldId of LOWER_FIELD_IDS[name].filter((id) => findFieldOwner(template, id).section === section)) {
        await phone.page.getByTestId(`field-${fieldId}`).evaluate((element) => element.scrollIntoView());
        await phone.saveScreenshot(`${name}-${section.id}-${fieldId}`);
      }
    }

    await phone.pressControl('Worksheets and warnings');
    // A hover waits until its target has stopped moving.
    await phone.getText(/^Review warnings/).hover();
    await phone.saveScreenshot(`${name}-results`);
  });
}

for (const name of ['massachusetts', 'florida']) {
  test(`a plant of the ${name} form`, async ({ openPhone, team }) => {
    const phone = await openSheet({ openPhone, team }, SAMPLE_SHEETS[name]);
    await phone.pressControl('Vegetation', 'tab');
    await phone.pressControl(/^Acer rubrum/);
    await phone.saveScreenshot(`${name}-plant`);
  });
}

test('a second sheet', async ({ openPhone, team }) => {
  const sheet = { templateVersion: 'wetland_regional/AGCP/1', answers: createWetlandAnswers('AGCP') };
  const phone = await openSheet({ openPhone, team }, sheet, { state: 'FL' });
  await phone.pressControl('More actions');
  await phone.pressControl('Point details');
  await phone.saveScreenshot('second-sheet-point');
  await phone.pressControl('Add a data sheet');
  await phone.saveScreenshot('second-sheet-choices');
  await phone.pressControl('Add sheet');
  await phone.getText('Confirm each plant’s stratum').evaluate((element) => element.scrollIntoView());
  await phone.saveScreenshot('second-sheet-strata');
});

test('unknown plants', async ({ openPhone, team }) => {
  await team.seed(addUnknownPlantSheets);
  const phone = await openPhone(TEST_LOGINS.lead);
  await phone.pressControl(/Cedar Run Solar/);
  await phone.pressControl('Project menu');
  await phone.pressControl('Unknown plants');
  await phone.saveScreenshot('unknown-plants');
  await phone.pressControl(/^Carex sp\. 1/);
  await phone.pressControl('Identified as');
  await phone.page.getByLabel('Search species').fill('Carex stricta');
  await phone.pressControl(/^Carex stricta,/);
  await expect(phone.getText('No verdict changes')).toBeVisible();
  await phone.saveScreenshot('unknown-plants-preview');
});
