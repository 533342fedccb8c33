import { calculateLengthM } from '@sedgeline/domain/calc/geometry.js';
import { formatDistance } from '@sedgeline/domain/calc/units.js';
import FixChip from './FixChip.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import EqualColumns from '../ui/EqualColumns.js';
import StatTile from '../ui/StatTile.js';
import { formatAccuracy, formatCoordinates } from '../../location/fixLabels.js';

function describeDistance(coordinates, sourcePoint) {
  const distanceM = calculateLengthM([coordinates, sourcePoint].map(({ lon, lat }) => [lon, lat]));
  return `${formatDistance(distanceM)} from ${sourcePoint.label}. Stand at the new point before you create it.`;
}

function AverageProgress({ averagedFix: { averagedFixCount, accuracyM }, onCancel }) {
  return (
    <>
      <EqualColumns>
        <StatTile label="Fixes averaged" value={String(averagedFixCount)} />
        <StatTile label="Accuracy" value={accuracyM === null ? 'Unknown' : formatAccuracy(accuracyM)} />
      </EqualColumns>
      <AppText variant="caption" color="textSecondary">
        Stand still until you have enough fixes.
      </AppText>
      <Button variant="outlined" label="Cancel averaging" onPress={onCancel} />
    </>
  );
}

/**
 * @param {object} props
 * @param {object} props.position - from usePositionEntry
 * @param {number|null} props.accuracyTargetM
 * @param {object} [props.sourcePoint] - the point that is duplicated or paired
 */
export default function MeasuredPositionCard({ position, accuracyTargetM, sourcePoint }) {
  const { coordinates, liveFix, averagedFix } = position;

  return (
    <Card>
      <FixChip fix={liveFix} accuracyTargetM={accuracyTargetM} />
      <AppText variant="number" color={liveFix ? 'text' : 'textSecondary'}>
        {coordinates ? formatCoordinates(coordinates) : '–'}
      </AppText>
      {coordinates && sourcePoint && (
        <AppText variant="caption" color="textSecondary">
          {describeDistance(coordinates, sourcePoint)}
        </AppText>
      )}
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
