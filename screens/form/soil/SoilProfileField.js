import { MAX_LAYER_COUNT } from '@sedgeline/domain/calc/soil/profile.js';
import { describeSoilLayer } from '@sedgeline/domain/forms/soil/index.js';
import { createBottomLayer, createLayerAbove, isLayerEmpty } from '@sedgeline/domain/forms/soil/layerEdits.js';
import { listLayerErrors } from '@sedgeline/domain/forms/soil/validateSoil.js';
import { listTableRows } from '@sedgeline/domain/forms/tableRows.js';
import { useState } from 'react';
import AddRow from '../../../components/ui/AddRow.js';
import ListRow from '../../../components/ui/ListRow.js';
import RowGroup from '../../../components/ui/RowGroup.js';
import SectionHeading from '../../../components/ui/SectionHeading.js';
import Touchable from '../../../components/ui/Touchable.js';
import FieldAnchor from '../FieldAnchor.js';
import FieldStack from '../fields/FieldStack.js';
import { useAnswer, useFormState, useFormStore, useIsReadOnly } from '../formState.js';
import HelpButton from '../HelpButton.js';
import { useAddRow } from '../useAddRow.js';
import LayerSheet from './layerSheet/LayerSheet.js';
import LayerSummary from './LayerSummary.js';
import ProfileDrawing from './ProfileDrawing.js';

function LayerRow({ fieldId, previousFieldId, isOpen, onPress }) {
  const isReadOnly = useIsReadOnly();
  const row = useAnswer(fieldId) ?? {};
  const previousRow = useAnswer(previousFieldId);
  const summary = <LayerSummary row={row} />;

  return (
    <FieldAnchor fieldId={fieldId} error={isOpen ? null : listLayerErrors(row, previousRow).join(' ')}>
      {!previousFieldId && <ProfileDrawing />}
      {isReadOnly ? (
        summary
      ) : (
        <Touchable aria-label={`Layer ${describeSoilLayer(row)}`} onPress={onPress}>
          {summary}
        </Touchable>
      )}
    </FieldAnchor>
  );
}

/** Field type `soilProfile`: the drawn profile and its layers, each of which opens in a LayerSheet. */
export default function SoilProfileField({ field }) {
  const formStore = useFormStore();
  const addRow = useAddRow();
  const isReadOnly = useIsReadOnly();
  const fieldIds = useFormState(({ answers }) => listTableRows(answers, field.rowPrefix).map((row) => row.fieldId));
  const [openFieldId, setOpenFieldId] = useState(null);
  const openIndex = fieldIds.indexOf(openFieldId);
  const canAddLayer = !isReadOnly && fieldIds.length < MAX_LAYER_COUNT;

  function addLayer(createRow) {
    setOpenFieldId(addRow(field.rowPrefix, createRow(formStore.getState().answers, openFieldId)));
  }

  function closeSheet() {
    const { answers, setAnswers } = formStore.getState();
    if (answers[openFieldId] && isLayerEmpty(answers[openFieldId])) setAnswers({ [openFieldId]: null });
    setOpenFieldId(null);
  }

  return (
    <FieldStack>
      <SectionHeading trailing={<HelpButton topic={field.helpTopic} subject="soil colors" />}>
        Profile · inches
      </SectionHeading>
      <RowGroup>
        {fieldIds.map((fieldId, index) => (
          <LayerRow
            key={fieldId}
            fieldId={fieldId}
            previousFieldId={fieldIds[index - 1]}
            isOpen={fieldId === openFieldId}
            onPress={() => setOpenFieldId(fieldId)}
          />
        ))}
        {canAddLayer && <AddRow title="Add layer" onPress={() => addLayer(createBottomLayer)} />}
        {isReadOnly && fieldIds.length === 0 && <ListRow title="No layers were described." color="textSecondary" />}
      </RowGroup>
      {openIndex >= 0 && !isReadOnly && (
        <LayerSheet
          key={openFieldId}
          fieldId={openFieldId}
          layerNumber={openIndex + 1}
          onAddAbove={canAddLayer ? () => addLayer(createLayerAbove) : null}
          onAddBelow={canAddLayer && openIndex === fieldIds.length - 1 ? () => addLayer(createBottomLayer) : null}
          onClose={closeSheet}
        />
      )}
    </FieldStack>
  );
}
