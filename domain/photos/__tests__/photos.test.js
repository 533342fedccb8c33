import { listCaptionPresets } from '../captions.js';
import { limitImageSize } from '../imageSize.js';
import { formatBearing, formatTakenAt } from '../photoLabels.js';

describe('limitImageSize', () => {
  it.each([
    ['scales a landscape image by its width', [4032, 3024], [2048, 1536]],
    ['scales a portrait image by its height', [3024, 4032], [1536, 2048]],
    ['never enlarges an image', [640, 480], [640, 480]],
    ['keeps at least one pixel on the short edge', [9000, 1], [2048, 1]],
  ])('%s', (_description, [widthPx, heightPx], [expectedWidthPx, expectedHeightPx]) => {
    expect(limitImageSize({ widthPx, heightPx }, 2048)).toEqual({
      widthPx: expectedWidthPx,
      heightPx: expectedHeightPx,
    });
  });
});

describe('formatBearing', () => {
  it.each([
    [0, 'N 0°'],
    [22, 'N 22°'],
    [23, 'NE 23°'],
    [270, 'W 270°'],
    [359.7, 'N 0°'],
  ])('prints %d as %s', (bearingDeg, expected) => {
    expect(formatBearing(bearingDeg)).toBe(expected);
  });
});

describe('formatTakenAt', () => {
  it("prints the date and time of the photographer's time zone", () => {
    expect(formatTakenAt({ takenAt: '2026-10-07T02:30:00.000Z', utcOffsetMinutes: -600 })).toBe('Oct 6, 2026, 4:30 PM');
  });
});

describe('listCaptionPresets', () => {
  it.each([
    [{ formType: 'wetland_regional' }, 'Soil profile'],
    [{ formType: 'stream' }, 'Upstream'],
    [{ kind: 'wetland_boundary' }, 'Wetland'],
    [{ observationType: 'culvert' }, 'Inlet'],
    [{ observationType: 'photo_station' }, 'Overview'],
  ])('starts the presets of %j with %s', (parent, expected) => {
    expect(listCaptionPresets(parent)[0]).toBe(expected);
  });
});
