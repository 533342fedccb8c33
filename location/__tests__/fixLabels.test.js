import { describeFix } from '../fixLabels.js';

const PHONE_FIX = { fixSource: 'phone', fixQuality: 'autonomous', accuracyM: 45, satellites: null, mocked: false };
const RECEIVER_FIX = { fixSource: 'gnss', fixQuality: 'dgps', accuracyM: 0.5, accuracyMethod: 'gst', satellites: 21 };

describe('describeFix', () => {
  it.each([
    ['Receiver · DGPS · ±1.6 ft · 21 sats', RECEIVER_FIX],
    ['Receiver · RTK fixed · ±0.07 ft · 21 sats', { ...RECEIVER_FIX, fixQuality: 'rtk_fixed', accuracyM: 0.02 }],
    ['Receiver · DGPS · est. ±13 ft · 21 sats', { ...RECEIVER_FIX, accuracyM: 4, accuracyMethod: 'hdop_estimate' }],
    ['Phone · ±148 ft', PHONE_FIX],
    ['Phone · accuracy unknown', { ...PHONE_FIX, accuracyM: null }],
    ['Receiver app · ±148 ft', { ...PHONE_FIX, mocked: true }],
    ['Typed coordinates', { ...PHONE_FIX, fixQuality: 'none', accuracyM: null }],
  ])('gives "%s"', (expected, fix) => {
    expect(describeFix(fix)).toBe(expected);
  });
});
