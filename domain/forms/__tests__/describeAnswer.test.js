import { describeAnswer } from '../describeAnswer.js';
import { getRegionalTemplate } from '../registry.js';

const template = getRegionalTemplate('NCNE');
const sedge = {
  stratum: 'herb',
  species: 'Carex stricta',
  indicatorStatus: 'OBL',
  listedStatus: 'OBL',
  coverPercent: 25,
};

describe('describeAnswer', () => {
  it.each([
    ['waterTableDepth', 8, 'Water table depth', '8 in'],
    ['waterTableDepth', null, 'Water table depth', 'Blank'],
    ['saturationPresent', false, 'Saturation present?', 'No'],
    ['localRelief', 'concave', 'Local relief', 'Concave'],
    ['samplingDate', '2027-05-04', 'Sampling date', 'May 4, 2027'],
    ['soilF3', true, 'Depleted Matrix (F3)', 'Checked'],
    ['primaryA2', null, 'High Water Table (A2)', 'Not checked'],
    ['plant:1', sedge, 'Herb stratum', 'Carex stricta, 25%, OBL'],
    ['plant:1', null, 'Plants', 'Removed'],
  ])('describes %s with the value %j', (fieldId, value, label, text) => {
    expect(describeAnswer(template, fieldId, value)).toEqual({ label, text });
  });

  it('derives a label from the field id when the template is unknown', () => {
    expect(describeAnswer(null, 'canopyHeight', 40)).toEqual({ label: 'Canopy height', text: '40' });
  });
});
