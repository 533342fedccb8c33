import { StyleSheet, View } from 'react-native';
import Chip from '../../../components/ui/Chip.js';
import ChipRow from '../../../components/ui/ChipRow.js';
import ListRow from '../../../components/ui/ListRow.js';
import ModalSheet from '../../../components/ui/ModalSheet.js';
import { sizes, spacing } from '../../../theme.js';

const INDICATOR_CODE_PATTERN = /^[A-Z]+\d+$/;

function listChapters(sections) {
  const chapters = [];
  for (const section of sections) {
    if (section.isEntry) chapters.at(-1)?.entries.push(section);
    else chapters.push({ ...section, entries: [] });
  }
  return chapters;
}

/**
 * A guide's sections. Entries are chips, and an indicator's chip shows only its code.
 *
 * @param {object} props
 * @param {Array<{anchor: string, title: string, isEntry?: boolean}>} props.sections
 * @param {(anchor: string) => void} props.onSelect
 */
export default function ContentsSheet({ sections, onSelect, onClose }) {
  return (
    <ModalSheet title="Contents" onClose={onClose}>
      <View>
        {listChapters(sections).map((chapter) => (
          <View key={chapter.anchor}>
            <ListRow title={chapter.title} onPress={() => onSelect(chapter.anchor)} style={styles.chapter} />
            <ChipRow>
              {chapter.entries.map(({ anchor, title }) => (
                <Chip
                  key={anchor}
                  label={INDICATOR_CODE_PATTERN.test(anchor) ? anchor : title}
                  aria-label={title}
                  onPress={() => onSelect(anchor)}
                  style={styles.entry}
                />
              ))}
            </ChipRow>
          </View>
        ))}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  chapter: { minHeight: sizes.touchTarget },
  entry: { minWidth: 52, paddingHorizontal: spacing.sm },
});
