import { LAYER_OBSERVATIONS } from '@sedgeline/domain/calc/soil/observations.js';
import { findFieldOwner } from '@sedgeline/domain/forms/fields.js';
import { formatSoilLayer, validateSoilAnswers } from '@sedgeline/domain/forms/soil/index.js';
import Button from '../../../../components/ui/Button.js';
import EqualColumns from '../../../../components/ui/EqualColumns.js';
import FieldError from '../../../../components/ui/FieldError.js';
import PickerButton from '../../../../components/ui/PickerButton.js';
import SectionHeading from '../../../../components/ui/SectionHeading.js';
import { useFormState } from '../../formState.js';
import { useRemoveRow } from '../../useRemoveRow.js';
import MeasurementField from '../MeasurementField.js';
import ObservationQuestion from '../ObservationQuestion.js';
import { useLayer } from '../useLayer.js';
import LayerColors from './LayerColors.js';
import LayerTextField from './LayerTextField.js';

/** Everything recorded for one layer. `onOpenStep` takes a step of the LayerSheet; `onDelete` runs after a delete. */
export default function LayerOverview({ fieldId, onOpenStep, onAddAbove, onDelete }) {
  const { row, updateLayer } = useLayer(fieldId);
  const removeRow = useRemoveRow();
  const error = useFormState(({ answers }) => validateSoilAnswers(answers).find((entry) => entry.fieldId === fieldId));
  const asksOrganicCoating = useFormState(({ template }) => findFieldOwner(template, fieldId).field.asksOrganicCoating);
  const { depth, texture } = formatSoilLayer(row);

  function deleteLayer() {
    removeRow(fieldId, `Layer ${depth} in`);
    onDelete();
  }

  return (
    <>
      <EqualColumns>
        <PickerButton
          label="Depth"
          valueText={`${depth} in`}
          icon="pencil-outline"
          onPress={() => onOpenStep({ name: 'depth' })}
        />
        <PickerButton
          label="Texture"
          valueText={texture || undefined}
          placeholder="Texture"
          icon="pencil-outline"
          onPress={() => onOpenStep({ name: 'texture' })}
        />
      </EqualColumns>
      <FieldError message={error?.message} />
      <LayerColors fieldId={fieldId} onOpenStep={onOpenStep} />
      {(asksOrganicCoating || 'organicCoatingPercent' in row) && (
        <MeasurementField
          label="Organic coating (%)"
          unit="%"
          value={row.organicCoatingPercent}
          onChange={(organicCoatingPercent) => updateLayer({ organicCoatingPercent })}
        />
      )}

      <SectionHeading>Optional</SectionHeading>
      <LayerTextField fieldId={fieldId} name="remarks" label="Layer remarks" />
      <LayerTextField
        fieldId={fieldId}
        name="horizon"
        label="Horizon"
        placeholder="Such as Ap or Btg"
        autoCorrect={false}
      />
      {Object.entries(LAYER_OBSERVATIONS).map(([key, observation]) => (
        <ObservationQuestion
          key={key}
          observation={observation}
          value={row[key]}
          onChange={(value) => updateLayer({ [key]: value })}
        />
      ))}
      {onAddAbove && (
        <Button variant="outlined" icon="table-row-plus-before" label="Insert a layer above" onPress={onAddAbove} />
      )}
      <Button variant="danger" icon="delete-outline" label="Delete layer" onPress={deleteLayer} />
    </>
  );
}
