import { photoSchema } from '@sedgeline/domain/records/schemas.js';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import TextPromptDialog from '../../components/TextPromptDialog.js';
import Chip from '../../components/ui/Chip.js';
import { spacing } from '../../theme.js';

/**
 * One-tap captions in a scrolling row, after a chip that asks for free text.
 *
 * @param {object} props
 * @param {string|null} props.caption
 * @param {string[]} props.presets
 * @param {Array<string|null>} [props.usedCaptions] - these presets show a check mark
 * @param {(caption: string|null) => void} props.onSelect - pressing the selected preset passes null
 * @param {(caption: string|null) => Promise<*>|void} props.onType - a rejection keeps the typed text in its dialog
 */
export default function CaptionChips({ caption, presets, usedCaptions = [], onSelect, onType }) {
  const [isTyping, setIsTyping] = useState(false);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.chips}
      >
        <Chip icon="pencil-outline" label="Type" aria-label="Type a caption" onPress={() => setIsTyping(true)} />
        {presets.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={preset}
            icon={usedCaptions.includes(preset) ? 'check' : undefined}
            isSelected={preset === caption}
            onPress={() => onSelect(preset === caption ? null : preset)}
          />
        ))}
      </ScrollView>
      {isTyping && (
        <TextPromptDialog
          title="Describe the photo"
          label="Caption"
          multiline
          initialValue={caption ?? ''}
          schema={photoSchema.shape.caption}
          onSubmit={(text) => onType(text || null)}
          onClose={() => setIsTyping(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The row extends over the footer's padding, so that chips scroll to the screen's edge.
  row: { flexGrow: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
