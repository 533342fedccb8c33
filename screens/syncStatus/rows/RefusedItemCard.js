import { joinDetails } from '@sedgeline/domain/text.js';
import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import ChipRow from '../../../components/ui/ChipRow.js';
import FieldError from '../../../components/ui/FieldError.js';
import { useRefusedItemActions } from '../../../hooks/useUnsyncedWork.js';
import DiscardButton from './DiscardButton.js';

/** A change that the server did not accept, with its reason. */
export default function RefusedItemCard({ item }) {
  const { retryItems, exportItems, discardItem } = useRefusedItemActions();
  const retrying = useMutation({ mutationFn: () => retryItems([item]) });
  const exporting = useMutation({ mutationFn: () => exportItems([item]) });

  return (
    <Card>
      <View>
        <AppText variant="label">{item.label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {joinDetails([item.typeLabel, item.projectName])}
        </AppText>
      </View>
      <FieldError message={item.lastError} />
      <ChipRow>
        <Button variant="outlined" label="Retry" aria-label={`Retry ${item.label}`} onPress={() => retrying.mutate()} />
        <Button variant="outlined" label="Export" isBusy={exporting.isPending} onPress={() => exporting.mutate()} />
        <DiscardButton
          name={item.label}
          title={`Discard your changes to ${item.label}?`}
          message={
            item.baseVersion === 0 ? 'It has never synced, so all of it is removed.' : 'They are only on this phone.'
          }
          onDiscard={() => discardItem(item)}
        />
      </ChipRow>
    </Card>
  );
}
