/** Drives the Form screen in a screen test. `app` is the result of setUpScreenTest. */
import { fireEvent, screen, within } from '@testing-library/react-native';
import { addDatasheet, addProject, addSamplePoint } from './sampleRecords.js';
import { enterText, pressControl } from './screenTest.js';

/** Opens the sheet of SP-1, starting from the Projects list. */
export async function navigateToSheet() {
  await pressControl(/Cedar Run Solar/);
  await pressControl(/SP-1/);
  await screen.findByRole('button', { name: 'Worksheets and warnings' });
}

/**
 * Seeds a project with one sheet, signs in and opens that sheet.
 *
 * @param {object} app
 * @param {object} [fields] - of the datasheet
 * @param {object} [login] - the lead's by default
 * @returns {Promise<object>} the datasheet
 */
export async function openSheet(app, fields, login) {
  const datasheet = await app.seed(async (store) => {
    const samplePoint = await addSamplePoint(store, await addProject(store));
    return addDatasheet(store, samplePoint, fields);
  });
  await app.signIn(login);
  await navigateToSheet();
  return datasheet;
}

/** @returns {object} queries that match only inside the field or row `fieldId`, with its messages */
export function withinField(fieldId) {
  return within(screen.getByTestId(`field-${fieldId}`));
}

/** Presses the option `name` of the field `fieldId`. */
export async function chooseOption(fieldId, name) {
  await screen.findByTestId(`field-${fieldId}`);
  fireEvent.press(withinField(fieldId).getByRole('radio', { name }));
}

/** Adds a listed species with a preset cover. The Add species sheet must be open. */
export async function addSpecies(scientificName, coverPercent) {
  await enterText('Search species', scientificName);
  await pressControl(new RegExp(`^${scientificName},`));
  await pressControl(`${coverPercent}% cover`, 'radio');
}
