import { execFileSync } from 'node:child_process';
import { createWetlandAnswers } from '../../../dev/sampleAnswers.js';
import { copySections, createInitialAnswers } from '../initialAnswers.js';
import { getRegionalTemplate } from '../registry.js';

const template = getRegionalTemplate('NCNE');
const OPTIONS = {
  project: { name: 'Mill Creek Bank', client: 'Mill Creek Land Trust', state: 'NY' },
  samplePoint: { state: null, createdBy: 'user-1', capturedAt: '2027-01-05T07:30:00.000Z' },
  userName: 'Field Consultant',
  mappedSite: { state: 'NY', county: 'Cayuga', lrr: 'L', mlra: '101' },
  previousSheets: [],
};

const createAnswers = (options) => createInitialAnswers({ template, ...OPTIONS, ...options });

function buildSheet(answers, fields) {
  return { createdBy: 'user-1', templateVersion: template.templateVersion, answers, ...fields };
}

/** Jest cannot change its own time zone, so the expression runs in another process. */
function evaluateInTimeZone(timeZone, expression) {
  const script = `
    import { describeAnswer } from '@sedgeline/domain/forms/describeAnswer.js';
    import { createInitialAnswers } from '@sedgeline/domain/forms/initialAnswers.js';
    import { getRegionalTemplate } from '@sedgeline/domain/forms/registry.js';
    const template = getRegionalTemplate('NCNE');
    process.stdout.write(${expression});`;
  return execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
    env: { TZ: timeZone },
    encoding: 'utf8',
  });
}

describe('createInitialAnswers', () => {
  it("fills a project's first sheet from the project, the user and the position", () => {
    expect(createAnswers()).toMatchObject({
      projectSite: 'Mill Creek Bank',
      applicantOwner: 'Mill Creek Land Trust',
      investigators: 'Field Consultant',
      ...OPTIONS.mappedSite,
    });
  });

  it('carries the project details and plot sizes over from the previous sheet', () => {
    const carriedAnswers = {
      projectSite: 'North parcel',
      applicantOwner: 'Town',
      investigators: 'AB, CD',
      herbPlotSize: '1 m²',
    };

    expect(createAnswers({ previousSheets: [buildSheet(carriedAnswers)] })).toMatchObject(carriedAnswers);
  });

  it("fills in none of the previous sheet's observations", () => {
    const answers = createAnswers({ previousSheets: [buildSheet(createWetlandAnswers())] });

    expect(Object.keys(answers).sort()).toEqual(Object.keys(createAnswers()).sort());
  });

  it("does not take the investigators from a teammate's sheet", () => {
    const previousSheets = [buildSheet({ investigators: 'Other crew' }, { createdBy: 'user-2' })];

    expect(createAnswers({ previousSheets }).investigators).toBe('Field Consultant');
  });

  it('suggests no county from across a state line', () => {
    expect(createAnswers({ mappedSite: { state: 'PA', county: 'Bradford' } })).not.toHaveProperty('county');
  });

  it("keeps the new position's county over a copied one", () => {
    expect(createAnswers({ copiedAnswers: { county: 'Tompkins' } }).county).toBe('Cayuga');
  });
});

describe('the sampling date of a sheet made at 23:30 in UTC−8', () => {
  it('is the local date', () => {
    const expression = `createInitialAnswers({ template, ...${JSON.stringify(OPTIONS)} }).samplingDate`;

    expect(evaluateInTimeZone('America/Los_Angeles', expression)).toBe('2027-01-04');
  });

  it.each(['Pacific/Pago_Pago', 'Pacific/Guam'])('reads the same in %s', (timeZone) => {
    expect(evaluateInTimeZone(timeZone, `describeAnswer(template, 'samplingDate', '2027-01-04').text`)).toBe(
      'Jan 4, 2027',
    );
  });
});

describe('copySections', () => {
  it('copies the rows and boxes of the chosen section only', () => {
    const answers = copySections(template, createWetlandAnswers(), ['soil']);

    expect(Object.keys(answers).sort()).toEqual(['layer:1', 'layer:2', 'soilA11', 'soilF3']);
  });

  it('leaves out an override and its remark', () => {
    expect(copySections(template, { soilOverride: true, soilOverrideRemark: 'Fill.' }, ['soil'])).toEqual({});
  });
});
