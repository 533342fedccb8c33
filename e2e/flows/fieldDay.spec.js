/** A two-person crew's day, from an empty server to the report appendix, through the screens alone. */
import { buildMbtiles, buildParcelKml } from '../../dev/testing/layerFiles.js';
import { readPdfPages } from '../../dev/testing/export/pdfFiles.js';
import { buildPath, buildPosition } from '../../dev/testing/siteGeometry.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { expect, test } from '../support/fixtures.js';
import {
  addSoilLayers,
  addTree,
  answerYesNo,
  chooseOptions,
  confirmPoint,
  createPoint,
} from '../support/previewForm.js';
import { importLayer, moveOnMap } from '../support/previewMap.js';
import { createSharedProject, downloadExport, reconnectAndSync } from '../support/previewProject.js';

const STUDY_AREA = buildPath('-60,-50 70,-50 70,60 -60,60 -60,-50');
const SITE_TILES = { zoom: 18, column: 77_250, row: 165_474, tileCount: 4 };
const FLAG_POSITIONS = buildPath('-22,0 -10,20 16,18 24,-6 0,-22');
const UPLAND_POSITION = buildPosition([4, 32]);
const STREAM_POSITION = buildPosition([45, -30]);

async function importSiteLayers(phone) {
  await phone.pressControl('Import a study area or imagery');
  await importLayer(phone, 'Aerial.mbtiles', await buildMbtiles(SITE_TILES));
  await expect(phone.getControl('Actions for Aerial')).toBeVisible();
  await importLayer(phone, 'Lease area.kml', buildParcelKml({ coordinateText: STUDY_AREA.join(' ') }));
  await phone.pressControl('Actions for Lease area');
  await phone.pressControl('Use as study area');
  await phone.pressControl('Back');
}

async function pairReceiver(phone) {
  await phone.pressControl('Settings', 'tab');
  await phone.pressControl(/Location settings/);
  await phone.pressControl('External receiver', 'radio');
  await phone.pressControl(/^Pair RTK Rover/);
  await expect(phone.getText(/^Receiver · /)).toBeVisible();
  await phone.pressControl('Back');
  await phone.pressControl('Projects', 'tab');
}

async function fillSite(phone, choices) {
  await chooseOptions(phone, choices);
  await phone.enterText('Soil map unit name', 'Raynham silt loam');
  await answerYesNo(phone, 'climateTypical', 'Yes');
  await answerYesNo(phone, 'normalCircumstances', 'Yes');
}

async function fillHydrology(phone, { isSaturated }) {
  await phone.pressControl('Hydrology', 'tab');
  await answerYesNo(phone, 'surfaceWaterPresent', 'No');
  await answerYesNo(phone, 'waterTablePresent', isSaturated ? 'Yes' : 'No');
  await answerYesNo(phone, 'saturationPresent', isSaturated ? 'Yes' : 'No');
}

async function takePhoto(phone, caption) {
  await phone.pressControl('Photos', 'tab');
  await phone.pressControl('Take photos');
  await phone.pressControl(caption, 'radio');
  await phone.pressControl('Take photo');
  await expect(phone.getControl('Review 1 photo')).toBeVisible();
  await phone.pressControl('Done');
}

async function fillWetlandSheet(phone) {
  await createPoint(phone, 'Wetland regional sheet');
  await fillSite(phone, ['Landform: Depression', 'Concave', 'Slope: 2%', /^NWI.*: PFO/]);
  await phone.pressControl('Land resource region (LRR)');
  await phone.pressControl('LRR R', 'radio');
  await fillHydrology(phone, { isSaturated: true });
  await phone.enterText('Water table depth (in)', '10');
  await phone.enterText('Saturation depth (in)', '4');
  await phone.pressControl('High Water Table (A2)', 'checkbox');
  await phone.pressControl('Help: Saturation (A3)');
  await phone.pressControl('Open in the library');
  await expect(phone.page.getByTitle('Guide').contentFrame().locator('#A3')).toBeInViewport();
  await phone.pressControl('Back');
  await phone.pressControl('Saturation (A3)', 'checkbox');
  await addTree(phone, 'Acer rubrum', 60);
  await addSoilLayers(phone, [
    { choices: ['5 in', /^10YR 2\/1,/, 'silt loam'] },
    {
      choices: ['20 in', /^10YR 5\/2,/, 'clay loam'],
      redoxChoices: [/^10YR 5\/6,/, '10 percent', 'Concentration', 'Matrix'],
    },
  ]);
  await phone.pressControl('Depleted Matrix (F3)', 'checkbox');
  await phone.pressControl('Depleted Below Dark Surface (A11)', 'checkbox');
  await takePhoto(phone, 'Soil profile');
}

async function fillPairedUplandSheet(phone) {
  await phone.setPosition(UPLAND_POSITION);
  await phone.pressControl('More actions');
  await phone.pressControl('Add paired upland point');
  await expect(phone.getText(/106 ft/)).toBeVisible();
  await confirmPoint(phone);
  await fillSite(phone, ['Landform: Hillslope', 'Convex', 'Slope: 5%', /^NWI.*: None/]);
  await fillHydrology(phone, { isSaturated: false });
  await addTree(phone, 'Quercus rubra', 70);
  await addSoilLayers(phone, [{ choices: ['20 in', /^10YR 4\/4,/, 'loam'] }]);
  await takePhoto(phone, 'Soil profile');
}

