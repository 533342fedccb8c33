import { useRecordStore } from '../../../hooks/useRecords.js';
import { useSnackbar } from '../../../hooks/useSnackbar.js';
import { useUpdateRecord } from '../../../hooks/useUpdateRecord.js';
import CaptionChips from '../CaptionChips.js';

/** Changes a saved photo's caption. A preset that replaces typed text offers Undo. */
export default function CaptionEditor({ photo }) {
  const store = useRecordStore();
  const showSnackbar = useSnackbar();
  const update = useUpdateRecord('photo', photo.id);
  const presets = photo.parent.captionPresets;

  function offerUndo() {
    const restoreCaption = () => update.mutate({ caption: photo.caption });
    showSnackbar({ message: 'Caption replaced.', actionLabel: 'Undo', onAction: restoreCaption });
  }

  function selectPreset(caption) {
    const replacesTypedText = photo.caption && !presets.includes(photo.caption);
    update.mutate({ caption }, { onSuccess: replacesTypedText ? offerUndo : undefined });
  }

  return (
    <CaptionChips
      caption={photo.caption}
      presets={presets}
      onSelect={selectPreset}
      onType={(caption) => store.updateRecord('photo', photo.id, { caption })}
    />
  );
}
