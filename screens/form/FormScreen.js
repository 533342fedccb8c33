import { getTemplate } from '@sedgeline/domain/forms/registry.js';
import { useEffect, useState } from 'react';
import EmptyState from '../../components/ui/EmptyState.js';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder.js';
import Screen from '../../components/ui/Screen.js';
import { useRecord, useRecordStore } from '../../hooks/useRecords.js';
import Form from './Form.js';
import { FormStoreContext } from './formState.js';
import { createFormStore } from './formStore.js';

function FormStoreProvider({ datasheet, fieldId, children }) {
  const recordStore = useRecordStore();
  const [formStore] = useState(() => createFormStore({ datasheet, recordStore }));

  useEffect(() => {
    formStore.getState().reloadIfChanged(datasheet);
  }, [formStore, datasheet]);

  useEffect(() => {
    if (fieldId) formStore.getState().showField(fieldId);
  }, [formStore, fieldId]);

  return <FormStoreContext value={formStore}>{children}</FormStoreContext>;
}

/** Shows any data sheet from its template. Route params: `datasheetId`, and optionally a `fieldId` to scroll to. */
export default function FormScreen({ route }) {
  const { datasheetId, fieldId } = route.params;
  const datasheetQuery = useRecord('datasheet', datasheetId);
  const datasheet = datasheetQuery.data;
  const samplePointQuery = useRecord('samplePoint', datasheet?.samplePointId);
  const samplePoint = samplePointQuery.data;

  if (!datasheet || !samplePoint) {
    return (
      <Screen title="Data sheet">
        <QueryPlaceholder query={datasheet ? samplePointQuery : datasheetQuery} />
      </Screen>
    );
  }
  if (!getTemplate(datasheet.templateVersion)) {
    return (
      <Screen title={samplePoint.label}>
        <EmptyState icon="cellphone-arrow-down" message="This sheet uses a newer form. Update Sedgeline to open it." />
      </Screen>
    );
  }
  return (
    <FormStoreProvider key={datasheetId} datasheet={datasheet} fieldId={fieldId}>
      <Form datasheetId={datasheetId} samplePoint={samplePoint} />
    </FormStoreProvider>
  );
}
