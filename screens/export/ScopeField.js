import { useState } from 'react';
import { View } from 'react-native';
import RadioRow from '../../components/ui/RadioRow.js';
import RowGroup from '../../components/ui/RowGroup.js';
import SheetPicker from './SheetPicker.js';

/**
 * @param {object} props
 * @param {string[]|null} props.datasheetIds - null for the whole project
 * @param {string} props.summary - what the current choice holds
 * @param {(datasheetIds: string[]|null) => void} props.onChange
 */
export default function ScopeField({ projectId, datasheetIds, summary, onChange }) {
  const [isPicking, setIsPicking] = useState(false);
  const isSelection = datasheetIds !== null;

  return (
    <View role="radiogroup" aria-label="What to export">
      <RowGroup>
        <RadioRow
          label="Whole project"
          description={isSelection ? 'The full report appendix' : summary}
          isSelected={!isSelection}
          onPress={() => onChange(null)}
        />
        <RadioRow
          label="Selected sheets"
          description={isSelection ? summary : 'Choose one or more'}
          isSelected={isSelection}
          onPress={() => setIsPicking(true)}
        />
      </RowGroup>
      {isPicking && (
        <SheetPicker
          projectId={projectId}
          initialIds={datasheetIds ?? []}
          onConfirm={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}
