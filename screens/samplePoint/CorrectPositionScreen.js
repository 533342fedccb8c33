import { useNavigation } from '@react-navigation/native';
import DiscardPrompt from '../../components/DiscardPrompt.js';
import LocationSettingsButton from '../../components/location/LocationSettingsButton.js';
import { usePositionCapture } from '../../components/location/usePositionCapture.js';
import Button from '../../components/ui/Button.js';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder.js';
import Screen from '../../components/ui/Screen.js';
import ScrollContent from '../../components/ui/ScrollContent.js';
import SectionHeading from '../../components/ui/SectionHeading.js';
import { useRecord, useRecords, useRecordStore } from '../../hooks/useRecords.js';
import { useSubmission } from '../../hooks/useSubmission.js';
import { correctPosition } from './correctPosition.js';
import PositionCard from './PositionCard.js';

const TITLE = 'Correct position';

function PositionForm({ project, samplePoint, samplePoints }) {
  const navigation = useNavigation();
  const recordStore = useRecordStore();
  const { capturePosition, positionFields, positionDialogs, hasTypedPosition } = usePositionCapture({
    project,
    samplePoints,
  });

  async function savePosition() {
    const fix = await capturePosition();
    return fix && recordStore.runTransaction((store) => correctPosition(store, samplePoint.id, fix));
  }

  const { submit, isBusy, isSubmitted } = useSubmission(savePosition, () => navigation.goBack());

  return (
    <Screen
      title={TITLE}
      subtitle={samplePoint.label}
      actions={<LocationSettingsButton />}
      footer={<Button icon="map-marker-check" label="Replace position" isBusy={isBusy} onPress={() => submit()} />}
    >
      <ScrollContent>
        <SectionHeading>New position</SectionHeading>
        {positionFields}
        <SectionHeading>Replaces</SectionHeading>
        <PositionCard samplePoint={samplePoint} />
      </ScrollContent>
      {positionDialogs}
      <DiscardPrompt isDirty={hasTypedPosition && !isSubmitted} />
    </Screen>
  );
}

/** Retakes or retypes the position of the route's `samplePointId`. Its sheets and photos stay as they are. */
export default function CorrectPositionScreen({ route }) {
  const { projectId, samplePointId } = route.params;
  const projectQuery = useRecord('project', projectId);
  const pointQuery = useRecord('samplePoint', samplePointId);
  const pointsQuery = useRecords('samplePoint', { projectId });

  const pendingQuery = [projectQuery, pointQuery, pointsQuery].find((query) => !query.data);
  if (pendingQuery) {
    return (
      <Screen title={TITLE}>
        <QueryPlaceholder query={pendingQuery} />
      </Screen>
    );
  }
  return <PositionForm project={projectQuery.data} samplePoint={pointQuery.data} samplePoints={pointsQuery.data} />;
}
