import { screen } from '@testing-library/react-native';
import { pressControl, setUpScreenTest, submitSignIn } from '../../../dev/testing/screenTest.js';
import { TEST_LOGINS } from '../../../dev/testLogins.js';

const app = setUpScreenTest();

it('opens Projects after a sign-in', async () => {
  await app.signIn();

  expect(await screen.findByText('No projects yet. Create one or ask your lead to add you.')).toBeOnTheScreen();
});

it('asks for a connection when the phone is offline with no session', async () => {
  app.phone.controls.network.setOnline(false);

  await app.launch();

  expect(await screen.findByText('Connect to sign in.')).toBeOnTheScreen();
});

it('opens offline with a cached session', async () => {
  await app.signIn();
  app.phone.controls.network.setOnline(false);

  await app.launch();

  expect(await screen.findByRole('button', { name: 'Create project' })).toBeOnTheScreen();
});

it('names the empty fields', async () => {
  await app.launch();

  await pressControl('Sign in');

  expect(await screen.findByText('Enter your email.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
});

it('reports a wrong password and keeps the email', async () => {
  await app.launch();

  await submitSignIn({ email: TEST_LOGINS.lead.email, password: 'incorrect password' });

  expect(await screen.findByRole('alert')).toHaveTextContent(/email or password/i);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_LOGINS.lead.email);
});

it('reports a server that cannot be reached', async () => {
  app.server.switches.isOffline = true;
  await app.launch();

  await submitSignIn(TEST_LOGINS.lead);

  expect(await screen.findByRole('alert')).toHaveTextContent(/reach/i);
});
