import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import MapButton from '../../components/map/MapButton.js';
import ProjectMap from '../../components/map/ProjectMap.js';
import { useInitialBounds } from '../../components/map/useInitialBounds.js';
import { useMapCamera } from '../../components/map/useMapCamera.js';
import { useProjectScene } from '../../components/map/useProjectScene.js';
import Banner from '../../components/ui/Banner.js';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder.js';
import { useHasFeatureDraft } from '../../hooks/useHasFeatureDraft.js';
import { useLocation } from '../../hooks/useLocation.js';
import { useRecord } from '../../hooks/useRecords.js';
import { ROUTES } from '../../navigation/routes.js';
import LegendButton from './LegendButton.js';
import SelectionCard from './SelectionCard.js';

const CLUSTER_ZOOM_LEVELS = 2;

/** Looks the item up again, so that the card follows an edit and closes after a delete. */
function useSelectedItem(shapes, points, itemId) {
  return useMemo(() => itemId && [...shapes, ...points].find((item) => item.id === itemId), [shapes, points, itemId]);
}

function LoadedMap({ project, scene }) {
  const navigation = useNavigation();
  const { fix } = useLocation();
  const camera = useMapCamera(useInitialBounds(project, { sceneBounds: scene.bounds, fix }));
  const hasDraft = useHasFeatureDraft({ projectId: project.id });
  const [selection, setSelection] = useState(null);
  const points = scene.getPoints(camera.viewport);
  const selectedItem = useSelectedItem(scene.shapes, points, selection?.itemId);

  function handlePress({ position, item }) {
    if (item?.cluster) camera.zoomBy(CLUSTER_ZOOM_LEVELS, item.position);
    else setSelection(item && { itemId: item.id, position });
  }

  function renderFooter() {
    if (selectedItem) {
      const position = selectedItem.position ?? selection.position;
      return (
        <SelectionCard target={selectedItem.target} position={position} fix={fix} onClose={() => setSelection(null)} />
      );
    }
    if (hasDraft) {
      const resumeDrawing = () => navigation.navigate(ROUTES.featureDrawing, { projectId: project.id });
      return (
        <Banner
          icon="vector-polygon"
          message="You have an unsaved drawing."
          actionLabel="Resume"
          onAction={resumeDrawing}
        />
      );
    }
    return (
      !scene.bounds && (
        <Banner tone="success" icon="map-outline" message="Nothing is mapped yet. Add a point or draw a feature." />
      )
    );
  }

  return (
    <ProjectMap
      project={project}
      camera={camera}
      fix={fix}
      tileSets={scene.tileSets}
      shapes={scene.shapes}
      points={points}
      selectedId={selection?.itemId}
      onPress={handlePress}
      bottomButtons={
        <>
          <LegendButton />
          {scene.bounds && (
            <MapButton
              icon="fit-to-screen-outline"
              label="Fit to project"
              onPress={() => camera.fitBounds(scene.bounds)}
            />
          )}
        </>
      }
      footer={renderFooter()}
    />
  );
}

/** The map of the project `projectId`. A tap selects a record or an imported shape, and shows its bearing. */
export default function MapTab({ projectId }) {
  const projectQuery = useRecord('project', projectId);
  const scene = useProjectScene(projectId);

  if (!projectQuery.data) return <QueryPlaceholder query={projectQuery} />;
  if (scene.pendingQuery) return <QueryPlaceholder query={scene.pendingQuery} />;
  return <LoadedMap project={projectQuery.data} scene={scene} />;
}
