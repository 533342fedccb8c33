import { changeLayer, createBottomLayer, createLayerAbove } from '../layerEdits.js';

const buildAnswers = (secondTopDepth) => ({
  'layer:a': { sortIndex: 0, topDepth: 0, bottomDepth: 5 },
  'layer:b': { sortIndex: 1, topDepth: secondTopDepth, bottomDepth: 18 },
});

it('starts a new layer where the profile ends', () => {
  expect(createBottomLayer(buildAnswers(5))).toEqual({ topDepth: 18 });
});

it('sorts an inserted layer between its neighbors', () => {
  expect(createLayerAbove(buildAnswers(5), 'layer:b')).toEqual({ sortIndex: 0.5, topDepth: 5 });
});

it('moves the top of a touching layer while the bottom above it is cleared and retyped', () => {
  const answers = buildAnswers(5);

  for (const bottomDepth of [null, 1, 12]) Object.assign(answers, changeLayer(answers, 'layer:a', { bottomDepth }));

  expect(answers['layer:b'].topDepth).toBe(12);
});

it('leaves a layer that does not touch where it is', () => {
  expect(Object.keys(changeLayer(buildAnswers(7), 'layer:a', { bottomDepth: 6 }))).toEqual(['layer:a']);
});
