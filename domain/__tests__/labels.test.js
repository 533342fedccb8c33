import { assignLabelPrefixes, getNextLabel, sortByLabel } from '../labels.js';

describe('sortByLabel', () => {
  it('sorts SP-2 before SP-10', () => {
    expect(sortByLabel(['SP-10', 'sp-3', 'SP-2'], String)).toEqual(['SP-2', 'sp-3', 'SP-10']);
  });
});

describe('getNextLabel', () => {
  it.each([
    ['starts at 1', [], 'SP-1'],
    ['follows the highest number', ['SP-2', 'SP-10', 'SP-9'], 'SP-11'],
    ['ignores other prefixes', ['FC-7', 'SPX-9'], 'SP-1'],
    ['reads a label in another case or with a suffix', ['sp-7U'], 'SP-8'],
  ])('%s', (_description, labels, expectedLabel) => {
    expect(getNextLabel('SP', labels)).toBe(expectedLabel);
  });
});

describe('assignLabelPrefixes', () => {
  function listPrefixes(displayNames) {
    const members = displayNames.map((displayName, index) => ({ id: `user-${index}`, displayName }));
    return [...assignLabelPrefixes({ ownerId: 'user-0', members }).values()];
  }

  it('gives the lead SP and a member their initials', () => {
    expect(listPrefixes(['Project Lead', 'Field Consultant'])).toEqual(['SP', 'FC']);
  });

  it('numbers initials that repeat', () => {
    expect(listPrefixes(['Project Lead', 'Field Consultant', 'Field Crew'])).toEqual(['SP', 'FC', 'FC2']);
  });

  it("does not give a member the lead's prefix", () => {
    expect(listPrefixes(['Project Lead', 'Senior Planner'])).toEqual(['SP', 'SP2']);
  });
});
