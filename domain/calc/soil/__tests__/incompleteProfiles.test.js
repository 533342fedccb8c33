import fc from 'fast-check';
import { evaluateSoilIndicators } from '../index.js';
import { NOT_FOUND } from '../observations.js';
import { TEXTURE_CLASSES } from '../textures.js';
import { buildConcentration, buildLayer, buildLoam, buildSand, evaluateIndicator } from './buildProfile.js';

const darkSurface = buildLoam([0, 8], '10YR 3/2');
const buildDepletedLoam = (depths) => buildLoam(depths, '10YR 4/2', [buildConcentration(10)]);

describe('an undetermined indicator', () => {
  it.each([
    ['a deeper pit', [darkSurface, buildDepletedLoam([8, 12])], 'The pit ends at 12 in. Dig deeper to decide.'],
    ['a gap', [darkSurface, buildDepletedLoam([11, 20])], 'Describe the soil from 8 to 11 in.'],
    [
      'a texture',
      [darkSurface, { ...buildDepletedLoam([8, 20]), textureClass: null }],
      'Choose the texture of 8–20 in.',
    ],
    ['a matrix color', [darkSurface, buildLoam([8, 20], '10YR 4')], 'Enter the matrix color of 8–20 in.'],
    [
      'a feature percent',
      [darkSurface, buildLoam([8, 20], '10YR 4/2', [buildConcentration(null)])],
      'Enter the percent of each redox feature in 8–20 in.',
    ],
    [
      'matrix percents',
      [darkSurface, buildLoam([8, 20], { '10YR 4/2': null, '10YR 4/4': null }, [buildConcentration(5)])],
      'Enter the percent of each matrix color of 8–20 in.',
    ],
    ['corrected depths', [darkSurface, buildDepletedLoam([6, 20])], 'Correct the depths of the 6–20 in layer.'],
    ['a plausible depth', [buildDepletedLoam([0, 1e17])], 'Correct the depths'],
    ['a profile', [], 'Describe the soil profile.'],
  ])('asks for %s', (_description, layers, expected) => {
    expect(evaluateIndicator('F3', { layers })).toMatchObject({
      status: 'undetermined',
      reason: expect.stringContaining(expected),
    });
  });

  it('names the layer whose observation is missing', () => {
    const layers = [buildSand([0, 20], '10YR 2/1', [], { fieldId: 'layer:1' })];

    expect(evaluateIndicator('S7', { layers }).question).toEqual({ key: 'isMasked', layerId: 'layer:1' });
  });

  it('asks for a deeper pit for A12 while the soil is still black', () => {
    expect(evaluateIndicator('A12', { layers: [buildLoam([0, 30], '10YR 2/1')] }).status).toBe('undetermined');
  });

  it('becomes not met when bedrock ends the pit', () => {
    const input = { layers: [darkSurface, buildDepletedLoam([8, 12])], observations: { bedrockDepth: 12 } };

    expect(evaluateIndicator('F3', input).status).toBe('not_met');
  });

  it('becomes not met when the feature was looked for and not found', () => {
    const input = { layers: [darkSurface], observations: { hydrogenSulfideOdorDepth: NOT_FOUND } };

    expect(evaluateIndicator('A4', input).status).toBe('not_met');
  });
});

describe('any input', () => {
  const layerArbitrary = fc.record({
    thickness: fc.integer({ min: 1, max: 8 }),
    textureClass: fc.constantFrom('loamy_clayey', 'loamy_clayey', 'sandy', ...TEXTURE_CLASSES),
    color: fc.constantFrom('10YR 2/1', '10YR 3/1', '10YR 3/2', '10YR 4/1', '10YR 6/2', '5YR 4/4', '10Y 5/1'),
    percent: fc.constantFrom(0, 2, 20),
    observations: fc.record({ isMasked: fc.boolean(), isSpodic: fc.boolean(), isAEOrCalcic: fc.boolean() }),
  });

  function stackLayers(descriptions) {
    let bottom = 0;
    return descriptions.map(({ thickness, textureClass, color, percent, observations }) => {
      bottom += thickness;
      return buildLayer(textureClass, [bottom - thickness, bottom], color, [buildConcentration(percent)], observations);
    });
  }

  // A1 is left out: a pit that ends in mineral soil is taken to have no buried Histosol below it.
  function listReversedResults(lrr, layers) {
    const deepResults = evaluateSoilIndicators({ lrr, layers });
    return evaluateSoilIndicators({ lrr, layers: layers.slice(0, -1) }).filter(({ code, status }, index) => {
      const deepStatus = deepResults[index].status;
      return (
        code !== 'A1' && ((status === 'met' && deepStatus !== 'met') || (status === 'not_met' && deepStatus === 'met'))
      );
    });
  }

  it('never reverses a decided result when the pit is dug deeper', () => {
    const profileArbitrary = fc.array(layerArbitrary, { minLength: 1, maxLength: 5 }).map(stackLayers);

    fc.assert(
      fc.property(fc.constantFrom('G', 'K', 'M', 'R', 'T', 'U', 'W'), profileArbitrary, (lrr, layers) => {
        expect(listReversedResults(lrr, layers)).toEqual([]);
      }),
    );
  });

  it('gives 46 results whatever JSON the rows hold', () => {
    const entries = fc.array(
      fc.oneof(fc.jsonValue(), fc.record({ color: fc.jsonValue(), percent: fc.jsonValue(), type: fc.jsonValue() })),
    );
    const row = fc.record({
      topDepth: fc.oneof(fc.constant(0), fc.jsonValue()),
      bottomDepth: fc.oneof(fc.nat(30), fc.jsonValue()),
      matrixColors: fc.oneof(entries, fc.jsonValue()),
      redoxFeatures: fc.oneof(entries, fc.jsonValue()),
      textureClass: fc.oneof(fc.constantFrom(...TEXTURE_CLASSES), fc.jsonValue()),
    });
    const input = fc.record({
      lrr: fc.jsonValue(),
      layers: fc.array(fc.oneof(row, fc.jsonValue()), { maxLength: 3 }),
      observations: fc.record({ bedrockDepth: fc.oneof(fc.integer({ min: -1, max: 12 }), fc.jsonValue()) }),
    });

    fc.assert(
      fc.property(input, (profile) => {
        expect(evaluateSoilIndicators(profile)).toHaveLength(46);
      }),
    );
  });

  it('refuses more than 30 layers', () => {
    const layers = Array.from({ length: 31 }, (_, index) => buildDepletedLoam([index, index + 1]));

    expect(evaluateIndicator('F3', { layers }).reason).toBe('A profile can have at most 30 layers.');
  });

  it('refuses more than 10 redox features in a layer', () => {
    const layers = [buildLoam([0, 20], '10YR 4/2', Array(11).fill(buildConcentration(1)))];

    expect(evaluateIndicator('F3', { layers }).reason).toContain('at most 10 matrix colors and 10 redox features');
  });

  it('throws for an unknown depthUnit', () => {
    expect(() => evaluateSoilIndicators({ depthUnit: 'ft', layers: [] })).toThrow('depthUnit is "ft"');
  });
});
