import { calculateWorldSizePx, createProjection } from '@sedgeline/domain/map/viewport.js';
import { range } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../../hooks/useServices.js';

function listVisibleTiles(viewport, tileZoom) {
  const tileCount = 2 ** tileZoom;
  const worldSizePx = calculateWorldSizePx(viewport.zoom);
  const tileSizePx = worldSizePx / tileCount;
  const worldViewport = { center: [0, 0], zoom: viewport.zoom, width: worldSizePx, height: worldSizePx };
  const center = createProjection(worldViewport)(viewport.center);

  // Edges are rounded to whole pixels, so that no seam shows between tiles.
  function listSpans(centerPx, lengthPx) {
    const startPx = centerPx - lengthPx / 2;
    const getEdgePx = (index) => Math.round(index * tileSizePx - startPx);
    const indexes = range(Math.floor(startPx / tileSizePx), Math.ceil((startPx + lengthPx) / tileSizePx));
    return indexes.map((index) => ({ index, offset: getEdgePx(index), size: getEdgePx(index + 1) - getEdgePx(index) }));
  }

  return listSpans(center.x, viewport.width).flatMap((column) =>
    listSpans(center.y, viewport.height).map((row) => ({
      key: `${tileZoom}/${column.index}/${row.index}`,
      path: `${tileZoom}/${(column.index + tileCount) % tileCount}/${row.index}`,
      frame: { left: column.offset, top: row.offset, width: column.size, height: row.size },
    })),
  );
}

function Tile({ fileUri, frame }) {
  const { fileSystem } = useServices();
  const [imageUri, setImageUri] = useState(null);

  useEffect(() => {
    fileSystem.exists(fileUri).then((exists) => {
      if (exists) setImageUri(fileSystem.getImageUri(fileUri));
    });
  }, [fileSystem, fileUri]);

  return imageUri && <Image testID="map-tile" source={{ uri: imageUri }} style={[styles.tile, frame]} />;
}

/** Draws the tiles of `tileSet` that are in `viewport`, enlarged above the set's `maxZoom`. */
export default function FakeMapTiles({ tileSet, viewport }) {
  const zoom = Math.round(viewport.zoom);
  if (zoom < tileSet.minZoom || zoom > tileSet.maxDisplayZoom) return null;

  const directoryUri = tileSet.directoryUri.replace(/\/$/, '');
  return (
    <View style={[StyleSheet.absoluteFill, { opacity: tileSet.opacity }]}>
      {listVisibleTiles(viewport, Math.min(zoom, tileSet.maxZoom)).map(({ key, path, frame }) => (
        <Tile key={key} fileUri={`${directoryUri}/${path}`} frame={frame} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
});
