import { readText } from '@sedgeline/domain/forms/answerTypes.js';
import { listStatusChoices } from '@sedgeline/domain/forms/plants/plantIdentities.js';
import { hasStatusOverride } from '@sedgeline/domain/forms/plants/plantRows.js';
import { describeSubregionalRating, describeUnlistedPlant } from '@sedgeline/domain/forms/plants/ratingNotes.js';
import { View } from 'react-native';
import RadioChips from '../../../components/ui/RadioChips.js';
import RadioRow from '../../../components/ui/RadioRow.js';
import FieldLabel from '../fields/FieldLabel.js';
import FieldStack from '../fields/FieldStack.js';
import RemarkField from './RemarkField.js';
import StateStatusEditor from './StateStatusEditor.js';
import { useListedPlants } from './useListedPlants.js';

function describeListing(row, listedPlant, region) {
  if (row.listedStatus) {
    const note = describeSubregionalRating(row.species, region) ?? 'Another status needs a reason.';
    return `The plant list rates it ${readText(row.listedStatus)}. ${note}`;
  }
  if (listedPlant?.listing === 'notRatedInRegion') {
    return 'The plant list does not rate it in this region. Use the nearest region’s rating, or UPL.';
  }
  if (listedPlant?.listing === 'unlisted') return describeUnlistedPlant(listedPlant);
  return 'Sedgeline has no rating for this name, though the national list may. Leave it without a status, or set one and give your reason.';
}

// A status that differs from the plant list's needs a remark.
function NationalStatusEditor({ field, row, onChange }) {
  const species = readText(row.species);
  const { data: listedPlants } = useListedPlants([species], field.region);
  const listedPlant = listedPlants?.get(species);
  const statusChoices = listedPlant && !row.listedStatus ? listStatusChoices(listedPlant) : [];

  function chooseStatus(status) {
    const indicatorStatus = status === row.indicatorStatus ? (row.listedStatus ?? null) : status;
    // A remark that a one-tap choice wrote is not true of another status. One that the user typed is kept.
    const isPresetRemark = statusChoices.some((choice) => choice.statusRemark === row.statusRemark);
    onChange({ indicatorStatus, hasAdaptations: false, ...(isPresetRemark && { statusRemark: '' }) });
  }

  return (
    <FieldStack>
      <FieldLabel field={{ label: 'Indicator status', hint: describeListing(row, listedPlant, field.region) }} />
      <View>
        {statusChoices.map((choice) => (
          <RadioRow
            key={choice.statusRemark}
            label={choice.indicatorStatus}
            aria-label={`${choice.indicatorStatus}. ${choice.statusRemark}`}
            description={choice.statusRemark}
            isSelected={choice.statusRemark === row.statusRemark}
            onPress={() => onChange({ ...choice, hasAdaptations: false })}
          />
        ))}
      </View>
      <RadioChips
        label="Indicator status"
        options={field.statuses.map((status) => ({ value: status, label: status }))}
        value={row.indicatorStatus}
        onChange={chooseStatus}
      />
      {hasStatusOverride(row) && (
        <RemarkField
          label="Reason for this status"
          value={row.statusRemark}
          onChange={(statusRemark) => onChange({ statusRemark })}
        />
      )}
    </FieldStack>
  );
}

/** A plant's indicator status, from the national list or the field's own. None is ever assumed. */
export default function StatusEditor(props) {
  return props.field.statusList ? <StateStatusEditor {...props} /> : <NationalStatusEditor {...props} />;
}
