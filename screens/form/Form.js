import { DATASHEET_STATUS_LABELS } from '@sedgeline/domain/records/displayNames.js';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import DiscardPrompt from '../../components/DiscardPrompt.js';
import PhotoSection from '../../components/photos/PhotoSection.js';
import Header from '../../components/ui/Header.js';
import ScrollContent from '../../components/ui/ScrollContent.js';
import { useColors } from '../../hooks/useColors.js';
import { AnchorContext } from './FieldAnchor.js';
import FormActions from './FormActions.js';
import FormBanner from './FormBanner.js';
import FormBody from './FormBody.js';
import { useFormState } from './formState.js';
import FormMenu from './menu/FormMenu.js';
import ProjectDataLoader from './ProjectDataLoader.js';
import ResultsPanel from './results/ResultsPanel.js';
import SectionTabs, { PHOTOS_TAB } from './SectionTabs.js';

function FormHeader({ samplePoint }) {
  const subtitle = useFormState(
    ({ template, datasheet }) => `${template.shortTitle} · ${DATASHEET_STATUS_LABELS[datasheet.status]}`,
  );
  return <Header title={samplePoint.label} subtitle={subtitle} actions={<FormMenu samplePoint={samplePoint} />} />;
}

function TabContent({ projectId, datasheetId }) {
  const showsPhotos = useFormState((state) => state.sectionId === PHOTOS_TAB.id);
  if (!showsPhotos) return <FormBody />;

  // As on the server, a lock does not cover photos: a sheet can sync and lock while its author is still at the pit.
  return (
    <ScrollContent>
      <PhotoSection projectId={projectId} parentId={datasheetId} />
    </ScrollContent>
  );
}

function UnsavedEntriesPrompt() {
  const isDirty = useFormState((state) => state.saveError !== null && Object.keys(state.unsavedChanges).length > 0);
  return <DiscardPrompt isDirty={isDirty} />;
}

/** The layout of an open sheet. Each part subscribes to the state that it shows, so an edit does not render this. */
function Form({ datasheetId, samplePoint }) {
  const colors = useColors();
  const [anchors] = useState(() => new Map());

  // A Portal renders inside the nearest host. With a host here, sheets and dialogs can use the form's hooks.
  return (
    <AnchorContext value={anchors}>
      <Portal.Host>
        <View style={[styles.screen, { backgroundColor: colors.background }]}>
          <FormHeader samplePoint={samplePoint} />
          <SectionTabs />
          <FormBanner samplePoint={samplePoint} />
          <ResultsPanel footer={<FormActions pointLabel={samplePoint.label} />}>
            <TabContent projectId={samplePoint.projectId} datasheetId={datasheetId} />
          </ResultsPanel>
        </View>
        <ProjectDataLoader datasheetId={datasheetId} samplePoint={samplePoint} />
        <UnsavedEntriesPrompt />
      </Portal.Host>
    </AnchorContext>
  );
}

export default memo(Form);

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
