import { readEntries } from '@sedgeline/domain/calc/soil/layers.js';
import { REDOX_LOCATIONS, REDOX_TYPES, formatSoilLayer } from '@sedgeline/domain/forms/soil/describeSoil.js';
import { capitalize } from 'es-toolkit';
import Badge from '../../../../components/ui/Badge.js';
import FieldFrame from '../../../../components/ui/FieldFrame.js';
import RadioChips from '../../../../components/ui/RadioChips.js';
import PresetGrid from '../../fields/PresetGrid.js';
import MeasurementField from '../MeasurementField.js';
import { useLayer } from '../useLayer.js';
import ColorRow from './ColorRow.js';

const PERCENT_PRESETS = [1, 2, 3, 4, 5, 8, 10, 15, 20, 25, 30, 40];

const isComplete = ({ percent, type, location }) => Number.isFinite(percent) && Boolean(type && location);

/** The step of a LayerSheet that takes the percent, type and location of the redox feature at `index`. */
export default function FeatureStep({ fieldId, index, onOpenStep, onDone }) {
  const { row, updateEntry } = useLayer(fieldId);
  const feature = readEntries(row.redoxFeatures)[index];
  if (!feature) return null;

  const { color, contrast } = formatSoilLayer(row).redoxFeatures[index];
  const updateFeature = (changes) => updateEntry('redoxFeatures', index, changes);

  function selectOption(changes) {
    updateFeature(changes);
    if (!isComplete(feature) && isComplete({ ...feature, ...changes })) onDone();
  }

  return (
    <>
      <ColorRow label="Redox color" notation={color} onPress={() => onOpenStep({ name: 'featureColor', index })}>
        {contrast !== '' && <Badge tone="calculated" label={`${capitalize(contrast)} contrast`} />}
      </ColorRow>
      <MeasurementField
        label="Percent of the layer"
        unit="%"
        value={feature.percent}
        onChange={(percent) => updateFeature({ percent })}
      />
      <PresetGrid
        label="Percent presets"
        describePreset={(percent) => `${percent} percent`}
        presets={PERCENT_PRESETS}
        value={feature.percent}
        onSelect={(percent) => selectOption({ percent })}
      />
      <FieldFrame label="Type">
        <RadioChips
          label="Type"
          options={REDOX_TYPES}
          value={feature.type}
          onChange={(type) => selectOption({ type })}
        />
      </FieldFrame>
      <FieldFrame
        label="Location"
        hint="Hard nodules and concretions are not concentrations. Note them in the remarks."
      >
        <RadioChips
          label="Location"
          options={REDOX_LOCATIONS}
          value={feature.location}
          onChange={(location) => selectOption({ location })}
        />
      </FieldFrame>
    </>
  );
}
