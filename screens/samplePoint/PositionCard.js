import { formatFeet } from '@sedgeline/domain/calc/units.js';
import { ELEVATION_DATUM_LABELS } from '@sedgeline/domain/records/displayNames.js';
import { joinDetails } from '@sedgeline/domain/text.js';
import { format } from 'date-fns/format';
import ListRow from '../../components/ui/ListRow.js';
import RowGroup from '../../components/ui/RowGroup.js';
import { describeFix, formatCoordinates } from '../../location/fixLabels.js';

/** A sample point's coordinates, and all that was recorded about how they were measured. */
export default function PositionCard({ samplePoint }) {
  const { averagedFixCount, elevationM, elevationDatum } = samplePoint;
  const details = {
    Coordinates: joinDetails([formatCoordinates(samplePoint), samplePoint.horizontalDatum]),
    Source: joinDetails([describeFix(samplePoint), averagedFixCount > 1 && `average of ${averagedFixCount} fixes`]),
    Receiver: samplePoint.receiverModel,
    'Accuracy override': samplePoint.overrideReason,
    Elevation: elevationM !== null && joinDetails([formatFeet(elevationM), ELEVATION_DATUM_LABELS[elevationDatum]]),
    Taken: format(samplePoint.capturedAt, 'MMM d, yyyy, h:mm a'),
  };

  return (
    <RowGroup>
      {Object.entries(details)
        .filter(([, text]) => text)
        .map(([title, text]) => (
          <ListRow key={title} title={title} subtitle={text} />
        ))}
    </RowGroup>
  );
}
