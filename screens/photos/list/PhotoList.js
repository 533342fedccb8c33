import { chunk, groupBy } from 'es-toolkit';
import { useMemo } from 'react';
import PhotoRow from '../../../components/photos/PhotoRow.js';
import UploadSummary from '../../../components/photos/UploadSummary.js';
import { useColumnCount } from '../../../components/photos/useColumnCount.js';
import ContentList from '../../../components/ui/ContentList.js';
import SectionHeading from '../../../components/ui/SectionHeading.js';

function buildListItems(photos, columnCount) {
  return Object.entries(groupBy(photos, (photo) => photo.parentId)).flatMap(([parentId, parentPhotos]) => [
    { type: 'heading', id: parentId, title: parentPhotos[0].parent.title },
    ...chunk(parentPhotos, columnCount).map((rowPhotos) => ({ type: 'row', id: rowPhotos[0].id, rowPhotos })),
  ]);
}

/** A virtualized grid of `photos`, with a heading for each parent. */
export default function PhotoList({ photos, filter }) {
  const columnCount = useColumnCount();
  const items = useMemo(() => buildListItems(photos, columnCount), [photos, columnCount]);

  function renderItem({ item }) {
    if (item.type === 'heading') return <SectionHeading>{item.title}</SectionHeading>;
    return <PhotoRow photos={item.rowPhotos} filter={filter} />;
  }

  return (
    <ContentList
      data={items}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListHeaderComponent={<UploadSummary photos={photos} />}
    />
  );
}
