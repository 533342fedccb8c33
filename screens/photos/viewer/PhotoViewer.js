import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import IconButton from '../../../components/ui/IconButton.js';
import Screen from '../../../components/ui/Screen.js';
import { useDeleteWithUndo } from '../../../hooks/useDeleteWithUndo.js';
import { useProjectAccess } from '../../../hooks/useRecords.js';
import CaptionEditor from './CaptionEditor.js';
import PhotoDetails from './PhotoDetails.js';
import PhotoPager from './PhotoPager.js';

/** One of `photos` at a time, with its details and actions. `photos` is not empty. */
export default function PhotoViewer({ photos, initialPhotoId }) {
  const navigation = useNavigation();
  const deleteWithUndo = useDeleteWithUndo();
  const [photoId, setPhotoId] = useState(initialPhotoId);
  const photo = photos.find(({ id }) => id === photoId) ?? photos[0];
  const index = photos.indexOf(photo);
  const { isReadOnly } = useProjectAccess(photo.projectId);

  function deletePhoto() {
    const adjacentPhoto = photos[index + 1] ?? photos[index - 1];
    deleteWithUndo({ entity: 'photo', id: photo.id, name: 'Photo' });
    if (adjacentPhoto) setPhotoId(adjacentPhoto.id);
    else navigation.goBack();
  }

  return (
    <Screen
      title={`Photo ${index + 1} of ${photos.length}`}
      subtitle={photo.parent.title}
      actions={
        !isReadOnly && <IconButton icon="delete-outline" label="Delete photo" color="onHeader" onPress={deletePhoto} />
      }
      footer={
        <>
          <PhotoDetails photo={photo} />
          {!isReadOnly && <CaptionEditor key={photo.id} photo={photo} />}
        </>
      }
    >
      <PhotoPager photos={photos} index={index} onSelect={setPhotoId} />
    </Screen>
  );
}
