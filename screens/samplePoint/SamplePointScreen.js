import { OBSERVATION_TYPE_LABELS } from '@sedgeline/domain/records/displayNames.js';
import PhotoSection from '../../components/photos/PhotoSection.js';
import ResourcePicker from '../../components/ResourcePicker.js';
import Card from '../../components/ui/Card.js';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder.js';
import Screen from '../../components/ui/Screen.js';
import ScrollContent from '../../components/ui/ScrollContent.js';
import SectionHeading from '../../components/ui/SectionHeading.js';
import { useProjectAccess, useRecord, useRecords } from '../../hooks/useRecords.js';
import { useUpdateRecord } from '../../hooks/useUpdateRecord.js';
import CorrectPositionButton from './CorrectPositionButton.js';
import DatasheetList from './DatasheetList.js';
import ObservationCard from './ObservationCard.js';
import PointActions from './PointActions.js';
import PositionCard from './PositionCard.js';

/** One sample point: its sheets or observation, its resources, and how its position was measured. */
export default function SamplePointScreen({ route }) {
  const { samplePointId } = route.params;
  const pointQuery = useRecord('samplePoint', samplePointId);
  const datasheetsQuery = useRecords('datasheet', { parentId: samplePointId });
  const { isReadOnly } = useProjectAccess(pointQuery.data?.projectId);
  const update = useUpdateRecord('samplePoint', samplePointId);
  const samplePoint = pointQuery.data;
  const datasheets = datasheetsQuery.data;

  if (!datasheets || !samplePoint || samplePoint.deleted) {
    return (
      <Screen title="Sample point">
        <QueryPlaceholder
          query={datasheets ? pointQuery : datasheetsQuery}
          missingMessage="This point was deleted. You can restore it from the project’s Recently deleted list."
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={samplePoint.label}
      subtitle={OBSERVATION_TYPE_LABELS[samplePoint.observationType] ?? 'Sample point'}
      actions={!isReadOnly && <PointActions samplePoint={samplePoint} datasheets={datasheets} />}
    >
      <ScrollContent>
        {samplePoint.observationType ? (
          <ObservationCard samplePoint={samplePoint} isReadOnly={isReadOnly} />
        ) : (
          <DatasheetList samplePointId={samplePointId} datasheets={datasheets} isReadOnly={isReadOnly} />
        )}
        {samplePoint.observationType && <PhotoSection projectId={samplePoint.projectId} parentId={samplePoint.id} />}
        <Card>
          <ResourcePicker
            projectId={samplePoint.projectId}
            value={samplePoint.resourceNames}
            onChange={(resourceNames) => update.mutate({ resourceNames })}
            allowsSeveral
            disabled={isReadOnly}
          />
        </Card>
        <SectionHeading>Position</SectionHeading>
        <PositionCard samplePoint={samplePoint} />
        {!isReadOnly && <CorrectPositionButton samplePoint={samplePoint} datasheets={datasheets} />}
      </ScrollContent>
    </Screen>
  );
}
