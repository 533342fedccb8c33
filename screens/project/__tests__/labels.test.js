import { screen } from '@testing-library/react-native';
import { addProject } from '../../../dev/testing/sampleRecords.js';
import { enterText, pressControl, setUpScreenTest } from '../../../dev/testing/screenTest.js';
import { TEST_LOGINS } from '../../../dev/testLogins.js';

const app = setUpScreenTest();

async function addPointsOffline(login, pointCount) {
  await app.signIn(login);
  app.phone.controls.network.setOnline(false);
  await pressControl(/Cedar Run Solar/);

  for (let index = 0; index < pointCount; index += 1) {
    await pressControl('Add point');
    await screen.findByText(/^Phone ·/);
    await pressControl('Create point');
    await pressControl('Save draft');
  }
}

async function reconnectPhone(phone) {
  app.phone = phone;
  await app.launch();
  await pressControl('Sync', 'tab');
  await screen.findByText(/only on this phone/);
  phone.controls.network.setOnline(true);
  await screen.findByText('All your work is on the server');
}

beforeEach(() => app.seed((store) => addProject(store)));

it('gives ten distinct labels to two members who each add five points offline', async () => {
  const leadPhone = app.phone;
  await addPointsOffline(TEST_LOGINS.lead, 5);
  const consultantPhone = app.switchToNewPhone();
  await addPointsOffline(TEST_LOGINS.consultant, 5);

  await reconnectPhone(leadPhone);
  await reconnectPhone(consultantPhone);

  const samplePoints = await (await app.addTeammate()).store.listRecords('samplePoint');
  expect(new Set(samplePoints.map(({ label }) => label)).size).toBe(10);
});

it('numbers new points after the prefix that the member chose', async () => {
  await app.signIn();
  await pressControl(/Cedar Run Solar/);
  await pressControl('Project menu');
  await pressControl('My label prefix');

  await enterText('Prefix', 'DP-');
  await pressControl('Save');
  await pressControl('Add point');

  expect(await screen.findByDisplayValue('DP-1')).toBeOnTheScreen();
});
