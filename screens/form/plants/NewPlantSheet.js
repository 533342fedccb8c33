import { isIdentifiedToSpecies } from '@sedgeline/domain/forms/plants/plantRows.js';
import { useState } from 'react';
import { View } from 'react-native';
import PlantName from '../../../components/plants/PlantName.js';
import Button from '../../../components/ui/Button.js';
import ModalSheet from '../../../components/ui/ModalSheet.js';
import CoverEditor from './CoverEditor.js';
import StatusEditor from './StatusEditor.js';
import { usePlantRow } from './usePlantRow.js';

/** Asks for the cover of a plant that was just added, and first for its status if the plant list gave none. */
export default function NewPlantSheet({ field, fieldId, onDone }) {
  const [row, updateRow] = usePlantRow(fieldId);
  // A state's own list needs a status for every plant, and rates whole genera.
  const [asksStatus, setAsksStatus] = useState(
    () => !row.indicatorStatus && (Boolean(field.statusList) || isIdentifiedToSpecies(row)),
  );
  if (!row) return null;

  const footer = asksStatus ? (
    <Button
      variant={row.indicatorStatus ? 'primary' : 'outlined'}
      label={row.indicatorStatus ? 'Continue' : 'Continue without a status'}
      onPress={() => setAsksStatus(false)}
    />
  ) : (
    <Button variant="outlined" label="Next species" onPress={onDone} />
  );
  return (
    <ModalSheet title={asksStatus ? 'Choose a status' : 'How much cover?'} onClose={onDone} footer={footer}>
      <View>
        <PlantName plant={row} />
      </View>
      {asksStatus ? (
        <StatusEditor field={field} row={row} onChange={updateRow} />
      ) : (
        <CoverEditor
          value={row.coverPercent}
          onChange={(coverPercent) => updateRow({ coverPercent })}
          onPresetChosen={onDone}
        />
      )}
    </ModalSheet>
  );
}
