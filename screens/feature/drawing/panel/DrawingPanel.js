import { useState } from 'react';
import ExpandablePanel from '../../../../components/ui/ExpandablePanel.js';
import { useColors } from '../../../../hooks/useColors.js';
import DraftMeasurements from './DraftMeasurements.js';
import DrawingActions from './DrawingActions.js';
import PointActions from './PointActions.js';
import PointList from './PointList.js';
import PointSummary from './PointSummary.js';

/**
 * The panel below the map (`children`). It shows the measurements and main actions, or the selected point and its
 * actions, and expands to the list of points.
 *
 * @param {object} props
 * @param {object} props.session - from useDraftSession
 * @param {object} props.tools - from useDrawingTools
 * @param {object} props.camera - from useMapCamera
 * @param {import('react').ReactNode} props.saveButton
 */
export default function DrawingPanel({ session, tools, camera, saveButton, children }) {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const { draft } = session;
  const showsPoint = tools.selection !== null && !tools.selection.action;

  function showPoint(address) {
    setIsExpanded(false);
    tools.selectPoint(address);
    camera.revealPosition(draft.rings[address.ringIndex][address.index].position);
  }

  const summary = showsPoint ? (
    <PointSummary draft={draft} address={tools.selection} onSelect={showPoint} />
  ) : (
    <DraftMeasurements session={session} />
  );
  const actions = showsPoint ? (
    <PointActions tools={tools} />
  ) : (
    <DrawingActions draft={draft} tools={tools} saveButton={saveButton} />
  );

  return (
    <ExpandablePanel
      label="List of points"
      isExpanded={isExpanded}
      onExpandedChange={setIsExpanded}
      summary={summary}
      details={<PointList draft={draft} onSelect={showPoint} />}
      footer={actions}
      // An overlap would cover the map's attribution, so its color fills the sheet's corners instead.
      style={{ backgroundColor: colors.mapBackground }}
    >
      {children}
    </ExpandablePanel>
  );
}
