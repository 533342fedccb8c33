import { calculateContrast } from '@sedgeline/domain/calc/soil/contrast.js';
import { evaluateSoilIndicators } from '@sedgeline/domain/calc/soil/index.js';
import { readMunsellColor } from '@sedgeline/domain/calc/soil/munsell.js';
import { toCamelCaseKeys } from 'es-toolkit';
import { readConformanceJson } from './conformanceData.js';

const { profileCases, contrastCases } = toCamelCaseKeys(readConformanceJson('soil-cases.json'));

// A case lists a combined indicator under notMet too, for its result alone. The later entry wins.
function getExpectedStatuses({ met, notMet, undetermined, notApplicable, metByCombination }) {
  return Object.fromEntries([
    ...met.map((code) => [code, 'met']),
    ...notMet.map((code) => [code, 'not_met']),
    ...undetermined.map((code) => [code, 'undetermined']),
    ...notApplicable.map((code) => [code, 'not_applicable']),
    ...metByCombination.flat().map((code) => [code, 'met_by_combination']),
  ]);
}

describe('soil-cases.json', () => {
  it.each(profileCases)('gives the expected statuses for $id', (profileCase) => {
    const results = evaluateSoilIndicators(profileCase);

    const statuses = Object.fromEntries(results.map(({ code, status }) => [code, status]));
    expect(statuses).toMatchObject(getExpectedStatuses(profileCase.expected));
  });

  it.each(contrastCases)('rates $firstColor against $secondColor as $expectedContrast', (contrastCase) => {
    const contrast = calculateContrast(
      readMunsellColor(contrastCase.firstColor),
      readMunsellColor(contrastCase.secondColor),
    );

    expect(contrast).toBe(contrastCase.expectedContrast);
  });
});
