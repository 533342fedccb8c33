import { addProject } from '../../dev/testing/sampleRecords.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { expect, test } from '../support/fixtures.js';
import { clickMap, getMap, openDrawing } from '../support/previewMap.js';

const TRIANGLE = '-80,60 80,60 0,-80';

let phone;

test.beforeEach(async ({ openPhone, team }) => {
  await team.seed((store) => addProject(store, { name: 'Mill Creek' }));
  phone = await openPhone(TEST_LOGINS.lead);
  await phone.setOnline(false);
  await openDrawing(phone);
});

test('acceptance check 5: a polygon of 3 vertices shows its area, and removing one disables Save', async () => {
  await clickMap(phone, TRIANGLE);
  await expect(phone.page.getByLabel('Area: 0.133 ac')).toBeVisible();
  await expect(phone.getControl('Save')).toBeEnabled();

  await clickMap(phone, '80,60');
  await phone.pressControl('Delete point');

  await expect(phone.getControl('Save')).toBeDisabled();
});

test('acceptance check 6: a self-crossing polygon is blocked with an error', async () => {
  await clickMap(phone, '-80,-80 80,80 80,-80 -80,80');

  await phone.pressControl('Save');

  await expect(phone.page.getByRole('alertdialog')).toContainText('The boundary crosses itself');
});

test('a drawing survives a restart and is saved', async () => {
  await clickMap(phone, TRIANGLE);
  await phone.pressControl('Back');
  await phone.pressControl('Map', 'tab');
  await expect(phone.getText('You have an unsaved drawing.')).toBeVisible();
  await phone.page.reload();
  await openDrawing(phone);

  await phone.pressControl('Save');
  await phone.pressControl('Save feature');

  await expect(phone.getControl(/^Wetland A.*0\.133 ac/)).toBeVisible();
});

test('dragging the map moves the crosshair without adding a point', async () => {
  await phone.pressControl('Add at crosshair');

  await getMap(phone).dragTo(getMap(phone), { sourcePosition: { x: 200, y: 200 }, targetPosition: { x: 100, y: 200 } });
  await phone.pressControl('Add at crosshair');

  await expect(phone.page.getByLabel('Points: 2')).toBeVisible();
  await expect(phone.page.getByLabel('Perimeter: 72 ft')).toBeVisible();
});
