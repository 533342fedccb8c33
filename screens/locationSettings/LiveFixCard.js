import { formatFeet } from '@sedgeline/domain/calc/units.js';
import FixChip from '../../components/location/FixChip.js';
import AppText from '../../components/ui/AppText.js';
import Card from '../../components/ui/Card.js';
import EqualColumns from '../../components/ui/EqualColumns.js';
import StatTile from '../../components/ui/StatTile.js';
import { FIX_QUALITY_LABELS, formatAccuracy, formatCoordinates } from '../../location/fixLabels.js';

const UNKNOWN_VALUE = '–';
const HEIGHT_LABELS = { ellipsoid: 'Ellipsoid height', mean_sea_level: 'Above sea level' };

function getHint(fix, activeSource) {
  if (activeSource === 'phone') return 'The phone does not report satellites or corrections.';
  if (!fix) return 'The receiver must be set to send NMEA GGA sentences.';
  if (fix.accuracyMethod !== 'gst') return 'Turn on GST sentences in the receiver to record a measured accuracy.';
  const needsDatum = fix.fixQuality.startsWith('rtk') && fix.horizontalDatum === null;
  return needsDatum ? 'Choose the correction datum below, so that RTK positions record it.' : null;
}

/**
 * @param {object} props
 * @param {object|null} props.fix
 * @param {'phone'|'gnss'} props.activeSource
 */
export default function LiveFixCard({ fix, activeSource }) {
  const { accuracyM = null, elevationM = null, elevationDatum, satellites, fixQuality = 'none' } = fix ?? {};
  const hint = getHint(fix, activeSource);

  return (
    <Card>
      <FixChip fix={fix} />
      <AppText variant="number" selectable>
        {fix ? formatCoordinates(fix) : UNKNOWN_VALUE}
      </AppText>
      <EqualColumns>
        <StatTile
          tone="neutral"
          label="Accuracy"
          value={accuracyM === null ? UNKNOWN_VALUE : formatAccuracy(accuracyM)}
        />
        <StatTile tone="neutral" label="Fix quality" value={FIX_QUALITY_LABELS[fixQuality]} />
      </EqualColumns>
      <EqualColumns>
        <StatTile tone="neutral" label="Satellites" value={String(satellites ?? UNKNOWN_VALUE)} />
        <StatTile
          tone="neutral"
          label={HEIGHT_LABELS[elevationDatum] ?? 'Height'}
          value={elevationM === null ? UNKNOWN_VALUE : formatFeet(elevationM)}
        />
      </EqualColumns>
      {hint && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </Card>
  );
}
