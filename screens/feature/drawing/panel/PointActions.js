import Button from '../../../../components/ui/Button.js';
import Chip from '../../../../components/ui/Chip.js';
import ChipRow from '../../../../components/ui/ChipRow.js';
import EqualColumns from '../../../../components/ui/EqualColumns.js';

const ACTION_LABELS = { move: 'Move', insertBefore: 'Insert before', insertAfter: 'Insert after' };

/** The actions on the selected point. `tools` is from useDrawingTools. */
export default function PointActions({ tools }) {
  return (
    <>
      <ChipRow>
        {Object.entries(ACTION_LABELS).map(([action, label]) => (
          <Chip key={action} label={label} onPress={() => tools.startAction(action)} fillsRow />
        ))}
      </ChipRow>
      <EqualColumns>
        <Button variant="danger" icon="delete-outline" label="Delete point" onPress={tools.deleteSelectedPoint} />
        <Button label="Done" onPress={() => tools.selectPoint(null)} />
      </EqualColumns>
    </>
  );
}
