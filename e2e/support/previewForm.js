/** Steps on a data sheet. Each `phone` is a result of createPreviewPhone. */
import { expect } from '@playwright/test';

/** Presses the radio of each of `names`, in order. */
export async function chooseOptions(phone, names) {
  for (const name of names) await phone.pressControl(name, 'radio');
}

/** Answers the field `fieldId` with `name`, "Yes" or "No". */
export function answerYesNo(phone, fieldId, name) {
  return phone.page.getByTestId(`field-${fieldId}`).getByRole('radio', { name }).click();
}

/** Adds a point at the phone's position, with a sheet of the form named `formName`. */
export async function createPoint(phone, formName) {
  await phone.pressControl('Add point');
  await phone.pressControl(formName, 'radio');
  await confirmPoint(phone);
}

/** Waits for a fix on the New sample point screen, and creates the point. */
export async function confirmPoint(phone) {
  await expect(phone.getControl('Average')).toBeEnabled();
  await phone.pressControl('Create point');
}

/** Adds `species` to the tree stratum, with `coverPercent`. */
export async function addTree(phone, species, coverPercent) {
  await phone.pressControl('Vegetation', 'tab');
  await phone.pressControl('Add species to Tree');
  await phone.enterText('Search species', species);
  await phone.pressControl(new RegExp(`^${species},`));
  await phone.pressControl(`${coverPercent}% cover`, 'radio');
  await phone.pressControl('Done');
}

/** Enters a soil profile. Each of `layers` lists the radios to press: `{ choices, redoxChoices? }`. */
export async function addSoilLayers(phone, layers) {
  await phone.pressControl('Soil', 'tab');
  for (const [index, { choices, redoxChoices }] of layers.entries()) {
    await phone.pressControl(index === 0 ? 'Add layer' : 'Next layer');
    await chooseOptions(phone, choices);
    if (redoxChoices) {
      await phone.pressControl('Add redox feature');
      await chooseOptions(phone, redoxChoices);
    }
  }
  await phone.pressControl('Done');
}
