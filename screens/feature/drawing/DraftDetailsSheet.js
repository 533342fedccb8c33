import { setDraftFields } from '@sedgeline/domain/features/drawing/draftEdits.js';
import FeatureDetailsSheet from '../details/FeatureDetailsSheet.js';

/** A FeatureDetailsSheet that stores each entry in the draft of `session`, so that closing it loses nothing. */
export default function DraftDetailsSheet({ session, onSubmit, ...sheetProps }) {
  function storeDetails(details) {
    session.updateDraft((draft) => setDraftFields(draft, details));
  }

  function submitDetails(details) {
    storeDetails(details);
    onSubmit();
  }

  return (
    <FeatureDetailsSheet feature={session.feature} onChange={storeDetails} onSubmit={submitDetails} {...sheetProps} />
  );
}
