import EmptyState from '../../../components/ui/EmptyState.js';
import Screen from '../../../components/ui/Screen.js';
import { DOCUMENTS } from '../../../reference/library/documents.js';
import { parseTopic } from '../../../reference/library/guides.js';
import GuideReader from './GuideReader.js';
import PdfReader from './PdfReader.js';

/** Opens `route.params.topic` in the reader for its kind of document. */
export default function DocumentScreen({ route }) {
  const { documentId, anchor } = parseTopic(route.params.topic);
  const document = DOCUMENTS.find(({ id }) => id === documentId);

  if (!document) {
    return (
      <Screen title="Reference library">
        <EmptyState icon="file-question-outline" message="This document is not in this version of the app." />
      </Screen>
    );
  }
  return document.assetModule ? <PdfReader document={document} /> : <GuideReader document={document} anchor={anchor} />;
}
