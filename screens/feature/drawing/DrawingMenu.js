import { useNavigation } from '@react-navigation/native';
import { calculateAreaM2 } from '@sedgeline/domain/calc/geometry.js';
import { formatAcres } from '@sedgeline/domain/calc/units.js';
import { hasUnsavedWork } from '@sedgeline/domain/features/drawing/draft.js';
import {
  canCloseActiveRing,
  getEndAddress,
  removeInclusion,
  setDraftFields,
  startInclusion,
} from '@sedgeline/domain/features/drawing/draftEdits.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import ActionMenu from '../../../components/ui/ActionMenu.js';
import PromptDialog from '../../../components/ui/PromptDialog.js';

const GEOMETRY_CHANGES = {
  polygon: { label: 'Draw as a line', icon: 'vector-polyline', geometryType: 'line' },
  line: { label: 'Close as a polygon', icon: 'vector-polygon', geometryType: 'polygon' },
};

function listShapeActions(draft, { editDraft, selectPoint }) {
  const inclusionRings = draft.rings.slice(1);
  const isPolygon = draft.fields.geometryType === 'polygon';
  const { geometryType, ...geometryAction } = GEOMETRY_CHANGES[draft.fields.geometryType];
  const { ringIndex, index: pointCount } = getEndAddress(draft);

  return [
    pointCount > 0 && {
      label: 'Edit points',
      description: 'Or tap any point to move, insert or delete.',
      icon: 'vector-point-edit',
      onPress: () => selectPoint({ ringIndex, index: pointCount - 1 }),
    },
    (!isPolygon || inclusionRings.length === 0) && {
      ...geometryAction,
      onPress: () => editDraft((current) => setDraftFields(current, { geometryType })),
    },
    isPolygon &&
      ringIndex === 0 &&
      canCloseActiveRing(draft) && {
        label: 'Add upland inclusion',
        description: 'An island of upland, subtracted from the area.',
        icon: 'vector-difference-ba',
        onPress: () => editDraft(startInclusion),
      },
    ...inclusionRings.map((ring, index) => ({
      label: `Remove upland inclusion ${index + 1}`,
      description: formatAcres(calculateAreaM2(ring.map((point) => point.position))),
      icon: 'vector-square-remove',
      onPress: () => editDraft((current) => removeInclusion(current, index + 1)),
    })),
  ];
}

/** The header's menu. `session` is from useDraftSession and `tools` from useDrawingTools. */
export default function DrawingMenu({ session, tools }) {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const discarding = useMutation({ mutationFn: session.discardDraft, onSuccess: () => navigation.goBack() });
  const { draft } = session;
  const discardLabel = draft.base ? 'Discard changes' : 'Discard drawing';
  const discardAction = {
    label: discardLabel,
    icon: 'delete-outline',
    isDestructive: true,
    onPress: () => setIsConfirming(true),
  };

  return (
    <>
      <ActionMenu
        title="Drawing"
        label="Drawing actions"
        actions={[...listShapeActions(draft, tools), hasUnsavedWork(draft) && discardAction]}
      />
      {isConfirming && (
        <PromptDialog
          title={`${discardLabel}?`}
          message={draft.base ? 'The feature keeps its saved shape.' : 'Its points and flags cannot be restored.'}
          confirmLabel="Discard"
          cancelLabel="Keep drawing"
          isDestructive
          isBusy={discarding.isPending}
          onConfirm={() => discarding.mutate(undefined, { onSettled: () => setIsConfirming(false) })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
