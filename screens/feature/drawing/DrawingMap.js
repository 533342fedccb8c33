import { useMemo } from 'react';
import ProjectMap from '../../../components/map/ProjectMap.js';
import Crosshair from './Crosshair.js';
import { createDraftItems, getPointId } from './draftItems.js';

const removeTargets = (items) => items.map((item) => ({ ...item, target: null }));

/**
 * The draft over the rest of the project, of which nothing can be selected.
 *
 * @param {object} props - and any prop of ProjectMap
 * @param {object} props.scene - from useProjectScene
 * @param {object} props.session - from useDraftSession
 * @param {object} props.tools - from useDrawingTools
 */
export default function DrawingMap({ scene, session, tools, ...mapProps }) {
  const { problem } = session;
  const { rings, activeRingIndex } = session.draft;
  const { name, kind, geometryType } = session.feature;
  const { mode, selection } = tools;

  const sceneShapes = useMemo(() => removeTargets(scene.shapes), [scene.shapes]);
  const projectPoints = scene.getPoints(mapProps.camera.viewport);
  const scenePoints = useMemo(() => removeTargets(projectPoints), [projectPoints]);
  const { shapes, points } = useMemo(() => {
    const draftItems = createDraftItems({ rings, activeRingIndex, name, kind, geometryType, problem });
    return { shapes: [...sceneShapes, ...draftItems.shapes], points: [...draftItems.points, ...scenePoints] };
  }, [activeRingIndex, geometryType, kind, name, problem, rings, scenePoints, sceneShapes]);

  return (
    <ProjectMap
      tileSets={scene.tileSets}
      shapes={shapes}
      points={points}
      selectedId={selection ? getPointId(selection) : undefined}
      centerMark={mode === 'tap' && <Crosshair />}
      onPress={tools.handleMapPress}
      {...mapProps}
    />
  );
}
