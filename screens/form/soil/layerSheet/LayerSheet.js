import { readEntries } from '@sedgeline/domain/calc/soil/layers.js';
import { isLayerEmpty } from '@sedgeline/domain/forms/soil/layerEdits.js';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import Button from '../../../../components/ui/Button.js';
import EqualColumns from '../../../../components/ui/EqualColumns.js';
import ModalSheet from '../../../../components/ui/ModalSheet.js';
import { useFormStore } from '../../formState.js';
import ColorStep from './ColorStep.js';
import DepthStep from './DepthStep.js';
import FeatureStep from './FeatureStep.js';
import LayerOverview from './LayerOverview.js';
import TextureStep from './TextureStep.js';

// A step advances to the next thing that the layer lacks. Without one, the sheet shows the layer's overview.
const STEPS = {
  depth: {
    title: 'Depth',
    Component: DepthStep,
    getNextStep: (row) => readEntries(row.matrixColors).length === 0 && { name: 'matrixColor', index: 0 },
  },
  matrixColor: {
    title: 'Matrix color',
    Component: ColorStep,
    listName: 'matrixColors',
    getNextStep: (row) => !row.textureClass && { name: 'texture' },
  },
  texture: { title: 'Texture', Component: TextureStep },
  featureColor: {
    title: 'Redox color',
    Component: ColorStep,
    listName: 'redoxFeatures',
    getNextStep: (row, index) => index < readEntries(row.redoxFeatures).length && { name: 'feature', index },
  },
  feature: { title: 'Redox feature', Component: FeatureStep },
};

/**
 * Edits one layer. A new layer goes through depth, matrix color and texture at one tap each.
 *
 * @param {object} props
 * @param {string} props.fieldId - of the layer row
 * @param {number} props.layerNumber - from 1 at the surface
 * @param {Function|null} props.onAddAbove - null when no layer can be added
 * @param {Function|null} props.onAddBelow - null unless this is the deepest layer
 */
export default function LayerSheet({ fieldId, layerNumber, onAddAbove, onAddBelow, onClose }) {
  const formStore = useFormStore();
  const readRow = () => formStore.getState().answers[fieldId];
  const [history, setHistory] = useState(() => (isLayerEmpty(readRow()) ? [{ name: 'depth' }] : []));
  const openStep = (nextStep) => setHistory([...history, nextStep]);

  if (history.length === 0) {
    const footer = (
      <EqualColumns>
        {onAddBelow && <Button variant="outlined" label="Next layer" onPress={onAddBelow} />}
        <Button label="Done" onPress={onClose} />
      </EqualColumns>
    );
    return (
      <ModalSheet isFullHeight title={`Layer ${layerNumber}`} footer={footer} onClose={onClose}>
        <LayerOverview fieldId={fieldId} onOpenStep={openStep} onAddAbove={onAddAbove} onDelete={onClose} />
      </ModalSheet>
    );
  }

  const { name, index } = history.at(-1);
  const { title, Component, listName, getNextStep } = STEPS[name];

  function advanceStep() {
    const nextStep = getNextStep?.(readRow(), index);
    Keyboard.dismiss();
    setHistory(nextStep ? [...history, nextStep] : []);
  }

  const footer = (
    <EqualColumns>
      <Button variant="outlined" label="Previous" onPress={() => setHistory(history.slice(0, -1))} />
      <Button label="Continue" onPress={advanceStep} />
    </EqualColumns>
  );
  return (
    <ModalSheet contentKey={name} title={`Layer ${layerNumber} · ${title}`} footer={footer} onClose={onClose}>
      <Component fieldId={fieldId} listName={listName} index={index} onOpenStep={openStep} onDone={advanceStep} />
    </ModalSheet>
  );
}
