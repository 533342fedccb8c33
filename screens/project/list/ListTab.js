import { useNavigation } from '@react-navigation/native';
import EmptyState from '../../../components/ui/EmptyState.js';
import QueryPlaceholder from '../../../components/ui/QueryPlaceholder.js';
import { useRecords, useSamplePointSummaries } from '../../../hooks/useRecords.js';
import { ROUTES } from '../../../navigation/routes.js';
import RecordList from './RecordList.js';

/** A project's sample points and features. */
export default function ListTab({ projectId }) {
  const navigation = useNavigation();
  const pointsQuery = useSamplePointSummaries(projectId);
  const featuresQuery = useRecords('feature', { projectId });

  if (!pointsQuery.data) return <QueryPlaceholder query={pointsQuery} />;
  if (!featuresQuery.data) return <QueryPlaceholder query={featuresQuery} />;
  if (pointsQuery.data.length === 0 && featuresQuery.data.length === 0) {
    return (
      <EmptyState
        icon="map-marker-outline"
        message="Nothing here yet. Add a sample point or draw a feature."
        actionLabel="Import a study area or imagery"
        onAction={() => navigation.navigate(ROUTES.mapLayers, { projectId })}
      />
    );
  }
  return <RecordList projectId={projectId} samplePoints={pointsQuery.data} features={featuresQuery.data} />;
}
