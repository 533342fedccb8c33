import { listSpeciesNames } from '@sedgeline/domain/forms/plants/plantRows.js';
import { planRegionChange } from '@sedgeline/domain/forms/regional/regionChange.js';
import { getRegionalTemplate } from '@sedgeline/domain/forms/registry.js';
import AppText from '../../../components/ui/AppText.js';
import ListRow from '../../../components/ui/ListRow.js';
import PromptDialog from '../../../components/ui/PromptDialog.js';
import QueryPlaceholder from '../../../components/ui/QueryPlaceholder.js';
import RowGroup from '../../../components/ui/RowGroup.js';
import { useFormState, useFormStore } from '../formState.js';
import { useListedPlants } from '../plants/useListedPlants.js';

const CATEGORY_TEXTS = {
  primary: 'Becomes a primary indicator',
  secondary: 'Becomes a secondary indicator',
  soil: 'Becomes a hydric soil indicator',
  problematic: 'Counts only for problematic soils',
};

function listEffects({ reratedPlants, speciesWithoutStratum, movedBoxes, droppedBoxes }) {
  return [
    ...reratedPlants.map(({ species, oldStatus, newStatus }) => ({
      title: species,
      subtitle: `${oldStatus ?? 'No status'} → ${newStatus ?? 'no status; choose one'}`,
    })),
    ...speciesWithoutStratum.map((species) => ({ title: species, subtitle: 'Needs another stratum' })),
    ...movedBoxes.map((box) => ({ title: box.label, subtitle: CATEGORY_TEXTS[box.category] })),
    ...droppedBoxes.map((box) => ({ title: box.label, subtitle: 'Not on that sheet, so it stops counting' })),
  ];
}

/** Shows what moving the sheet to `region` re-rates, and moves it on confirmation. */
export default function RegionChangeDialog({ region, onClose }) {
  const formStore = useFormStore();
  const answers = useFormState((state) => state.answers);
  const oldTemplate = useFormState((state) => state.template);
  const newTemplate = getRegionalTemplate(region);
  const plantsQuery = useListedPlants(listSpeciesNames(answers), region);

  const listedPlants = plantsQuery.data;
  const plan = listedPlants && planRegionChange({ answers, oldTemplate, newTemplate, listedPlants });
  const effects = plan ? listEffects(plan) : [];

  function changeRegion() {
    onClose();
    formStore.getState().editSheet({ templateVersion: newTemplate.templateVersion, answers: plan.answerChanges });
  }

  return (
    <PromptDialog
      title={`Change to ${newTemplate.shortTitle}?`}
      message="Your observations are kept. Plants and indicators are rated as in that region."
      confirmLabel="Change region"
      isBusy={!plan}
      onConfirm={changeRegion}
      onCancel={onClose}
    >
      {!plan && <QueryPlaceholder query={plantsQuery} />}
      {plan && effects.length === 0 && (
        <AppText variant="label">Nothing on this sheet is rated differently there.</AppText>
      )}
      {effects.length > 0 && (
        <RowGroup>
          {effects.map((effect, index) => (
            <ListRow key={index} {...effect} />
          ))}
        </RowGroup>
      )}
    </PromptDialog>
  );
}
