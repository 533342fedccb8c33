import EmptyState from '../../components/ui/EmptyState.js';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder.js';
import Screen from '../../components/ui/Screen.js';
import { TOPICS } from '../../db/topics.js';
import { useStoreQuery } from '../../hooks/useStoreQuery.js';
import AddDatasheetForm from './AddDatasheetForm.js';
import { readSheetOptions } from './sheetOptions.js';

const TITLE = 'Add a data sheet';

/** Adds another kind of sheet to a point, optionally from the first one's header, soil and plants. */
export default function AddDatasheetScreen({ route }) {
  const { samplePointId } = route.params;
  const optionsQuery = useStoreQuery({
    key: ['sheetOptions', samplePointId],
    topics: [TOPICS.record(samplePointId)],
    read: (store) => readSheetOptions(store, samplePointId),
  });
  const options = optionsQuery.data;

  if (options?.choices.length > 0) return <AddDatasheetForm title={TITLE} {...options} />;
  return (
    <Screen title={TITLE}>
      {options ? (
        <EmptyState icon="file-document-multiple-outline" message="This point already has a sheet of every type." />
      ) : (
        <QueryPlaceholder query={optionsQuery} />
      )}
    </Screen>
  );
}
