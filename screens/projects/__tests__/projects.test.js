import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addProject, addSamplePoint } from '../../../dev/testing/sampleRecords.js';
import { enterText, pressControl, setUpScreenTest } from '../../../dev/testing/screenTest.js';
import { TEST_LOGINS } from '../../../dev/testLogins.js';

const app = setUpScreenTest();

async function openProjectMenu(login) {
  await app.seed((store) => addProject(store));
  await app.signIn(login);
  await pressControl(/Cedar Run Solar/);
  await pressControl('Project menu');
}

async function enterNewProject(state) {
  await app.signIn();
  await pressControl('Create project');
  await enterText('Project name', 'Mill Creek Bank');
  await enterText('State', state);
  await pressControl('Corps region');
  await pressControl('Northcentral and Northeast', 'radio');
}

describe('Projects list', () => {
  it('syncs when it is pulled down', async () => {
    await app.signIn(TEST_LOGINS.consultant);
    await app.seed((store) => addProject(store));

    fireEvent(screen.getByText('No projects yet. Create one or ask your lead to add you.'), 'refresh');

    expect(await screen.findByText('Cedar Run Solar')).toBeOnTheScreen();
  });

  it("shows a project's client and site count", async () => {
    await app.seed(async (store) => addSamplePoint(store, await addProject(store)));

    await app.signIn();

    expect(await screen.findByText('Northfield Energy · NCNE · NY')).toBeOnTheScreen();
    expect(await screen.findByText('1 site')).toBeOnTheScreen();
  });
});

describe('Project editor', () => {
  it('shows each error at its field', async () => {
    await app.signIn();
    await pressControl('Create project');

    await enterText('State', 'ZZ');
    await pressControl('Save project');

    expect(await screen.findByText('Enter a project name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a two-letter state code.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a Corps region.')).toBeOnTheScreen();
  });

  it("accepts a state's name for its code", async () => {
    await enterNewProject(' new york');

    await pressControl('Save project');

    expect(await screen.findByText('NCNE · NY')).toBeOnTheScreen();
  });

  it('makes one project from a double tap', async () => {
    await enterNewProject('NY');
    const saveButton = screen.getByRole('button', { name: 'Save project' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await screen.findByRole('button', { name: 'Project menu' });
    await pressControl('Back');

    expect(await screen.findByText('Projects · 1')).toBeOnTheScreen();
  });

  it('asks before it discards typed text', async () => {
    await app.signIn();
    await pressControl('Create project');
    await enterText('Project name', 'Mill Creek Bank');

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('renames a project', async () => {
    await openProjectMenu();
    await pressControl('Edit project');

    await enterText('Project name', 'Cedar Run East');
    await pressControl('Save project');

    expect(await screen.findByRole('heading', { name: 'Cedar Run East' })).toBeOnTheScreen();
  });

  it('is not offered to a member who is not the lead', async () => {
    await openProjectMenu(TEST_LOGINS.consultant);

    await screen.findByRole('button', { name: 'Members' });

    expect(screen.queryByRole('button', { name: 'Edit project' })).not.toBeOnTheScreen();
  });
});

describe('a deleted project', () => {
  beforeEach(async () => {
    await openProjectMenu();
    await pressControl('Delete project');
    await screen.findByText(/^No projects yet/);
  });

  it('returns with Undo', async () => {
    await pressControl('Undo');

    expect(await screen.findByText('Cedar Run Solar')).toBeOnTheScreen();
  });

  it('can be restored from Settings', async () => {
    await pressControl('Settings', 'tab');
    await pressControl(/Deleted projects/);

    await pressControl('Restore Cedar Run Solar');

    expect(await screen.findByText('Nothing has been deleted.')).toBeOnTheScreen();
  });

  it("leaves a teammate's phone after both sync", async () => {
    const teammate = await app.addTeammate();

    await pressControl('Sync', 'tab');
    await pressControl('Sync now');

    await waitFor(async () => {
      await teammate.syncNow();
      expect(await teammate.store.listRecords('project')).toEqual([]);
    });
  });
});
