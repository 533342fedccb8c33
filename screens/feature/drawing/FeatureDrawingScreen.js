import { createDraft, createDraftFromFeature } from '@sedgeline/domain/features/drawing/draft.js';
import { getDraftKey, readDraft } from '@sedgeline/domain/features/drawing/draftStorage.js';
import QueryPlaceholder from '../../../components/ui/QueryPlaceholder.js';
import Screen from '../../../components/ui/Screen.js';
import { useRecord, useRecords } from '../../../hooks/useRecords.js';
import { useStoreQuery } from '../../../hooks/useStoreQuery.js';
import DrawingEditor from './DrawingEditor.js';

async function readDrafts(store, { projectId, featureId }) {
  const storedDraft = await readDraft(store, getDraftKey({ projectId, featureId }));
  if (storedDraft) return { storedDraft, initialDraft: storedDraft };
  if (!featureId) return { storedDraft, initialDraft: createDraft(await store.listRecords('feature', { projectId })) };

  const feature = await store.getRecord('feature', featureId);
  return feature && { storedDraft, initialDraft: createDraftFromFeature(feature) };
}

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
