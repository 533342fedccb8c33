import { useNavigation } from '@react-navigation/native';
import { createOptions } from '@sedgeline/domain/forms/fieldBuilders.js';
import { REGION_NAMES } from '@sedgeline/domain/regions.js';
import { useState } from 'react';
import ActionMenu from '../../../components/ui/ActionMenu.js';
import OptionSheet from '../../../components/ui/OptionSheet.js';
import { useProjectAccess } from '../../../hooks/useRecords.js';
import { ROUTES } from '../../../navigation/routes.js';
import { useFormState, useIsReadOnly } from '../formState.js';
import RegionChangeDialog from './RegionChangeDialog.js';
import { useDeleteAction } from './useDeleteAction.js';

const REGION_OPTIONS = createOptions(REGION_NAMES);

/** The header's menu of actions on the sheet and its point. */
export default function FormMenu({ samplePoint }) {
  const { id: samplePointId, projectId } = samplePoint;
  const navigation = useNavigation();
  const template = useFormState((state) => state.template);
  const datasheetId = useFormState((state) => state.datasheet.id);
  const canEdit = !useIsReadOnly();
  const canAddRecords = !useProjectAccess(projectId).isReadOnly;
  const deleteAction = useDeleteAction(samplePoint);
  const [isChoosingRegion, setIsChoosingRegion] = useState(false);
  const [newRegion, setNewRegion] = useState(null);

  const addPoint = (mode) =>
    navigation.push(ROUTES.newSamplePoint, { projectId, sourceDatasheetId: datasheetId, mode });
  const actions = [
    canAddRecords &&
      template.pairsWithUpland && {
        icon: 'terrain',
        label: 'Add paired upland point',
        onPress: () => addPoint('pairedUpland'),
      },
    canAddRecords && { icon: 'content-copy', label: 'Duplicate point', onPress: () => addPoint('duplicate') },
    canAddRecords && {
      icon: 'file-plus-outline',
      label: 'Add a data sheet',
      description: 'Another form at this point',
      onPress: () => navigation.navigate(ROUTES.addDatasheet, { samplePointId }),
    },
    canEdit &&
      template.canChangeRegion && {
        icon: 'map-outline',
        label: 'Change region',
        description: template.shortTitle,
        onPress: () => setIsChoosingRegion(true),
      },
    {
      icon: 'map-marker-outline',
      label: 'Point details',
      onPress: () => navigation.navigate(ROUTES.samplePoint, { samplePointId }),
    },
    {
      icon: 'export-variant',
      label: 'Export',
      onPress: () => navigation.navigate(ROUTES.export, { projectId, datasheetIds: [datasheetId] }),
    },
    deleteAction,
  ];

  return (
    <>
      <ActionMenu title={samplePoint.label} actions={actions} />
      {isChoosingRegion && (
        <OptionSheet
          title="Corps region"
          options={REGION_OPTIONS}
          value={template.region}
          onChange={(region) => setNewRegion(region === template.region ? null : region)}
          onClose={() => setIsChoosingRegion(false)}
        />
      )}
      {newRegion && <RegionChangeDialog region={newRegion} onClose={() => setNewRegion(null)} />}
    </>
  );
}
