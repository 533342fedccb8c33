import { sortByLabel } from '@sedgeline/domain/labels.js';
import EmptyState from '../../components/ui/EmptyState.js';
import ListRow from '../../components/ui/ListRow.js';
import RowGroup from '../../components/ui/RowGroup.js';
import ScrollContent from '../../components/ui/ScrollContent.js';
import SectionHeading from '../../components/ui/SectionHeading.js';
import { formatFileSize } from '../../formats/formatFileSize.js';
import { MAX_IMAGERY_BYTES, MAX_VECTOR_BYTES } from '../../formats/layers/limits.js';
import LayerCard from './LayerCard.js';
import { LAYER_ICONS } from './layerLabels.js';

/** The project's layers, followed by the kinds of file that can be imported. */
export default function LayerList({ layers, studyAreaId }) {
  return (
    <ScrollContent>
      {layers.length === 0 ? (
        <EmptyState
          icon="layers-outline"
          message="No layers yet. Import a study area, parcels or aerial imagery, and your whole crew has it offline after they sync."
        />
      ) : (
        <SectionHeading>{`Layers · ${layers.length}`}</SectionHeading>
      )}
      {sortByLabel(layers, (layer) => layer.name).map((layer) => (
        <LayerCard key={layer.id} layer={layer} isStudyArea={layer.id === studyAreaId} />
      ))}

      <SectionHeading>Files you can import</SectionHeading>
      <RowGroup>
        <ListRow
          icon={LAYER_ICONS.vector}
          title="Shapes"
          subtitle={`KML, KMZ, GeoJSON, GPX, or a zipped shapefile with its .prj. Up to ${formatFileSize(MAX_VECTOR_BYTES)}.`}
        />
        <ListRow
          icon={LAYER_ICONS.imagery}
          title="Imagery"
          subtitle={`Raster MBTiles, such as QGIS makes. Up to ${formatFileSize(MAX_IMAGERY_BYTES)}.`}
        />
      </RowGroup>
    </ScrollContent>
  );
}
