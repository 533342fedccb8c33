import { readDrafts } from '@sedgeline/domain/features/drawing/draftSession.js';
import QueryPlaceholder from '../../../components/ui/QueryPlaceholder.js';
import Screen from '../../../components/ui/Screen.js';
import { useRecord, useRecords } from '../../../hooks/useRecords.js';
import { useStoreQuery } from '../../../hooks/useStoreQuery.js';
import DrawingEditor from './DrawingEditor.js';

/** Draws a new feature of `projectId`, or edits the shape of `featureId`. An unsaved drawing is resumed. */
export default function FeatureDrawingScreen({ route }) {
  const { projectId, featureId } = route.params;
  const projectQuery = useRecord('project', projectId);
  const featuresQuery = useRecords('feature', { projectId });
  const draftsQuery = useStoreQuery({
    key: ['featureDrafts', route.key],
    topics: [],
    read: (store) => readDrafts(store, { projectId, featureId }),
  });

  const pendingQuery = [projectQuery, featuresQuery, draftsQuery].find((query) => !query.data);
  if (pendingQuery) {
    return (
      <Screen title="Draw feature">
        <QueryPlaceholder query={pendingQuery} />
      </Screen>
    );
  }
  return (
    <DrawingEditor
      project={projectQuery.data}
      featureId={featureId}
      features={featuresQuery.data}
      drafts={draftsQuery.data}
    />
  );
}
