import { useState } from 'react';
import Button from '../../components/ui/Button.js';
import Screen from '../../components/ui/Screen.js';
import { PROJECT_CONTENT_IDS, SELECTION_CONTENT_IDS } from '../../formats/export/contents.js';
import { useRecord } from '../../hooks/useRecords.js';
import ExportOptions from './ExportOptions.js';
import ExportProgress from './ExportProgress.js';
import ExportResult from './ExportResult.js';
import StartButton from './StartButton.js';
import { useExport } from './useExport.js';

/** Exports the project `projectId`, or with `datasheetIds` those sheets. */
export default function ExportScreen({ route }) {
  const { projectId } = route.params;
  const { data: project } = useRecord('project', projectId);
  const [datasheetIds, setDatasheetIds] = useState(route.params.datasheetIds ?? null);
  const [projectContentIds, setProjectContentIds] = useState(PROJECT_CONTENT_IDS);
  const [selectionContentIds, setSelectionContentIds] = useState(SELECTION_CONTENT_IDS);

  const request = { projectId, datasheetIds, contentIds: datasheetIds ? selectionContentIds : projectContentIds };
  const task = useExport(request);
  const headerProps = { title: 'Export', subtitle: project?.name };

  if (task.isRunning) {
    return (
      <Screen {...headerProps}>
        <ExportProgress progress={task.progress} onCancel={task.cancel} />
      </Screen>
    );
  }
  if (task.result) {
    return (
      <Screen {...headerProps} footer={<Button label="Share again" icon="export-variant" onPress={task.shareAgain} />}>
        <ExportResult projectId={projectId} result={task.result} onRestart={task.reset} />
      </Screen>
    );
  }
  return (
    <Screen
      {...headerProps}
      footer={<StartButton request={request} errorMessage={task.errorMessage} onPress={task.start} />}
    >
      <ExportOptions
        request={request}
        onChangeSheets={setDatasheetIds}
        onChangeContents={datasheetIds ? setSelectionContentIds : setProjectContentIds}
      />
    </Screen>
  );
}
