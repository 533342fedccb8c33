import { SCORE_FIELDS } from '@sedgeline/domain/forms/stream/metrics.js';
import { screen } from '@testing-library/react-native';
import { SAMPLE_SHEETS } from '../../../dev/sampleFormAnswers.js';
import { addSpecies, chooseOption, navigateToSheet, openSheet, withinField } from '../../../dev/testing/formTest.js';
import { addDatasheet, addPhoto, addProject, addSamplePoint } from '../../../dev/testing/sampleRecords.js';
import { enterText, pressControl, setUpScreenTest } from '../../../dev/testing/screenTest.js';

const app = setUpScreenTest();

/** What a new sheet starts with. */
const HEADER = { projectSite: 'Cedar Run Solar', investigators: 'Project Lead', samplingDate: '2026-10-06' };

const openTab = (title) => pressControl(new RegExp(`^${title}`), 'tab');

async function addFloridaSpecies(scientificName, status, coverPercent) {
  await enterText('Search species', scientificName);
  await pressControl(new RegExp(`^${scientificName},.*no status`));
  await pressControl(status, 'radio');
  await pressControl('Continue');
  await pressControl(`${coverPercent}% cover`, 'radio');
}

const MASSACHUSETTS = {
  sheet: {
    formType: 'wetland_state',
    templateVersion: 'wetland_state/MA/1',
    answers: { ...HEADER, lrr: 'R', treePlotSize: '30 ft radius' },
  },
  expectedError: ['climateTypical', 'Choose Yes or No.'],
  expectedOutcome: 'Wetland',
  async fillIn() {
    await chooseOption('climateTypical', 'Yes');
    await enterText('City/Town', 'Amherst');
    await openTab('Vegetation');
    await pressControl('Add species to Tree');
    await addSpecies('Acer rubrum', 40);
    await addSpecies('Quercus rubra', 40);
    await pressControl('Done');
    await openTab('Hydrology');
    await pressControl('Water-stained leaves', 'checkbox');
    await openTab('Conclusion');
    await chooseOption('vegetationAloneBasis', 'Buffer zone only');
  },
};

const FLORIDA = {
  sheet: {
    formType: 'wetland_state',
    templateVersion: 'wetland_state/FL/1',
    answers: { ...HEADER, county: 'Alachua', lrr: 'U', determinationMethod: 'tests' },
  },
  expectedError: ['workType', 'Choose one.'],
  expectedOutcome: 'Wetland',
  async fillIn() {
    await chooseOption('workType', 'Delineation');
    await chooseOption('legalCondition', 'Authorized or legal');
    await openTab('Vegetation');
    await pressControl('Add species to Canopy');
    await addFloridaSpecies('Acer rubrum', 'FACW', 60);
    await pressControl('Done');
    await openTab('Soil');
    await chooseOption('canEvaluateSoil', 'No');
    await enterText('Why can it not be evaluated?', 'Under two feet of water.');
    await openTab('Hydrology');
    await pressControl('Water marks', 'checkbox');
    await chooseOption('waterMarksOccurrence', 'At the point');
  },
};

const NEW_JERSEY = {
  sheet: {
    formType: 'wetland_state',
    templateVersion: 'wetland_state/NJ-NCNE/1',
    answers: { ...HEADER, state: 'NJ', county: 'Morris', herbPlotSize: '5 ft radius' },
  },
  expectedError: ['normalCircumstances', 'Choose Yes or No.'],
  expectedOutcome: 'Wetland',
  async fillIn() {
    await chooseOption('normalCircumstances', 'Yes');
    await openTab('Vegetation');
    await pressControl('Add species to Herb');
    await addSpecies('Carex stricta', 80);
    await pressControl('Done');
    await openTab('Hydrology');
    await chooseOption('surfaceWaterPresent', 'No');
    await chooseOption('saturationPresent', 'Yes');
    await chooseOption('isWetForAWeek', 'Yes');
  },
};

const OHWM = {
  sheet: { formType: 'ohwm', templateVersion: 'ohwm/1', answers: HEADER },
  expectedError: ['indicators', 'Check at least one indicator.'],
  expectedOutcome: 'OHWM, 2 indicators',
  async fillIn() {
    await pressControl('Break in slope: undercut bank', 'checkbox');
    await chooseOption('undercutBankPosition', 'At');
    await pressControl('Water staining', 'checkbox');
    await openTab('Rationale');
    await enterText('Rationale for the location of the OHWM', 'The undercut and the stain agree.');
    await enterText('If there is no photo log, explain why', 'No cameras are allowed on the site.');
  },
};

