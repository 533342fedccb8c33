import { screen } from '@testing-library/react-native';
import { addProject } from '../../../dev/testing/sampleRecords.js';
import { enterText, pressControl, setUpScreenTest, submitSignIn } from '../../../dev/testing/screenTest.js';
import { TEST_LOGINS } from '../../../dev/testLogins.js';

const app = setUpScreenTest();

async function openAccount() {
  await pressControl('Settings', 'tab');
  await pressControl(/^Account/);
}

describe('with an unsynced point and its sheet', () => {
  beforeEach(async () => {
    await app.seed((store) => addProject(store));
    await app.signIn();
    await pressControl(/Cedar Run Solar/);
    await pressControl('Add point');
    await screen.findByText(/^Phone ·/);
    await pressControl('Create point');
    await pressControl('Save draft');
    await screen.findByRole('button', { name: 'Project menu' });
    await pressControl('Back');
    await openAccount();
  });

  it('acceptance check 11: warns with the count before signing out', async () => {
    await pressControl('Sign out');

    expect(await screen.findByText('You have 2 unsynced records')).toBeOnTheScreen();
  });

  it("keeps those records for the user's next sign-in", async () => {
    await pressControl('Sign out');
    await pressControl('Sign out anyway');

    await submitSignIn(TEST_LOGINS.lead);

    expect(await screen.findByText('1 site')).toBeOnTheScreen();
  });

  it('does not show those records to the next user of the phone', async () => {
    await pressControl('Sign out');
    await pressControl('Sign out anyway');

    await submitSignIn(TEST_LOGINS.consultant);

    expect(await screen.findByText('0 sites')).toBeOnTheScreen();
  });
});

describe('with nothing unsynced', () => {
  const NEW_PASSWORD = 'a new long password';

  async function submitPasswordChange(currentPassword) {
    await pressControl(/Change password/);
    await enterText('Current password', currentPassword);
    await enterText('New password', NEW_PASSWORD);
    await enterText('New password again', NEW_PASSWORD);
    await pressControl('Save password');
  }

  beforeEach(async () => {
    await app.signIn();
    await openAccount();
  });

  it('signs out without a warning', async () => {
    await pressControl('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('changes the password', async () => {
    await submitPasswordChange(TEST_LOGINS.lead.password);
    await screen.findByText('Password changed.');

    const otherPhone = await app.addTeammate({ email: TEST_LOGINS.lead.email, password: NEW_PASSWORD });

    expect(otherPhone.user.email).toBe(TEST_LOGINS.lead.email);
  });

  it('says when the current password is wrong', async () => {
    await submitPasswordChange('incorrect password');

    expect(await screen.findByRole('alert')).toHaveTextContent(/current password/i);
  });

  it('shows the status of a deletion request', async () => {
    await pressControl('Request data deletion');
    await pressControl('Send request');

    expect(await screen.findByText(/Status: pending/)).toBeOnTheScreen();
  });
});
