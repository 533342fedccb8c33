import { useRef, useState } from 'react';
import DiscardPrompt from '../../../components/DiscardPrompt.js';
import AppText from '../../../components/ui/AppText.js';
import Banner from '../../../components/ui/Banner.js';
import IconButton from '../../../components/ui/IconButton.js';
import PromptDialog from '../../../components/ui/PromptDialog.js';
import Screen from '../../../components/ui/Screen.js';
import { getUserMessage } from '../../../hooks/errorMessages.js';
import { useCameraBearing, useLocation } from '../../../hooks/useLocation.js';
import { usePhotos } from '../../../hooks/usePhotos.js';
import { buildPhotoMetadata } from '../../../location/photoMetadata.js';
import CaptionChips from '../CaptionChips.js';
import ShutterBar from './ShutterBar.js';
import { useTakePhoto } from './useTakePhoto.js';
import Viewfinder from './Viewfinder.js';

/**
 * The open camera. Each photo is saved as it is taken, and the camera stays open for the next.
 *
 * @param {object} props
 * @param {{projectId: string, parentId: string}} props.filter - the record that the photos belong to
 * @param {{title: string, captionPresets: string[]}} props.parent
 * @param {boolean} props.isActive - the screen is focused and the app is in the foreground
 */
export default function CameraSession({ filter, parent, isActive }) {
  const { data: photos = [] } = usePhotos(filter);
  const { fix } = useLocation();
  const bearingDeg = useCameraBearing();
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [usesFlash, setUsesFlash] = useState(false);
  const [caption, setCaption] = useState(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  // A caption serves one photo, so that "Facing north" never labels the next view. One chosen meanwhile is kept.
  const clearUsedCaption = (photo) => setCaption((current) => (current === photo.caption ? null : current));
  const { takePhoto, retrySave, discardUnsavedPhoto, hasUnsavedPhoto, isBusy, error } = useTakePhoto(
    cameraRef,
    clearUsedCaption,
  );

  function handleShutterPress() {
    if (hasUnsavedPhoto) {
      setIsConfirmingDiscard(true);
      return;
    }
    takePhoto({ usesFlash, fields: { ...filter, ...buildPhotoMetadata(new Date(), fix), bearingDeg, caption } });
  }

  function confirmDiscard() {
    discardUnsavedPhoto();
    setIsConfirmingDiscard(false);
  }

  const flashButton = (
    <IconButton
      role="switch"
      aria-checked={usesFlash}
      icon={usesFlash ? 'flash' : 'flash-off'}
      label="Flash"
      color="onHeader"
      onPress={() => setUsesFlash(!usesFlash)}
    />
  );
  const footer = (
    <>
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        {caption ? `Next photo: ${caption}` : 'Choose a caption for the next photo'}
      </AppText>
      <CaptionChips
        caption={caption}
        presets={parent.captionPresets}
        usedCaptions={photos.map((photo) => photo.caption)}
        onSelect={setCaption}
        onType={setCaption}
      />
      {error && (
        <Banner
          tone="error"
          message={`The last photo is not saved. ${getUserMessage(error)}`}
          actionLabel={hasUnsavedPhoto ? 'Retry' : undefined}
          onAction={retrySave}
        />
      )}
      <ShutterBar photos={photos} filter={filter} isReady={isReady} isBusy={isBusy} onPress={handleShutterPress} />
    </>
  );

  return (
    <Screen title="Take photos" subtitle={parent.title} actions={flashButton} footer={footer}>
      <Viewfinder
        ref={cameraRef}
        fix={fix}
        bearingDeg={bearingDeg}
        isActive={isActive}
        isReady={isReady}
        onReadyChange={setIsReady}
      />
      {isConfirmingDiscard && (
        <PromptDialog
          title="Discard the unsaved photo?"
          message="The last photo is not saved. Keep it and press Retry, or discard it to take another."
          confirmLabel="Discard photo"
          cancelLabel="Keep photo"
          isDestructive
          onConfirm={confirmDiscard}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
      <DiscardPrompt isDirty={isBusy || hasUnsavedPhoto} />
    </Screen>
  );
}
