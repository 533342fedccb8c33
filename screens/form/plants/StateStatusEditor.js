import { readText } from '@sedgeline/domain/forms/answerTypes.js';
import { createListedStatus } from '@sedgeline/domain/forms/plants/plantRatings.js';
import { isIdentifiedToSpecies } from '@sedgeline/domain/forms/plants/plantRows.js';
import { View } from 'react-native';
import { useSavedStatuses } from '../../../components/plants/useSavedStatuses.js';
import RadioRow from '../../../components/ui/RadioRow.js';
import FieldLabel from '../fields/FieldLabel.js';
import FieldStack from '../fields/FieldStack.js';

/** A plant's status on a state's own list (`field.statusList`). The choice is remembered for the species. */
export default function StateStatusEditor({ field: { statusList }, row, onChange }) {
  const { rememberStatus } = useSavedStatuses(statusList);

  function chooseStatus(status) {
    onChange(createListedStatus(statusList, status));
    if (isIdentifiedToSpecies(row)) rememberStatus({ species: readText(row.species), status });
  }

  return (
    <FieldStack>
      <FieldLabel field={statusList} />
      <View role="radiogroup" aria-label={statusList.label}>
        {statusList.options.map(({ value, description }) => (
          <RadioRow
            key={value}
            label={value}
            description={description}
            isSelected={value === row.indicatorStatus}
            onPress={() => chooseStatus(value)}
          />
        ))}
      </View>
    </FieldStack>
  );
}
