import Banner from '../../components/ui/Banner.js';
import { useLayerUris } from '../../hooks/useLayerCache.js';
import { useRecords } from '../../hooks/useRecords.js';

/** Names the map layers that are not usable offline yet. Their files download after the sync itself has finished. */
export default function MissingLayersBanner() {
  const { data: layers = [] } = useRecords('mapLayer');
  const layerUris = useLayerUris(layers);
  const missingNames = layers.filter((layer) => !layerUris[layer.id]).map((layer) => layer.name);
  if (missingNames.length === 0) return null;

  return (
    <Banner
      icon="cloud-download-outline"
      message={`Map layers not on this phone yet: ${missingNames.join(', ')}. Stay connected to download them.`}
    />
  );
}
