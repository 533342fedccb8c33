import { createFieldStamps, getConcurrentStamps, mergeEdit } from '../merge.js';

const MORNING = '2027-05-04T09:00:00.000Z';
const NOON = '2027-05-04T12:00:00.000Z';

function buildEdit(fields) {
  return {
    changes: {},
    baseVersion: 1,
    updatedAt: NOON,
    fieldUpdatedAt: {},
    deviceId: 'phone',
    authorId: 'lead',
    ...fields,
  };
}

const NEW_SHEET = {
  entity: 'datasheet',
  record: { version: 1, updatedAt: MORNING, status: 'draft', completedAt: null, answers: { slope: 1 } },
  fieldStamps: createFieldStamps(buildEdit({ updatedAt: MORNING })),
};
const EDITED_SHEET = mergeEdit(NEW_SHEET, buildEdit({ changes: { 'answers.slope': 2 } }));

describe('mergeEdit', () => {
  it('stamps a changed field with its version, time, device and author', () => {
    const expected = { version: 2, updatedAt: NOON, deviceId: 'phone', authorId: 'lead' };

    expect(EDITED_SHEET.fieldStamps.changed).toEqual({ 'answers.slope': expected });
  });

  it('lets the later arrival win a tie', () => {
    const { record } = mergeEdit(EDITED_SHEET, buildEdit({ changes: { 'answers.slope': 3 }, deviceId: 'tablet' }));

    expect(record.answers.slope).toBe(3);
  });

  it('treats another user of the same phone as another device', () => {
    const edit = buildEdit({ changes: { 'answers.slope': 3 }, authorId: 'consultant', updatedAt: MORNING });

    expect(mergeEdit(EDITED_SHEET, edit).record.answers.slope).toBe(2);
  });

  it("never moves the record's updatedAt back", () => {
    const edit = buildEdit({ changes: { 'answers.remarks': 'Ponded' }, updatedAt: MORNING });

    expect(mergeEdit(EDITED_SHEET, edit).record.updatedAt).toBe(NOON);
  });
});

describe('getConcurrentStamps', () => {
  it('counts the first values as changes for a device that never saw the record', () => {
    const stamps = getConcurrentStamps(NEW_SHEET, buildEdit({ baseVersion: 0, deviceId: 'tablet' }));

    expect(Object.keys(stamps)).toEqual(['status', 'answers.slope']);
  });
});
