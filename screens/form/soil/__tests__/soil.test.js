import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createWetlandAnswers } from '../../../../dev/sampleAnswers.js';
import { navigateToSheet, openSheet } from '../../../../dev/testing/formTest.js';
import { enterText, pressControl, setUpScreenTest } from '../../../../dev/testing/screenTest.js';

const app = setUpScreenTest();

const DARK_TOPSOIL = {
  sortIndex: 0,
  topDepth: 0,
  bottomDepth: 5,
  textureClass: 'loamy_clayey',
  matrixColors: [{ color: '10YR 2/1' }],
};
const GRAY_SUBSOIL = {
  ...DARK_TOPSOIL,
  sortIndex: 1,
  topDepth: 5,
  bottomDepth: 18,
  matrixColors: [{ color: '10YR 6/1' }],
};
const DEPLETED_SUBSOIL = {
  ...GRAY_SUBSOIL,
  redoxFeatures: [{ color: '7.5YR 4/6', percent: 10, type: 'concentration', location: 'matrix' }],
};
const F3 = 'Depleted Matrix (F3)';

async function openSoilTab(layers = []) {
  const rows = layers.map((layer) => [`layer:${layer.sortIndex}`, layer]);
  await openSheet(app, { answers: { lrr: 'R', ...Object.fromEntries(rows) } });
  await pressControl('Soil', 'tab');
}

async function chooseInOrder(labels) {
  for (const label of labels) fireEvent.press(await screen.findByLabelText(label));
}

async function openMatrixColor() {
  await openSoilTab([DARK_TOPSOIL]);
  await pressControl(/^Layer 0–5 in/);
  await pressControl(/^Matrix color 1/);
}

describe('the profile', () => {
  it('takes a layer and its redox feature at one tap an observation', async () => {
    await openSoilTab();

    await chooseInOrder(['Add layer', '5 in', '10YR 5/2, grayish brown', 'clay loam']);
    await chooseInOrder([
      'Add redox feature',
      '7.5YR',
      '7.5YR 4/6, strong brown',
      '10 percent',
      'Concentration',
      'Matrix',
      'Done',
    ]);

    expect(
      await screen.findByLabelText('Layer 0–5 in; 10YR 5/2 90%; redox 7.5YR 4/6 · 10% · C, M; clay loam'),
    ).toHaveTextContent(/prominent/);
  });

  it('starts the next layer at the bottom of the last', async () => {
    await openSoilTab([DARK_TOPSOIL]);

    await pressControl('Add layer');

    expect(await screen.findByLabelText('Top depth (in)')).toHaveDisplayValue('5');
  });

  it('keeps no layer that is closed before its first entry', async () => {
    await openSoilTab();
    await pressControl('Add layer');

    await pressControl('Close');

    expect(await screen.findByText(/^Add the layers of the pit/)).toBeOnTheScreen();
  });

  it('takes a chip from a gley page', async () => {
    await openMatrixColor();

    await chooseInOrder(['Gley and other pages', '5GY 5/1, greenish gray']);

    expect(await screen.findByLabelText('Matrix color 1: 5GY 5/1')).toBeOnTheScreen();
  });

  it('reads typed notation as its clean form', async () => {
    await openMatrixColor();

    await enterText('Munsell notation', '10yr3/2');

    expect(await screen.findByText('10YR 3/2 very dark grayish brown')).toBeOnTheScreen();
  });

  it('keeps half-typed notation when the app is killed, and shows its error', async () => {
    await openMatrixColor();
    await enterText('Munsell notation', '7.5yr 4');

    await app.launch();
    await navigateToSheet();
    await pressControl(/^Soil/, 'tab');

    expect(await screen.findByText('7.5yr 4')).toBeOnTheScreen();
    expect(screen.getByText(/^Matrix: Enter one hue, value and chroma/)).toBeOnTheScreen();
  });

  it('shows an error at a layer whose depths do not increase', async () => {
    await openSoilTab([DARK_TOPSOIL, GRAY_SUBSOIL]);
    await pressControl(/^Layer 5–18 in/);
    await pressControl('Depth');

    await enterText('Bottom depth (in)', '4,5');
    await pressControl('Close');

    expect(await screen.findByText(/^Depths must increase down the profile/)).toBeOnTheScreen();
  });

  it('restores a deleted layer with Undo', async () => {
    await openSoilTab([DARK_TOPSOIL]);
    await pressControl(/^Layer 0–5 in/);
    await pressControl('Delete layer');
    await screen.findByText(/^Add the layers of the pit/);

    await pressControl('Undo');

    expect(await screen.findByLabelText(/^Layer 0–5 in; 10YR 2\/1/)).toBeOnTheScreen();
  });

  it('restores a removed redox feature with Undo', async () => {
    await openSoilTab([DARK_TOPSOIL, DEPLETED_SUBSOIL]);
    await pressControl(/^Layer 5–18 in/);
    await pressControl('Remove redox feature 1');
    await waitFor(() => expect(screen.queryByLabelText(/^Redox feature 1/)).not.toBeOnTheScreen());

    await pressControl('Undo');

    expect(await screen.findByLabelText('Redox feature 1: 7.5YR 4/6')).toBeOnTheScreen();
  });

  it('offers no edit on a locked sheet', async () => {
    await openSheet(app, { answers: createWetlandAnswers(), status: 'complete' });

    await pressControl('Soil', 'tab');

    expect(await screen.findByLabelText(/^Drawing of the profile/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Layer |Add layer)/)).not.toBeOnTheScreen();
  });
});

describe('the indicators', () => {
  it('shows a supported indicator with its reason, unchecked', async () => {
    await openSoilTab([DARK_TOPSOIL, DEPLETED_SUBSOIL]);

    const checkbox = await screen.findByRole('checkbox', { name: F3, checked: false });

    expect(checkbox).toHaveTextContent(/Met.*Depleted from 5 to 18 in\. Needs 6 in, starting within 10 in\./);
  });

  it('finds hydric soil once the user checks a box', async () => {
    await openSoilTab([DARK_TOPSOIL, DEPLETED_SUBSOIL]);

    await pressControl(F3, 'checkbox');

    expect(await screen.findByLabelText('Soil: Yes')).toBeOnTheScreen();
  });

  it('asks once for a deeper pit', async () => {
    await openSoilTab([DARK_TOPSOIL]);

    expect(
      await screen.findByText(/^The pit ends at 5 in\. Dig deeper to decide\. Undetermined: .*F3/),
    ).toBeOnTheScreen();
  });

  it('decides an indicator from the layer observation that it asks for', async () => {
    await openSoilTab([DARK_TOPSOIL, GRAY_SUBSOIL]);
    await pressControl(`Answer: ${F3}`);
    await screen.findByText('Layer 5–18 in: Is it an A, E or calcic horizon?');

    await pressControl('No', 'radio');
    await pressControl('Done');

    expect(await screen.findByRole('checkbox', { name: F3 })).toHaveTextContent(/Met/);
  });

  it('decides an indicator from the depth of an odor', async () => {
    await openSoilTab([DARK_TOPSOIL]);
    await pressControl('Answer: Hydrogen Sulfide (A4)');

    await enterText('Rotten-egg odor, depth in inches', '4');
    await pressControl('Done');

    expect(await screen.findByText('Rotten-egg odor at 4 in. Must be within 12 in.')).toBeOnTheScreen();
  });
});