async function completeSheet(phone, pointLabel) {
  await phone.pressControl('Mark complete');
  await expect(phone.getText(`${pointLabel} is complete.`)).toBeVisible();
}

async function addFlag(phone, flagNumber) {
  await moveOnMap(phone, FLAG_POSITIONS[flagNumber - 1]);
  await phone.pressControl(`Add flag A-${flagNumber}`);
}

async function flagBoundary(phone) {
  await phone.pressControl('Draw feature');
  await expect(phone.page.getByTestId('map-tile').first()).toBeVisible();
  await phone.pressControl('At my position', 'radio');
  for (const flagNumber of [1, 2, 3]) await addFlag(phone, flagNumber);

  await phone.setReceiverPower(false);
  await expect(phone.getText(/^Receiver disconnected/)).toBeVisible();
  await addFlag(phone, 4);

  await phone.setReceiverPower(true);
  await expect(phone.getText(/^Receiver · /)).toBeVisible();
  await addFlag(phone, 5);
  await phone.pressControl('Save');
  await chooseOptions(phone, ['Link SP-1', 'PFO']);
  await phone.pressControl('Save feature');
}

async function fillStreamSheet(phone) {
  await phone.setPosition(STREAM_POSITION);
  await createPoint(phone, 'Stream assessment');
  await phone.enterText('Stream name', 'Cedar Run');
  await chooseOptions(phone, ['Perennial', 'Flowing']);
  await phone.pressControl('Channel', 'tab');
  await phone.enterText('OHWM width 1 (ft)', '8');
  await phone.pressControl('Metrics', 'tab');
  const scoreChips = phone.getControl(/: 7$/, 'radio');
  await expect(scoreChips).toHaveCount(13);
  for (const chip of await scoreChips.all()) await chip.click();
}

async function fillOhwmSheet(phone) {
  await createPoint(phone, 'Ordinary high water mark');
  await phone.pressControl('Indicators', 'tab');
  await phone.pressControl('Break in slope', 'checkbox');
  await phone.pressControl('At', 'radio');
  await phone.pressControl('Shelving', 'checkbox');
  await phone.pressControl('Rationale', 'tab');
  await phone.enterText('Rationale for the location of the OHWM', 'The slope breaks at one height on both banks.');
  await takePhoto(phone, 'Upstream');
}

async function changeWaterTable(phone, depthText) {
  await phone.setOnline(false);
  await phone.pressControl(/^SP-1/);
  await phone.pressControl('Hydrology', 'tab');
  await phone.enterText('Water table depth (in)', depthText);
  await phone.pressControl('Save draft');
}

async function keepOwnWaterTable(phone) {
  await phone.pressControl('Sync');
  await phone.pressControl('Review');
  await phone.pressControl('Yours: 8 in', 'radio');
  await phone.pressControl('Keep selected');
}

async function readPdfText(bytes) {
  const pages = await readPdfPages(bytes);
  return pages.map((page) => page.text).join('\n');
}

test('the work of a crew’s day offline reaches the exported report', async ({ openPhone }) => {
  test.slow();
  const lead = await openPhone(TEST_LOGINS.lead);
  await test.step('the lead sets up the project in the office', async () => {
    await pairReceiver(lead);
    await createSharedProject(lead);
    await importSiteLayers(lead);
    await reconnectAndSync(lead);
  });
  const consultant = await openPhone(TEST_LOGINS.consultant);

  await test.step('the lead takes a pair of points and flags the wetland', async () => {
    await lead.setOnline(false);
    await fillWetlandSheet(lead);
    await fillPairedUplandSheet(lead);
    await completeSheet(lead, 'SP-2');
    await lead.pressControl('Save draft');
    await flagBoundary(lead);
  });

  await test.step('the consultant assesses the stream', async () => {
    await consultant.setOnline(false);
    await consultant.pressControl(/Cedar Run Solar/);
    await fillStreamSheet(consultant);
    await completeSheet(consultant, 'FC-1');
    await fillOhwmSheet(consultant);
    await completeSheet(consultant, 'FC-2');
  });

  await test.step('both sync at the truck, then measure the water table in one pit', async () => {
    for (const phone of [lead, consultant]) await reconnectAndSync(phone);
    await changeWaterTable(lead, '8');
    await changeWaterTable(consultant, '6');
    for (const phone of [lead, consultant]) await reconnectAndSync(phone);
  });

  const files = await test.step('the lead resolves the conflict and exports', async () => {
    await keepOwnWaterTable(lead);
    await lead.pressControl(/^SP-1/);
    await completeSheet(lead, 'SP-1');
    await lead.pressControl('Project menu');
    await lead.pressControl('Export project');
    return downloadExport(lead);
  });

  expect(await readPdfText(files['Cedar Run Solar - Data sheets.pdf'])).toMatch(/Acer rubrum.*Quercus rubra/s);
  expect(await readPdfText(files['Cedar Run Solar - Photo log.pdf'])).toContain('Upstream');
  expect(await readPdfText(files['Cedar Run Solar - Site map.pdf'])).toMatch(/Wetland A.*0\.306 ac/s);
});
