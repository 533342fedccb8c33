import { getTemplate } from '@sedgeline/domain/forms/registry.js';
import EmptyState from '../../components/ui/EmptyState.js';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder.js';
import Screen from '../../components/ui/Screen.js';
import { useNextLabel } from '../../hooks/useNextLabel.js';
import { useRecord, useRecords } from '../../hooks/useRecords.js';
import NewSamplePointForm from './NewSamplePointForm.js';

const MODE_TITLES = { duplicate: 'Duplicate point', pairedUpland: 'Paired upland point' };

/** Loads what the form starts from. With `sourceDatasheetId`, the new point's sheet can copy sections of that one. */
export default function NewSamplePointScreen({ route }) {
  const { projectId, sourceDatasheetId, mode } = route.params;
  const title = MODE_TITLES[mode] ?? 'New sample point';
  const nextLabel = useNextLabel(projectId);
  const projectQuery = useRecord('project', projectId);
  const samplePointsQuery = useRecords('samplePoint', { projectId });
  const sourceSheetQuery = useRecord('datasheet', sourceDatasheetId);
  const sourcePointQuery = useRecord('samplePoint', sourceSheetQuery.data?.samplePointId);

  const sourceQueries = sourceDatasheetId ? [sourceSheetQuery, sourcePointQuery] : [];
  const pendingQuery = [projectQuery, samplePointsQuery, ...sourceQueries].find((query) => !query.data);
  if (pendingQuery || nextLabel === null) {
    return (
      <Screen title={title}>
        <QueryPlaceholder query={pendingQuery ?? { isPending: true }} />
      </Screen>
    );
  }

  const source = sourceDatasheetId && {
    mode,
    datasheetId: sourceDatasheetId,
    samplePoint: sourcePointQuery.data,
    template: getTemplate(sourceSheetQuery.data.templateVersion),
  };
  if (source && !source.template) {
    return (
      <Screen title={title}>
        <EmptyState icon="update" message="This sheet uses a newer form. Update Sedgeline to copy it." />
      </Screen>
    );
  }

  return (
    <NewSamplePointForm
      title={title}
      project={projectQuery.data}
      samplePoints={samplePointsQuery.data}
      nextLabel={nextLabel}
      source={source}
    />
  );
}
