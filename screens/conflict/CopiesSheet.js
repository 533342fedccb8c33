import { describeAllFields } from '@sedgeline/domain/records/describeField.js';
import { partition } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';
import Badge from '../../components/ui/Badge.js';
import ListRow from '../../components/ui/ListRow.js';
import ModalSheet from '../../components/ui/ModalSheet.js';
import RadioChips from '../../components/ui/RadioChips.js';

/** Shows either whole copy of a conflict, starting with the fields that differ from the other. */
export default function CopiesSheet({ entity, copies, pointLabels, onClose }) {
  const [copyIndex, setCopyIndex] = useState(0);
  const fieldLists = copies.map(({ copy }) => describeAllFields({ entity, record: copy.record, pointLabels }));
  const otherIndex = copyIndex === 0 ? 1 : 0;
  const otherTexts = new Map(fieldLists[otherIndex].map(({ key, text }) => [key, text]));
  const isDifferent = ({ key, text }) => text !== otherTexts.get(key);
  const fields = partition(fieldLists[copyIndex], isDifferent).flat();
  const options = copies.map(({ name }, index) => ({ value: index, label: name }));

  return (
    <ModalSheet
      title="Both copies"
      isFullHeight
      onClose={onClose}
      toolbar={<RadioChips label="Copy" options={options} value={copyIndex} onChange={setCopyIndex} />}
    >
      <View>
        {fields.map(({ key, label, text }) => (
          <ListRow
            key={key}
            title={label}
            subtitle={text}
            trailing={isDifferent({ key, text }) && <Badge tone="warning" label="Differs" />}
          />
        ))}
      </View>
    </ModalSheet>
  );
}
