import { hasUnsavedWork } from '@sedgeline/domain/features/drawing/draft.js';
import { FEATURE_KIND_LABELS } from '@sedgeline/domain/features/kinds.js';
import { useState } from 'react';
import DiscardPrompt from '../../../components/DiscardPrompt.js';
import { useProjectScene } from '../../../components/map/useProjectScene.js';
import Banner from '../../../components/ui/Banner.js';
import IconButton from '../../../components/ui/IconButton.js';
import Screen from '../../../components/ui/Screen.js';
import { useLocation } from '../../../hooks/useLocation.js';
import DraftDetailsSheet from './DraftDetailsSheet.js';
import DrawingMap from './DrawingMap.js';
import DrawingMenu from './DrawingMenu.js';
import { getDrawingNotice } from './getDrawingNotice.js';
import KindChooser from './KindChooser.js';
import DrawingPanel from './panel/DrawingPanel.js';
import SaveButton from './SaveButton.js';
import { useDraftSession } from './useDraftSession.js';
import { useDrawingCamera } from './useDrawingCamera.js';
import { useDrawingTools } from './useDrawingTools.js';

function DetailsButton(sheetProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <IconButton icon="pencil-outline" label="Edit name and type" color="onHeader" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DraftDetailsSheet
          title="Feature details"
          submitLabel="Done"
          onSubmit={closeSheet}
          onClose={closeSheet}
          {...sheetProps}
        />
      )}
    </>
  );
}

/**
 * @param {object} props
 * @param {object} props.project
 * @param {string} [props.featureId] - the saved feature whose shape is edited
 * @param {object[]} props.features - the project's saved features
 * @param {{initialDraft: object, storedDraft: object|null}} props.drafts
 */
export default function DrawingEditor({ project, featureId, features, drafts }) {
  const { fix } = useLocation();
  const scene = useProjectScene(project.id, featureId);
  const session = useDraftSession({ projectId: project.id, featureId }, drafts);
  const camera = useDrawingCamera({ project, initialDraft: drafts.initialDraft, sceneBounds: scene.bounds, fix });
  const tools = useDrawingTools({ project, session, camera, fix });
  const { draft, feature } = session;

  function renderMapFooter() {
    const isEmpty = !featureId && !hasUnsavedWork(draft);
    if (isEmpty) return <KindChooser session={session} features={features} />;

    const notice = getDrawingNotice({ session, tools, camera });
    return notice && <Banner {...notice} />;
  }

  const saveButton = (
    <SaveButton session={session} tools={tools} camera={camera} projectId={project.id} features={features} />
  );
  const actions = (
    <>
      {!featureId && <DetailsButton session={session} projectId={project.id} otherFeatures={features} />}
      <DrawingMenu session={session} tools={tools} />
    </>
  );

  return (
    <Screen title={feature.name} subtitle={FEATURE_KIND_LABELS[feature.kind]} actions={actions}>
      <DrawingPanel session={session} tools={tools} camera={camera} saveButton={saveButton}>
        <DrawingMap
          project={project}
          scene={scene}
          session={session}
          tools={tools}
          camera={camera}
          fix={fix}
          footer={renderMapFooter()}
        />
      </DrawingPanel>
      {tools.approvalDialog}
      <DiscardPrompt isDirty={session.writeError !== null} />
    </Screen>
  );
}
