import { getKindChanges } from '@sedgeline/domain/features/drawing/draft.js';
import { setDraftFields } from '@sedgeline/domain/features/drawing/draftEdits.js';
import { StyleSheet } from 'react-native';
import Card from '../../../components/ui/Card.js';
import Chip from '../../../components/ui/Chip.js';
import { shadows, spacing } from '../../../theme.js';

const SHORT_KIND_LABELS = {
  wetland_boundary: 'Wetland',
  stream_centerline: 'Stream',
  ohwm_line: 'OHWM',
  other: 'Other',
};

/** Sets the type of the new feature of `session` before its first point, so that its flags get the right labels. */
export default function KindChooser({ session, features }) {
  function changeKind(kind) {
    session.updateDraft((draft) => setDraftFields(draft, getKindChanges(session.feature, kind, features)));
  }

  return (
    <Card role="radiogroup" aria-label="What to draw" style={styles.card}>
      {Object.entries(SHORT_KIND_LABELS).map(([kind, label]) => (
        <Chip
          key={kind}
          role="radio"
          label={label}
          isSelected={kind === session.feature.kind}
          onPress={() => changeKind(kind)}
          style={styles.option}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...shadows.floating, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, padding: spacing.xs },
  option: { flexGrow: 1, paddingHorizontal: spacing.xs, borderWidth: 0 },
});
