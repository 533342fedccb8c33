import { formatCount } from '@sedgeline/domain/text.js';
import { useMutation } from '@tanstack/react-query';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import SpeciesSearchSheet from '../../components/plants/SpeciesSearchSheet.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import FieldFrame from '../../components/ui/FieldFrame.js';
import PickerButton from '../../components/ui/PickerButton.js';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder.js';
import Screen from '../../components/ui/Screen.js';
import ScrollContent from '../../components/ui/ScrollContent.js';
import { getListTopics } from '../../db/topics.js';
import { useRecord, useRecordStore } from '../../hooks/useRecords.js';
import { useSnackbar } from '../../hooks/useSnackbar.js';
import { useStoreQuery } from '../../hooks/useStoreQuery.js';
import { planReplacement, replacePlant } from './plantReplacement.js';
import SheetPlans from './SheetPlans.js';

/** Replaces one unknown plant on a project's draft sheets, after showing which verdicts change. */
export default function IdentifyPlantScreen({ navigation, route }) {
  const { projectId, unknownName } = route.params;
  const recordStore = useRecordStore();
  const showSnackbar = useSnackbar();
  const { data: project } = useRecord('project', projectId);
  const [plant, setPlant] = useState(null);
  const [isSearching, setIsSearching] = useState(false);
  const [excludedIds, setExcludedIds] = useState([]);

  const replacement = { projectId, unknownName, plant };
  const plansQuery = useStoreQuery({
    key: ['plantReplacement', replacement],
    topics: getListTopics('datasheet', { projectId }),
    read: (store) => planReplacement(store, replacement),
  });
  const approvedIds = (plansQuery.data ?? [])
    .filter(({ sheet, isEditable }) => isEditable && !excludedIds.includes(sheet.id))
    .map(({ sheet }) => sheet.id);

  const { mutate: confirmReplacement, isPending } = useMutation({
    mutationFn: () => replacePlant(recordStore, replacement, approvedIds),
    onSuccess(sheetCount) {
      // A second tap must not also close the screen below.
      if (!navigation.isFocused()) return;
      showSnackbar({ message: `${unknownName} is now ${plant.species} on ${formatCount(sheetCount, 'sheet')}.` });
      navigation.goBack();
    },
  });

  function choosePlant(identity) {
    setPlant(identity);
    setIsSearching(false);
  }

  const footer = (
    <Button
      label={`Replace on ${formatCount(approvedIds.length, 'sheet')}`}
      disabled={!plant || approvedIds.length === 0}
      isBusy={isPending}
      onPress={() => confirmReplacement()}
    />
  );
  return (
    <Screen title="Identify plant" subtitle={unknownName} footer={footer}>
      <ScrollContent>
        <Card>
          <FieldFrame label="Identified as" hint={plant?.commonName}>
            <PickerButton
              label="Identified as"
              valueText={plant?.species}
              placeholder="Choose the species"
              icon="magnify"
              onPress={() => setIsSearching(true)}
            />
          </FieldFrame>
        </Card>
        {plansQuery.data ? (
          <SheetPlans
            plans={plansQuery.data}
            excludedIds={excludedIds}
            onToggle={(datasheetId) => setExcludedIds(xor(excludedIds, [datasheetId]))}
          />
        ) : (
          <QueryPlaceholder query={plansQuery} />
        )}
      </ScrollContent>
      {isSearching && (
        <SpeciesSearchSheet
          title={`Identify ${unknownName}`}
          scope={{ plantTable: { region: project?.region }, recentNames: [], addedNames: [] }}
          autoFocus
          onSelect={choosePlant}
          onClose={() => setIsSearching(false)}
        />
      )}
    </Screen>
  );
}
