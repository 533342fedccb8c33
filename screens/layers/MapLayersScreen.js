import Banner from '../../components/ui/Banner.js';
import Button from '../../components/ui/Button.js';
import ProgressBar from '../../components/ui/ProgressBar.js';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder.js';
import Screen from '../../components/ui/Screen.js';
import { useProjectAccess, useRecord, useRecords } from '../../hooks/useRecords.js';
import LayerList from './LayerList.js';
import { useLayerImport } from './useLayerImport.js';

function ImportControls({ projectId }) {
  const { pickFile, cancelImport, progress, errorMessage } = useLayerImport(projectId);

  // The keys stop React from reusing one button, which would let a press that began on Import end as Cancel.
  if (progress) {
    return (
      <>
        <ProgressBar label={`Importing ${progress.fileName}`} fraction={progress.fraction} />
        <Button key="cancel" variant="outlined" label="Cancel import" onPress={cancelImport} />
      </>
    );
  }
  return (
    <>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <Button key="import" icon="plus" label="Import layer" onPress={pickFile} />
    </>
  );
}

/** A project's reference layers: import, show or hide, rename, delete, and choose the study area. */
export default function MapLayersScreen({ route }) {
  const { projectId } = route.params;
  const { data: project } = useRecord('project', projectId);
  const { isReadOnly } = useProjectAccess(projectId);
  const layersQuery = useRecords('mapLayer', { projectId });

  return (
    <Screen
      title="Map layers"
      subtitle={project?.name}
      footer={!isReadOnly && <ImportControls projectId={projectId} />}
    >
      {layersQuery.data ? (
        <LayerList layers={layersQuery.data} studyAreaId={project?.studyAreaId} />
      ) : (
        <QueryPlaceholder query={layersQuery} />
      )}
    </Screen>
  );
}
