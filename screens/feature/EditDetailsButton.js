import { useState } from 'react';
import Button from '../../components/ui/Button.js';
import PromptDialog from '../../components/ui/PromptDialog.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useUpdateRecord } from '../../hooks/useUpdateRecord.js';
import FeatureDetailsSheet from './details/FeatureDetailsSheet.js';

function DetailsEditor({ feature, onClose }) {
  const { data: features = [] } = useRecords('feature', { projectId: feature.projectId });
  const update = useUpdateRecord('feature', feature.id);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  return (
    <>
      <FeatureDetailsSheet
        title="Feature details"
        submitLabel="Save details"
        projectId={feature.projectId}
        feature={feature}
        otherFeatures={features.filter(({ id }) => id !== feature.id)}
        onSubmit={(_details, changes) => update.mutate(changes, { onSuccess: onClose })}
        onClose={(hasChanges) => (hasChanges ? setIsConfirmingDiscard(true) : onClose())}
      />
      {isConfirmingDiscard && (
        <PromptDialog
          title="Discard your changes?"
          message={`${feature.name} keeps its saved details.`}
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

/** Opens the details of the saved `feature`, and writes only the fields that the user changed. */
export default function EditDetailsButton({ feature }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button variant="outlined" icon="pencil-outline" label="Edit details" onPress={() => setIsOpen(true)} />
      {isOpen && <DetailsEditor feature={feature} onClose={() => setIsOpen(false)} />}
    </>
  );
}
