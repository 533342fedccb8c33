import { readPlants, sumCoverPercent } from '@sedgeline/domain/forms/plants/plantRows.js';
import { useState } from 'react';
import SpeciesSearchSheet from '../../../components/plants/SpeciesSearchSheet.js';
import Button from '../../../components/ui/Button.js';
import { useFormState } from '../formState.js';
import { useAddRow } from '../useAddRow.js';
import NewPlantSheet from './NewPlantSheet.js';
import StratumChips from './StratumChips.js';
import { useSearchScope } from './useSearchScope.js';

/** Adds plant after plant, at two taps each: one for the species and one for its cover. Each tap is stored at once. */
export default function AddPlantsSheet({ field, strata, initialStratumId, onClose }) {
  const addRow = useAddRow();
  const [stratumId, setStratumId] = useState(initialStratumId);
  const [newRowId, setNewRowId] = useState(null);
  const plants = useFormState(({ answers }) =>
    readPlants(answers, strata).filter((plant) => plant.stratum === stratumId),
  );
  const searchScope = useSearchScope(field, stratumId);
  const hasRecentSheets = useFormState((state) => state.recentSheets.length > 0);
  // The keyboard would hide the recent species, so it opens only when there are none or the user has been typing.
  const [opensKeyboard, setOpensKeyboard] = useState(!hasRecentSheets);

  function addPlant(identity, query) {
    const existingPlant = plants.find((plant) => plant.species === identity.species);
    const newRow = { ...identity, stratum: stratumId, coverPercent: null };
    setNewRowId(existingPlant?.fieldId ?? addRow(field.rowPrefix, newRow));
    setOpensKeyboard(query !== '');
  }

  const isAskingCover = plants.some((plant) => plant.fieldId === newRowId);
  return (
    <>
      <SpeciesSearchSheet
        title={plants.length > 0 ? `${plants.length} species · ${sumCoverPercent(plants)}% cover` : 'Add species'}
        scope={searchScope}
        header={<StratumChips strata={strata} value={stratumId} onChange={setStratumId} />}
        autoFocus={opensKeyboard}
        isPaused={isAskingCover}
        footer={<Button label="Done" onPress={onClose} />}
        onSelect={addPlant}
        onClose={onClose}
      />
      {isAskingCover && <NewPlantSheet field={field} fieldId={newRowId} onDone={() => setNewRowId(null)} />}
    </>
  );
}
