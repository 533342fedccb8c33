import { getNextSortIndex, listTableRows } from '../tableRows.js';

describe('listTableRows', () => {
  it('orders rows with one sortIndex by field id, so that every phone agrees', () => {
    const answers = { 'plant:b': { sortIndex: 1 }, 'plant:a': { sortIndex: 1 }, 'plant:c': { sortIndex: 0 } };

    expect(listTableRows(answers, 'plant').map((row) => row.fieldId)).toEqual(['plant:c', 'plant:a', 'plant:b']);
  });

  it('skips other tables and values that are not rows', () => {
    expect(listTableRows({ 'layer:a': {}, 'plant:a': null, 'plant:b': 'text', plants: {} }, 'plant')).toEqual([]);
  });
});

describe('getNextSortIndex', () => {
  it('follows the last row, also after earlier rows were removed', () => {
    expect(getNextSortIndex({ 'plant:a': { sortIndex: 4 } }, 'plant')).toBe(5);
  });
});
