import { applyChanges, diffRecords, flattenFields, getFieldValue } from '../changes.js';

describe('flattenFields', () => {
  it('gives each answer its own path', () => {
    expect(flattenFields({ status: 'draft', answers: { slope: 2 } })).toEqual({ status: 'draft', 'answers.slope': 2 });
  });
});

describe('applyChanges', () => {
  it('keeps the answers that the change set does not name', () => {
    const record = applyChanges({ answers: { slope: 2 } }, { 'answers.landform': 'Terrace' });

    expect(record.answers).toEqual({ slope: 2, landform: 'Terrace' });
  });

  it('removes an answer that is set to null', () => {
    expect(applyChanges({ answers: { slope: 2 } }, { 'answers.slope': null }).answers).toStrictEqual({});
  });

  it('does not mutate the record', () => {
    const record = { answers: { slope: 2 } };

    applyChanges(record, { 'answers.slope': 5 });

    expect(record.answers.slope).toBe(2);
  });
});

describe('getFieldValue', () => {
  it('reads an answer whose field id contains a period', () => {
    expect(getFieldValue({ answers: { 'bank.left': 3 } }, 'answers.bank.left')).toBe(3);
  });

  it('returns null for an absent answer', () => {
    expect(getFieldValue({ answers: {} }, 'answers.slope')).toBeNull();
  });
});

describe('diffRecords', () => {
  it('lists only the fields and answers that differ', () => {
    const previousRecord = { version: 1, results: { score: 1 }, answers: { slope: 2, county: 'Tioga' } };
    const record = { version: 2, results: { score: 1 }, answers: { slope: 3, county: 'Tioga' } };

    expect(diffRecords(previousRecord, record)).toEqual({ version: 2, 'answers.slope': 3 });
  });

  it('gives a removed answer the value null', () => {
    expect(diffRecords({ answers: { slope: 2 } }, { answers: {} })).toEqual({ 'answers.slope': null });
  });
});
