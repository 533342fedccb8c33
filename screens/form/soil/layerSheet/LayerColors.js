import { readEntries } from '@sedgeline/domain/calc/soil/layers.js';
import { MAX_ENTRY_COUNT } from '@sedgeline/domain/calc/soil/profile.js';
import { describeFeatureDetails, formatSoilLayer } from '@sedgeline/domain/forms/soil/describeSoil.js';
import { findPercentError } from '@sedgeline/domain/forms/soil/validateSoil.js';
import { capitalize } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import AddRow from '../../../../components/ui/AddRow.js';
import Badge from '../../../../components/ui/Badge.js';
import IconButton from '../../../../components/ui/IconButton.js';
import RowGroup from '../../../../components/ui/RowGroup.js';
import SectionHeading from '../../../../components/ui/SectionHeading.js';
import { spacing } from '../../../../theme.js';
import NumberInput from '../../fields/NumberInput.js';
import { useLayer } from '../useLayer.js';
import ColorRow from './ColorRow.js';

/** A layer's matrix colors and redox features, each of which opens a step of the LayerSheet. */
export default function LayerColors({ fieldId, onOpenStep }) {
  const { row, updateEntry, removeEntry } = useLayer(fieldId);
  const { matrixColors, redoxFeatures } = formatSoilLayer(row);

  const renderAddRow = (title, step) =>
    step.index < MAX_ENTRY_COUNT && <AddRow title={title} onPress={() => onOpenStep(step)} />;
  const renderRemoveButton = (listName, index, name) => (
    <IconButton
      icon="close"
      color="textSecondary"
      label={`Remove ${name.toLowerCase()} ${index + 1}`}
      onPress={() => removeEntry(listName, index, name)}
      style={styles.removeButton}
    />
  );

  return (
    <>
      <SectionHeading>Matrix · percent</SectionHeading>
      <RowGroup>
        {readEntries(row.matrixColors).map(({ percent }, index) => (
          <ColorRow
            key={index}
            label={`Matrix color ${index + 1}`}
            notation={matrixColors[index].color}
            onPress={() => onOpenStep({ name: 'matrixColor', index })}
          >
            <NumberInput
              aria-label={`Percent of matrix color ${index + 1}`}
              unit="%"
              value={percent}
              placeholder={matrixColors[index].percent || '%'}
              hasError={findPercentError(percent) !== null}
              onChange={(value) => updateEntry('matrixColors', index, { percent: value })}
            />
            {renderRemoveButton('matrixColors', index, 'Matrix color')}
          </ColorRow>
        ))}
        {renderAddRow('Add matrix color', { name: 'matrixColor', index: matrixColors.length })}
      </RowGroup>

      <SectionHeading>Redox features</SectionHeading>
      <RowGroup>
        {redoxFeatures.map((feature, index) => (
          <ColorRow
            key={index}
            label={`Redox feature ${index + 1}`}
            notation={feature.color}
            details={describeFeatureDetails(feature)}
            onPress={() => onOpenStep({ name: 'feature', index })}
          >
            {feature.contrast !== '' && <Badge tone="calculated" label={capitalize(feature.contrast)} />}
            {renderRemoveButton('redoxFeatures', index, 'Redox feature')}
          </ColorRow>
        ))}
        {renderAddRow('Add redox feature', { name: 'featureColor', index: redoxFeatures.length })}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginRight: -spacing.md },
});
