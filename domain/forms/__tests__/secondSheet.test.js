import { createWetlandAnswers } from '../../../dev/sampleAnswers.js';
import { getTemplate } from '../registry.js';
import { copyHeader, copySoil, listCopyablePlants } from '../secondSheet.js';

const MASSACHUSETTS = getTemplate('wetland_state/MA/1');
const SOURCE = {
  template: getTemplate('wetland_regional/NCNE/1'),
  answers: { ...createWetlandAnswers(), soilOverride: true, soilOverrideRemark: 'Ponded.', siteRemarks: 'A wetland.' },
};

it('copies only the header answers that the new form has', () => {
  expect(Object.keys(copyHeader(SOURCE, getTemplate('stream/1')))).toEqual([
    'projectSite',
    'investigators',
    'samplingDate',
  ]);
});

it('copies the layers and shared indicators, without the override', () => {
  expect(Object.keys(copySoil(SOURCE, MASSACHUSETTS))).toEqual(['layer:1', 'layer:2', 'soilA11', 'soilF3']);
});

it.each([
  ['wetland_state/MA/1', 'tree'],
  ['wetland_state/NJ-NCNE/1', null],
  ['wetland_state/FL/1', null],
])('matches a Corps tree to a stratum of %s only if the definitions are equal', (templateVersion, expectedId) => {
  expect(listCopyablePlants(SOURCE, getTemplate(templateVersion))[0].sameStratumId).toBe(expectedId);
});

it('offers no plants to a form without a plant table', () => {
  expect(listCopyablePlants(SOURCE, getTemplate('ohwm/1'))).toEqual([]);
});
