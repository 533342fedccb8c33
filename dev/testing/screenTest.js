/** Runs the whole app in a screen test, over real SQLite and the real server on in-memory tables. */
import { cleanupAsync, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import App from '../../App.js';
import { FAKE_VIEWS } from '../fakes/views.js';
import { TEST_LOGINS } from '../testLogins.js';
import { startTestServer } from './startTestServer.js';
import { createTeam, createTestPhone } from './testPhone.js';

/** Presses the enabled control with this name and role, once it is on screen. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Replaces the text of the input with this label, once it is on screen. */
export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Fills in and submits the Sign in screen. */
export async function submitSignIn({ email, password }) {
  await enterText('Email', email);
  await enterText('Password', password);
  await pressControl('Sign in');
}

/**
 * Gives each test of the file a new server and a new phone. Call it once, at the top of the file.
 *
 * - `server` and `phone`: the current test's (see startTestServer.js and testPhone.js).
 * - `launch()`: starts the app on `phone`; a second call kills and restarts it.
 * - `signIn(login)`: launches, signs in (as the lead by default) and waits for the first sync to end.
 * - `reconnect()`: starts a sync without leaving the open screen.
 * - `switchToNewPhone()`: makes a second phone the one that the next launch uses.
 * - `addTeammate(login)` and `seed(task)`: headless phones (see createTeam).
 *
 * @returns {object}
 */
export function setUpScreenTest() {
  let team;
  let phones;

  const app = {
    async launch() {
      await cleanupAsync();
      await renderAsync(<App services={{ ...FAKE_VIEWS, ...app.phone.services }} />);
    },

    async signIn(login = TEST_LOGINS.lead) {
      await app.launch();
      await submitSignIn(login);
      await waitFor(() => screen.getAllByText(/^(Synced |No projects yet)/));
    },

    reconnect() {
      app.phone.controls.network.setOnline(false);
      app.phone.controls.network.setOnline(true);
    },

    switchToNewPhone() {
      app.phone = createTestPhone(app.server.apiBaseUrl);
      phones.push(app.phone);
      return app.phone;
    },

    addTeammate: (login) => team.addTeammate(login),
    seed: (task) => team.seed(task),
  };

  beforeEach(async () => {
    // The database and the server reply on their own schedule, outside act(). Tests wait for what they expect.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    app.server = await startTestServer();
    team = createTeam(app.server.apiBaseUrl);
    phones = [];
    app.switchToNewPhone();
  });

  afterEach(async () => {
    await cleanupAsync();
    await team.close();
    await app.server.close();
    for (const phone of phones) phone.removeStorage();
  });

  return app;
}
