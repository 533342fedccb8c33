import { listBottomDepthPresets } from '@sedgeline/domain/forms/soil/layerEdits.js';
import AppText from '../../../../components/ui/AppText.js';
import PresetGrid from '../../fields/PresetGrid.js';
import MeasurementField from '../MeasurementField.js';
import { useLayer } from '../useLayer.js';

/** The step of a LayerSheet that takes the top and bottom depths. */
export default function DepthStep({ fieldId, onDone }) {
  const { row, updateLayer } = useLayer(fieldId);

  function selectPreset(bottomDepth) {
    updateLayer({ bottomDepth });
    onDone();
  }

  return (
    <>
      <MeasurementField
        label="Top depth (in)"
        unit="in"
        value={row.topDepth}
        onChange={(topDepth) => updateLayer({ topDepth })}
      />
      <MeasurementField
        label="Bottom depth (in)"
        unit="in"
        value={row.bottomDepth}
        onChange={(bottomDepth) => updateLayer({ bottomDepth })}
      />
      <PresetGrid
        label="Bottom depth presets"
        describePreset={(depth) => `${depth} in`}
        presets={listBottomDepthPresets(row.topDepth)}
        value={row.bottomDepth}
        onSelect={selectPreset}
      />
      <AppText variant="caption" color="textSecondary">
        Tap the bottom depth. Measure from the actual surface, including any peat or muck.
      </AppText>
    </>
  );
}
