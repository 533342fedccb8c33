import EqualColumns from '../../../components/ui/EqualColumns.js';
import StatTile from '../../../components/ui/StatTile.js';
import { useFormState } from '../formState.js';

/** The headline results that the template gives for the open section. */
export default function ResultTiles({ style }) {
  const tiles = useFormState(({ template, results, sectionId }) => template.listResultTiles(results, sectionId));

  return (
    <EqualColumns style={style}>
      {tiles.map((tile) => (
        <StatTile key={tile.label} {...tile} />
      ))}
    </EqualColumns>
  );
}
