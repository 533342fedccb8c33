import { convertDraftToFeature } from '@sedgeline/domain/features/drawing/draft.js';
import { createDraftSession } from '@sedgeline/domain/features/drawing/draftSession.js';
import { measureFeature } from '@sedgeline/domain/features/measureFeature.js';
import { validateFeatureGeometry } from '@sedgeline/domain/features/validateFeatureGeometry.js';
import { useMemo, useState } from 'react';
import { useRecordStore } from '../../../hooks/useRecords.js';

/**
 * @param {{projectId: string, featureId?: string}} target
 * @param {{initialDraft: object, storedDraft: object|null}} drafts
 * @returns {object} the functions of createDraftSession, with the current `draft`, its `feature` fields, `measurement`
 *   and geometry `problem`, and the `writeError` of its last change
 */
export function useDraftSession(target, drafts) {
  const store = useRecordStore();
  const [draft, setDraft] = useState(drafts.initialDraft);
  const [writeError, setWriteError] = useState(null);
  const [session] = useState(() =>
    createDraftSession(store, { target, ...drafts, onChange: setDraft, onWrite: setWriteError }),
  );

  const { rings, fields } = draft;
  const { geometryType } = fields;
  const geometry = useMemo(() => convertDraftToFeature({ fields: { geometryType }, rings }), [geometryType, rings]);
  const measurement = useMemo(() => measureFeature(geometry), [geometry]);
  const problem = useMemo(() => validateFeatureGeometry(geometry), [geometry]);

  return { ...session, measurement, problem, draft, feature: { ...fields, ...geometry }, writeError };
}
