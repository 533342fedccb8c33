import {
  buildFeature,
  buildLocation,
  buildPath,
  buildPosition,
  buildSquare,
} from '../../../dev/testing/siteGeometry.js';
import { convertDraftToFeature, createDraft, createDraftFromFeature } from '../drawing/draft.js';
import {
  deletePoint,
  finishInclusion,
  getEndAddress,
  insertPoint,
  movePoint,
  removeInclusion,
  startInclusion,
  undoEdit,
} from '../drawing/draftEdits.js';
import {
  createFlagPoint,
  createMapPoint,
  getNextFlagNumber,
  hasMinWalkSpacing,
  validateInsertion,
} from '../drawing/draftPoints.js';
import { listFlags } from '../flags.js';

const SECOND_POINT = { ringIndex: 0, index: 1 };
const MAP_POINT = createMapPoint(buildPosition([50, -10]));

function buildFlaggedDraft() {
  return buildPath('0,0 100,0 0,100').reduce((draft, [lon, lat]) => {
    const point = createFlagPoint({ lon, lat, accuracyM: 0.5 }, getNextFlagNumber(draft.rings));
    return insertPoint(draft, getEndAddress(draft), point);
  }, createDraft([]));
}

const listFlagLabels = (draft) => listFlags(convertDraftToFeature(draft)).map((flag) => flag.label);

describe('editing a draft', () => {
  it('numbers flags in order', () => {
    expect(listFlagLabels(buildFlaggedDraft())).toEqual(['A-1', 'A-2', 'A-3']);
  });

  it('keeps the other flag numbers when a flag is deleted', () => {
    expect(listFlagLabels(deletePoint(buildFlaggedDraft(), SECOND_POINT))).toEqual(['A-1', 'A-3']);
  });

  it('keeps the number but not the accuracy of a flag that is moved on the map', () => {
    const draft = movePoint(buildFlaggedDraft(), SECOND_POINT, MAP_POINT);

    expect(draft.rings[0][1]).toEqual({ position: MAP_POINT.position, vertex: { method: 'tap', flagNumber: 2 } });
  });

  it.each([
    ['an insertion', (draft) => insertPoint(draft, SECOND_POINT, MAP_POINT)],
    ['a move', (draft) => movePoint(draft, SECOND_POINT, MAP_POINT)],
    ['a deletion', (draft) => deletePoint(draft, SECOND_POINT)],
    ['the start of an inclusion', startInclusion],
  ])('undoes %s', (_description, edit) => {
    const draft = buildFlaggedDraft();

    expect(undoEdit(edit(draft))).toEqual(draft);
  });

  it('undoes the removal of an inclusion', () => {
    const inclusions = [{ coordinates: buildSquare([10, 10], 20), vertices: [] }];
    const draft = createDraftFromFeature(buildFeature({ inclusions }));

    expect(undoEdit(removeInclusion(draft, 1))).toEqual(draft);
  });

  it('removes an inclusion that is finished with fewer than 3 points', () => {
    const draft = insertPoint(startInclusion(buildFlaggedDraft()), { ringIndex: 1, index: 0 }, MAP_POINT);

    expect(finishInclusion(draft).rings).toHaveLength(1);
  });

  it('leaves an inclusion without points out of the feature', () => {
    expect(convertDraftToFeature(startInclusion(buildFlaggedDraft())).inclusions).toEqual([]);
  });
});

describe('spacing', () => {
  const ring = [createMapPoint(buildPosition([0, 0]))];

  it.each([
    [0.9, 0.02, false],
    [1.1, 0.02, true],
    [4.4, 3, false],
    [4.6, 3, true],
  ])('after %f m at an accuracy of %f m, adding a walked point is %s', (distanceM, accuracyM, expected) => {
    expect(hasMinWalkSpacing(ring, { ...buildLocation([distanceM, 0]), accuracyM })).toBe(expected);
  });

  it('refuses a point on top of its neighbor', () => {
    expect(validateInsertion(ring, 1, buildPosition([0.05, 0]))).toMatch(/already a point here/);
  });
});
