import ListRow from './ListRow.js';

/** The last row of a RowGroup, which adds an item to it. Takes the props of ListRow. */
export default function AddRow({ title, ...rowProps }) {
  return <ListRow aria-label={title} icon="plus" title={title} color="primary" trailing={null} {...rowProps} />;
}
