import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/ui/AppText.js';
import Badge from '../../components/ui/Badge.js';
import Icon from '../../components/ui/Icon.js';
import ListRow from '../../components/ui/ListRow.js';
import ModalSheet from '../../components/ui/ModalSheet.js';
import RowGroup from '../../components/ui/RowGroup.js';
import { ROUTES } from '../../navigation/routes.js';
import { spacing } from '../../theme.js';
import PagedRows from './PagedRows.js';

const ROUTE_BUILDERS = {
  datasheet: ({ id, fieldId }) => [ROUTES.form, { datasheetId: id, fieldId }],
  samplePoint: ({ id }) => [ROUTES.samplePoint, { samplePointId: id }],
  feature: ({ id }) => [ROUTES.feature, { featureId: id }],
  conflict: ({ id }) => [ROUTES.conflictReview, { conflictId: id }],
  mapLayer: ({ projectId }) => [ROUTES.mapLayers, { projectId }],
};

function FindingRow({ finding: { title, description, items, isOmission }, onPress }) {
  const trailing = (
    <View style={styles.trailing}>
      <Badge tone={isOmission ? 'error' : 'warning'} label={String(items.length)} />
      <Icon name="chevron-right" color="textSecondary" />
    </View>
  );
  return (
    <ListRow
      aria-label={`${title}: ${items.length}`}
      accessibilityHint={description}
      title={title}
      subtitle={description}
      trailing={trailing}
      onPress={onPress}
    />
  );
}

/** One row for each of `findings`. A row opens a list of its records, which is open again on return from one. */
export default function FindingList({ projectId, findings }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [openId, setOpenId] = useState(null);
  const openFinding = findings.find(({ id }) => id === openId);

  function renderItem({ label, detail, link }, index) {
    const openRecord = () => navigation.navigate(...ROUTE_BUILDERS[link.entity]({ ...link, projectId }));
    return <ListRow key={index} title={label} subtitle={detail} onPress={openRecord} />;
  }

  return (
    <>
      <RowGroup>
        {findings.map((finding) => (
          <FindingRow key={finding.id} finding={finding} onPress={() => setOpenId(finding.id)} />
        ))}
      </RowGroup>
      {openFinding && isFocused && (
        <ModalSheet title={openFinding.title} onClose={() => setOpenId(null)}>
          <AppText color="textSecondary">{openFinding.description}</AppText>
          <PagedRows items={openFinding.items} renderItem={renderItem} />
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
