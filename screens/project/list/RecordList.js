import { normalizeLabel } from '@sedgeline/domain/labels.js';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Banner from '../../../components/ui/Banner.js';
import ContentList from '../../../components/ui/ContentList.js';
import EmptyState from '../../../components/ui/EmptyState.js';
import SectionHeading from '../../../components/ui/SectionHeading.js';
import { spacing } from '../../../theme.js';
import FeatureRow from './FeatureRow.js';
import ListFilter from './ListFilter.js';
import { buildListItems, findDuplicateLabels } from './listItems.js';
import ResourceHeading from './ResourceHeading.js';
import SamplePointRow from './SamplePointRow.js';

const MAX_NAMED_DUPLICATE_COUNT = 5;

function describeDuplicates(labels) {
  const namedLabels = labels.slice(0, MAX_NAMED_DUPLICATE_COUNT).join(', ');
  const otherCount = labels.length - MAX_NAMED_DUPLICATE_COUNT;
  return `Used more than once: ${namedLabels}${otherCount > 0 ? ` and ${otherCount} more` : ''}. Rename one of each.`;
}

/** The List tab's rows, under its search and filters. */
export default function RecordList({ projectId, samplePoints, features }) {
  const [filter, setFilter] = useState({ query: '', status: null, isGrouped: false });

  const items = useMemo(() => buildListItems({ samplePoints, features }, filter), [samplePoints, features, filter]);
  const duplicateLabels = useMemo(() => findDuplicateLabels(samplePoints.map(({ label }) => label)), [samplePoints]);
  const duplicateNames = useMemo(() => findDuplicateLabels(features.map(({ name }) => name)), [features]);
  const duplicates = [...duplicateLabels.values(), ...duplicateNames.values()];

  function renderItem({ item: { type, title, name, record } }) {
    switch (type) {
      case 'heading':
        return <SectionHeading>{title}</SectionHeading>;
      case 'resource':
        return <ResourceHeading projectId={projectId} name={name} projectFeatures={features} />;
      case 'feature':
        return <FeatureRow feature={record} isDuplicate={duplicateNames.has(normalizeLabel(record.name))} />;
      default:
        return <SamplePointRow samplePoint={record} isDuplicate={duplicateLabels.has(normalizeLabel(record.label))} />;
    }
  }

  return (
    <ContentList
      data={items}
      renderItem={renderItem}
      getItemType={(item) => item.type}
      ListHeaderComponent={
        <View style={styles.header}>
          {duplicates.length > 0 && <Banner message={describeDuplicates(duplicates)} />}
          <ListFilter filter={filter} onChange={(changes) => setFilter({ ...filter, ...changes })} />
        </View>
      }
      ListEmptyComponent={<EmptyState icon="magnify" message="Nothing matches. Change the search or the filter." />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});
