import { readPlants } from '@sedgeline/domain/forms/plants/plantRows.js';
import { useState } from 'react';
import Button from '../../../components/ui/Button.js';
import RadioChips from '../../../components/ui/RadioChips.js';
import { useFormStore } from '../formState.js';
import { useAddRow } from '../useAddRow.js';
import NewPlantSheet from './NewPlantSheet.js';
import SpeciesSearchSheet from './SpeciesSearchSheet.js';

/** Adds plant after plant, at two taps each: one for the species and one for its cover. Each tap is stored at once. */
export default function AddPlantsSheet({ field, strata, initialStratumId, onClose }) {
  const formStore = useFormStore();
  const addRow = useAddRow();
  const [stratumId, setStratumId] = useState(initialStratumId);
  const [newRowId, setNewRowId] = useState(null);
  // The keyboard would hide the recent species, so it opens only when there are none or the user has been typing.
  const [opensKeyboard, setOpensKeyboard] = useState(() => formStore.getState().recentSheets.length === 0);

  function addPlant(identity, query) {
    const plants = readPlants(formStore.getState().answers, strata);
    const existingPlant = plants.find((plant) => plant.stratum === stratumId && plant.species === identity.species);
    setNewRowId(
      existingPlant?.fieldId ?? addRow(field.rowPrefix, { ...identity, stratum: stratumId, coverPercent: null }),
    );
    setOpensKeyboard(query !== '');
  }

  if (newRowId) return <NewPlantSheet field={field} fieldId={newRowId} onDone={() => setNewRowId(null)} />;

  const stratumOptions = strata.map(({ id, label }) => ({ value: id, label }));
  return (
    <SpeciesSearchSheet
      title="Add species"
      field={field}
      stratumId={stratumId}
      header={<RadioChips label="Stratum" options={stratumOptions} value={stratumId} onChange={setStratumId} />}
      autoFocus={opensKeyboard}
      footer={<Button label="Done" onPress={onClose} />}
      onSelect={addPlant}
      onClose={onClose}
    />
  );
}
