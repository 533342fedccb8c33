import FixChip from '../../components/location/FixChip.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import EqualColumns from '../../components/ui/EqualColumns.js';
import StatTile from '../../components/ui/StatTile.js';
import { formatAccuracy, formatCoordinates } from '../../location/fixLabels.js';

function AverageProgress({ averagedFix: { averagedFixCount, accuracyM }, onCancel }) {
  return (
    <>
      <EqualColumns>
        <StatTile label="Fixes averaged" value={String(averagedFixCount)} />
        <StatTile label="Accuracy" value={accuracyM === null ? 'Unknown' : formatAccuracy(accuracyM)} />
      </EqualColumns>
      <AppText variant="caption" color="textSecondary">
        Stand still, and create the point when you have enough fixes.
      </AppText>
      <Button variant="outlined" label="Cancel averaging" onPress={onCancel} />
    </>
  );
}

/**
 * @param {object} props
 * @param {object} props.position - from usePositionEntry
 * @param {number|null} props.accuracyTargetM
 */
export default function MeasuredPositionCard({ position, accuracyTargetM }) {
  const { coordinates, liveFix, averagedFix } = position;

  return (
    <Card>
      <FixChip fix={liveFix} accuracyTargetM={accuracyTargetM} />
      <AppText variant="number" color={liveFix ? 'text' : 'textSecondary'}>
        {coordinates ? formatCoordinates(coordinates) : '–'}
      </AppText>
      {averagedFix ? (
        <AverageProgress averagedFix={averagedFix} onCancel={position.stopAveraging} />
      ) : (
        <EqualColumns>
          <Button variant="outlined" label="Average" disabled={!liveFix} onPress={position.startAveraging} />
          <Button variant="outlined" label="Type it in" onPress={() => position.setTyping(true)} />
        </EqualColumns>
      )}
    </Card>
  );
}
