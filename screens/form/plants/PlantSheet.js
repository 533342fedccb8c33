import { readText } from '@sedgeline/domain/forms/answerTypes.js';
import { findStratum, isIdentifiedToSpecies } from '@sedgeline/domain/forms/plants/plantRows.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PlantName from '../../../components/plants/PlantName.js';
import SpeciesSearchSheet from '../../../components/plants/SpeciesSearchSheet.js';
import Button from '../../../components/ui/Button.js';
import CheckboxRow from '../../../components/ui/CheckboxRow.js';
import EqualColumns from '../../../components/ui/EqualColumns.js';
import FieldFrame from '../../../components/ui/FieldFrame.js';
import ModalSheet from '../../../components/ui/ModalSheet.js';
import { useRemoveRow } from '../useRemoveRow.js';
import CoverEditor from './CoverEditor.js';
import IdentifyButton from './IdentifyButton.js';
import RowFlagEditor from './RowFlagEditor.js';
import StatusEditor from './StatusEditor.js';
import StratumChips from './StratumChips.js';
import { usePlantRow } from './usePlantRow.js';
import { useSearchScope } from './useSearchScope.js';

/** Edits one plant: its species, stratum, status, adaptations and cover. */
export default function PlantSheet({ field, strata, fieldId, onClose }) {
  const [row, updateRow] = usePlantRow(fieldId);
  const removeRow = useRemoveRow();
  const [isSearching, setIsSearching] = useState(false);
  const stratumId = findStratum(strata, row?.stratum)?.id;
  const searchScope = useSearchScope(field, stratumId);
  if (!row) return null;

  function changeSpecies(identity) {
    updateRow(identity);
    setIsSearching(false);
  }

  function removePlant() {
    onClose();
    removeRow(fieldId, readText(row.species));
  }

  if (isSearching) {
    return (
      <SpeciesSearchSheet
        title="Change species"
        scope={searchScope}
        autoFocus
        onSelect={changeSpecies}
        onClose={() => setIsSearching(false)}
      />
    );
  }

  const footer = (
    <EqualColumns>
      <Button variant="danger" icon="delete-outline" label="Delete plant" onPress={removePlant} />
      <Button label="Done" onPress={onClose} />
    </EqualColumns>
  );
  return (
    <ModalSheet title="Plant details" onClose={onClose} footer={footer}>
      <View style={styles.nameRow}>
        <View style={styles.name}>
          <PlantName plant={row} />
        </View>
        <Button variant="outlined" label="Change" aria-label="Change species" onPress={() => setIsSearching(true)} />
      </View>
      {!isIdentifiedToSpecies(row) && <IdentifyButton unknownName={row.species} onLeave={onClose} />}
      <FieldFrame label="Stratum">
        <StratumChips strata={strata} value={stratumId} onChange={(stratum) => updateRow({ stratum })} />
      </FieldFrame>
      <StatusEditor field={field} row={row} onChange={updateRow} />
      {field.rowFlag && <RowFlagEditor rowFlag={field.rowFlag} row={row} onChange={updateRow} />}
      {field.offersAdaptations && row.indicatorStatus === 'FACU' && (
        <CheckboxRow
          label="Morphological adaptations"
          description="Over half of its individuals here show adaptations to wetness that those on adjacent upland lack. The tests are repeated with it as FAC."
          isChecked={row.hasAdaptations === true}
          onChange={(hasAdaptations) => updateRow({ hasAdaptations })}
        />
      )}
      <CoverEditor value={row.coverPercent} onChange={(coverPercent) => updateRow({ coverPercent })} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
