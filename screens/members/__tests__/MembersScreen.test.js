import { screen, waitFor } from '@testing-library/react-native';
import { addProject } from '../../../dev/testing/sampleRecords.js';
import { enterText, pressControl, setUpScreenTest } from '../../../dev/testing/screenTest.js';
import { TEST_LOGINS } from '../../../dev/testLogins.js';

const app = setUpScreenTest();
const { lead, consultant, outsider } = TEST_LOGINS;

async function addMember(email) {
  await pressControl('Add member');
  await enterText('Email', email);
  await pressControl('Add');
}

beforeEach(async () => {
  await app.seed((store) => addProject(store));
  await app.signIn();
  await pressControl(/Cedar Run Solar/);
  await pressControl('Project menu');
  await pressControl('Members');
});

it('adds a member by email, in any case', async () => {
  await addMember(` ${outsider.email.toUpperCase()} `);

  expect(await screen.findByText(outsider.displayName)).toBeOnTheScreen();
});

it('sends a member who was added offline once the phone reconnects', async () => {
  app.phone.controls.network.setOnline(false);
  await addMember(outsider.email);
  await screen.findByText('Will be added at the next sync');

  app.phone.controls.network.setOnline(true);

  expect(await screen.findByText(outsider.displayName)).toBeOnTheScreen();
});

it('says when no account has the email', async () => {
  await addMember('unknown@example.com');

  expect(await screen.findByText('No account uses this email address.')).toBeOnTheScreen();
});

it('refuses text that is not an email address', async () => {
  await addMember('consultant');

  expect(await screen.findByText('Enter a valid email address.')).toBeOnTheScreen();
});

it("takes the project off a removed member's phone", async () => {
  const teammate = await app.addTeammate(consultant);

  await pressControl(`Remove ${consultant.email}`);
  await pressControl('Remove');

  await waitFor(async () => {
    await teammate.syncNow();
    expect(await teammate.store.listRecords('project')).toEqual([]);
  });
});

it('does not offer to remove the lead', async () => {
  await screen.findByRole('button', { name: `Remove ${consultant.email}` });

  expect(screen.queryByRole('button', { name: `Remove ${lead.email}` })).not.toBeOnTheScreen();
});
