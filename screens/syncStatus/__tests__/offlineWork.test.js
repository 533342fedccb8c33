import { screen } from '@testing-library/react-native';
import { enterText, pressControl, setUpScreenTest } from '../../../dev/testing/screenTest.js';
import { TEST_LOGINS } from '../../../dev/testLogins.js';

const app = setUpScreenTest();

async function createSharedProject() {
  await pressControl('Create project');
  await enterText('Project name', 'Mill Creek Bank');
  await enterText('State', 'NY');
  await pressControl('Corps region');
  await pressControl('Northcentral and Northeast', 'radio');
  await pressControl('Save project');

  await pressControl('Project menu');
  await pressControl('Members');
  await pressControl('Add member');
  await enterText('Email', TEST_LOGINS.consultant.email);
  await pressControl('Add');
  await screen.findByText('Will be added at the next sync');
  await pressControl('Back');
}

async function fillSheet() {
  await pressControl('Add point');
  await screen.findByText(/^Phone ·/);
  await pressControl('Create point');
  await enterText('Landform', 'Floodplain');
  await pressControl('Save draft');
  await screen.findByRole('button', { name: 'Project menu' });
  await pressControl('Back');
}

beforeEach(async () => {
  await app.signIn();
  app.phone.controls.network.setOnline(false);
  await createSharedProject();
  await fillSheet();
});

it('acceptance check 1: saves a new point offline and shows the pending badge', async () => {
  await app.launch();

  expect(await screen.findByText('1 site')).toBeOnTheScreen();
  expect(screen.getByText('4 unsynced')).toBeOnTheScreen();
});

it('acceptance check 2: empties the queue and delivers the sheet to a second member', async () => {
  await pressControl('Sync', 'tab');
  await screen.findByText('4 records only on this phone');

  app.phone.controls.network.setOnline(true);
  await pressControl('Sync now');

  expect(await screen.findByText('All your work is on the server')).toBeOnTheScreen();
  app.switchToNewPhone();
  await app.signIn(TEST_LOGINS.consultant);
  await pressControl(/Mill Creek Bank/);
  await pressControl(/SP-1/);
  expect(await screen.findByDisplayValue('Floodplain')).toBeOnTheScreen();
});
