import { assessFix } from '../fixRules.js';

const buildFix = (accuracyM, ageMs = 0) => ({ accuracyM, capturedAt: new Date(Date.now() - ageMs).toISOString() });

describe('assessFix', () => {
  it('refuses a missing fix', () => {
    expect(assessFix(null)).toBe('stale');
  });

  it('refuses an accurate fix that is 6 s old', () => {
    expect(assessFix(buildFix(0.02, 6000))).toBe('stale');
  });

  it.each([
    [30, null, 'accepted'],
    [30.1, null, 'rejected'],
    [null, null, 'rejected'],
    [1, 1, 'accepted'],
    [1.1, 1, 'missesTarget'],
    [45, 1, 'rejected'],
  ])('rates accuracyM %s with accuracyTargetM %s as %s', (accuracyM, accuracyTargetM, expected) => {
    expect(assessFix(buildFix(accuracyM), { accuracyTargetM })).toBe(expected);
  });
});
