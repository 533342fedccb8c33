import { createUplandAnswers, createWetlandAnswers } from '../../dev/sampleAnswers.js';
import { addDatasheet, addFeature, addProject, addSamplePoint } from '../../dev/testing/sampleRecords.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { expect, test } from '../support/fixtures.js';

const LONG_NAME = 'Route 9 Culvert Replacements and Stream Restoration, Phase 2, Northern Segment';

async function addProjects(store) {
  const project = await addProject(store);
  const resourceNames = ['Wetland A'];
  const wetlandPoint = await addSamplePoint(store, project, { resourceNames });
  await addDatasheet(store, wetlandPoint, { answers: createWetlandAnswers(), status: 'complete' });
  const uplandPoint = await addSamplePoint(store, project, { label: 'SP-2', resourceNames });
  await addDatasheet(store, uplandPoint, { answers: createUplandAnswers() });
  await addSamplePoint(store, project, { label: 'SP-10', observationType: 'culvert', note: '24 in. steel pipe' });
  await addFeature(store, project, { resourceName: 'Wetland A', cowardinClass: 'PFO' });
  await addProject(store, { name: LONG_NAME, client: 'County Highway Dept.', state: 'MA' });
}

test('signed out and empty', async ({ openPhone }) => {
  const phone = await openPhone();
  await expect(phone.getControl('Sign in')).toBeVisible();
  await phone.saveScreenshot('sign-in');

  await phone.signIn(TEST_LOGINS.lead);
  await phone.saveScreenshot('projects-empty');

  await phone.pressControl('Create project');
  await phone.pressControl('Save project');
  await expect(phone.getText('Enter a project name.')).toBeVisible();
  await phone.saveScreenshot('project-editor-errors');

  await phone.enterText('State', 'ny');
  await phone.pressControl('Corps region');
  await phone.saveScreenshot('project-editor-regions');
});

test('a project', async ({ openPhone, team }) => {
  await team.seed(addProjects);
  const phone = await openPhone(TEST_LOGINS.lead);
  await phone.saveScreenshot('projects');

  await phone.pressControl(/Cedar Run Solar/);
  await expect(phone.getText('SP-1')).toBeVisible();
  await phone.saveScreenshot('project-list');
  await phone.pressControl('By resource', 'checkbox');
  await phone.saveScreenshot('project-list-by-resource');

  await phone.pressControl('Project menu');
  await phone.saveScreenshot('project-menu');
  await phone.pressControl('Members');
  await phone.pressControl('Add member');
  await phone.enterText('Email', 'unknown@example.com');
  await phone.saveScreenshot('members-add');
  await phone.pressControl('Add');
  await expect(phone.getText(/account/)).toBeVisible();
  await phone.saveScreenshot('members');
});

test('sample points', async ({ openPhone, team }) => {
  await team.seed(addProjects);
  const phone = await openPhone(TEST_LOGINS.lead);
  await phone.pressControl(/Cedar Run Solar/);
  await phone.pressControl(/SP-10/);
  await phone.saveScreenshot('point-observation');
  await phone.pressControl('Back');

  await phone.pressControl(/SP-2/);
  await phone.pressControl('More actions');
  await phone.pressControl('Point details');
  await phone.saveScreenshot('point');

  await phone.pressControl('Delete point');
  await expect(phone.getControl('Undo')).toBeVisible();
  await phone.saveScreenshot('point-deleted');
  await phone.pressControl('Project menu');
  await phone.pressControl('Recently deleted');
  await phone.saveScreenshot('point-recently-deleted');
});

test('settings', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.lead);
  await phone.pressControl('Settings', 'tab');
  await phone.saveScreenshot('settings');
  await phone.pressControl(/About Sedgeline/);
  await phone.saveScreenshot('about');
});