const STREAM = {
  sheet: { formType: 'stream', templateVersion: 'stream/1', answers: HEADER },
  expectedError: ['streamName', 'Fill this in.'],
  expectedOutcome: 'Good 0.70',
  async fillIn() {
    await enterText('Stream name', 'Cedar Run');
    await chooseOption('flowRegime', 'Ephemeral');
    await chooseOption('waterToday', 'Dry');
    await openTab('Channel');
    await enterText('OHWM width 1 (ft)', '4');
    await openTab('Metrics');
    for (const { id, label } of SCORE_FIELDS) await chooseOption(id, `${label}: 7`);
    await pressControl('Instream cover: not applicable', 'checkbox');
  },
};

describe.each([MASSACHUSETTS, FLORIDA, NEW_JERSEY, OHWM, STREAM])('$sheet.templateVersion', (form) => {
  it('is refused while incomplete, then filled in, completed, synced and locked', async () => {
    const [errorFieldId, errorMessage] = form.expectedError;
    const { id } = await openSheet(app, form.sheet);

    await pressControl('Mark complete');
    await screen.findByText(/^Fix \d+ errors to complete this sheet/);
    expect(withinField(errorFieldId).getByText(errorMessage)).toBeOnTheScreen();

    await form.fillIn();
    await pressControl('Mark complete');
    await screen.findByText('SP-1 is complete.');
    await pressControl(/SP-1/);
    app.reconnect();
    await screen.findByText('This sheet is complete, synced and locked.');

    const teammate = await app.addTeammate();
    expect(await teammate.store.getRecord('datasheet', id)).toMatchObject({
      status: 'synced_locked',
      results: { outcome: { label: form.expectedOutcome } },
    });
  });
});

it('remembers the Florida status of a species', async () => {
  await openSheet(app, FLORIDA.sheet);
  await openTab('Vegetation');
  await pressControl('Add species to Canopy');
  await addFloridaSpecies('Acer rubrum', 'FACW', 60);
  await pressControl('Done');

  await pressControl('Add species to Subcanopy');

  expect(await screen.findByRole('button', { name: 'Acer rubrum, Red Maple, FACW' })).toBeOnTheScreen();
});

it("shows the sheet's photos in the OHWM photo log", async () => {
  await app.seed(async (store, services) => {
    const samplePoint = await addSamplePoint(store, await addProject(store));
    await addPhoto({ store, services }, await addDatasheet(store, samplePoint, OHWM.sheet));
  });
  await app.signIn();
  await navigateToSheet();

  await openTab('Rationale');

  expect(await screen.findByRole('button', { name: /^Photo: No caption/ })).toBeOnTheScreen();
});

it("duplicates a state form without the first point's conclusion", async () => {
  const { florida } = SAMPLE_SHEETS;
  const judgment = { determinationMethod: 'definition', isJudgedWetland: false };
  await openSheet(app, { ...florida, answers: { ...florida.answers, ...judgment } });
  await pressControl('More actions');
  await pressControl('Duplicate point');
  await screen.findAllByText(/^Phone · /);

  await pressControl('Create point');

  expect(await screen.findByLabelText('Wetland: Yes')).toBeOnTheScreen();
});

it('reviews the stored photos on Mark complete, also when the screen has not refreshed yet', async () => {
  await app.seed(async (store, services) => {
    const samplePoint = await addSamplePoint(store, await addProject(store));
    await addPhoto({ store, services }, await addDatasheet(store, samplePoint, SAMPLE_SHEETS.ohwm));
  });
  await app.signIn();
  await navigateToSheet();
  await openTab('Photos');
  await screen.findByText(/^Photos · 1$/i);
  // A write that reports no topic leaves the screen's queries as they are just after any other write.
  await app.phone.disk.connection.runAsync("DELETE FROM records WHERE entity = 'photo'", []);

  await pressControl('Mark complete');

  expect(await screen.findByText('The photo log is empty.')).toBeOnTheScreen();
});
