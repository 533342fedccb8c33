import { SAMPLE_SHEETS } from '../../../dev/sampleFormAnswers.js';
import { joinPages, printSheet, readLine } from './sheetPages.js';

function printSample(formName, changes, options) {
  const { answers, templateVersion } = SAMPLE_SHEETS[formName];
  return printSheet({ ...answers, ...changes }, { templateVersion, ...options });
}

it.each([
  ['massachusetts', 'Tsuga canadensis', 'Tsuga canadensis Eastern Hemlock 38 Yes FACU Yes'],
  ['florida', 'Taxodium ascendens', 'Taxodium ascendens Pond-Cypress 40 OBL'],
  ['florida', 'Work type:', 'Work type: Identification X Delineation'],
  ['newJersey', 'Percent of dominants (A/B)', 'Percent of dominants (A/B) 100%'],
  ['ohwm', 'Transition', 'X Transition Position: Below From: gravel To: silt'],
  ['stream', 'Channel stability (weight 20):', 'Channel stability (weight 20): 7'],
])('fills in the %s form at "%s"', async (formName, label, expectedText) => {
  expect(readLine(await printSample(formName), label)).toBe(expectedText);
});

it("names Florida's own plant list in the footer", async () => {
  expect(joinPages(await printSample('florida'))).toContain('Plant list: Florida 62-340.450.');
});

it('leaves out a hidden field', async () => {
  const pages = await printSample('ohwm', { needsAdditionalInformation: false, additionalInformation: 'Gage records' });

  expect(joinPages(pages)).not.toContain('Gage records');
});

it('prints a choice that is not one of the options', async () => {
  expect(readLine(await printSample('stream', { flowRegime: 'tidal' }), 'Flow regime:')).toContain(
    'Flow regime: tidal',
  );
});

it('lists the photos of an OHWM sheet by their numbers in the photo log', async () => {
  const photo = {
    number: 7,
    caption: 'Upstream',
    bearingDeg: 47,
    takenAt: '2026-05-04T15:00:00.000Z',
    utcOffsetMinutes: -240,
  };

  const pages = await printSample('ohwm', {}, { photos: [photo] });

  expect(readLine(pages, 'Upstream')).toBe('7 Upstream NE 47° May 4, 2026, 11:00 AM');
});
