import { useNavigation } from '@react-navigation/native';
import { FORM_TYPE_LABELS } from '@sedgeline/domain/records/displayNames.js';
import { formatCount } from '@sedgeline/domain/text.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import Banner from '../../components/ui/Banner.js';
import Button from '../../components/ui/Button.js';
import CheckboxRow from '../../components/ui/CheckboxRow.js';
import RadioRow from '../../components/ui/RadioRow.js';
import RowGroup from '../../components/ui/RowGroup.js';
import Screen from '../../components/ui/Screen.js';
import ScrollContent from '../../components/ui/ScrollContent.js';
import SectionHeading from '../../components/ui/SectionHeading.js';
import { useCreateDatasheet } from '../../hooks/useCreateDatasheet.js';
import { useRecordStore } from '../../hooks/useRecords.js';
import { useSnackbar } from '../../hooks/useSnackbar.js';
import { ROUTES } from '../../navigation/routes.js';
import PlantStrata from './PlantStrata.js';
import { useCopyPlan } from './useCopyPlan.js';

function useAddDatasheet(samplePoint) {
  const navigation = useNavigation();
  const recordStore = useRecordStore();
  const createDatasheet = useCreateDatasheet();

  async function addDatasheet(store, { template, copyAnswers }) {
    // A second tap, or a teammate's sync, can have added this form already.
    const sheets = await store.listRecords('datasheet', { parentId: samplePoint.id });
    const existingSheet = sheets.find((sheet) => sheet.formType === template.formType);
    if (existingSheet) return existingSheet;

    const answers = await copyAnswers(store);
    return createDatasheet({ samplePoint, template, sampledAt: new Date().toISOString(), answers, store });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: (plan) => recordStore.runTransaction((store) => addDatasheet(store, plan)),
  });
  const openSheet = ({ id }) => navigation.replace(ROUTES.form, { datasheetId: id });
  return { addSheet: (plan) => mutate(plan, { onSuccess: openSheet }), isAdding: isPending };
}

/** Takes the result of readSheetOptions as its props, and the screen's `title`. */
export default function AddDatasheetForm({ title, samplePoint, source, choices }) {
  const showSnackbar = useSnackbar();
  const { addSheet, isAdding } = useAddDatasheet(samplePoint);
  const [choice, setChoice] = useState(() => choices.find(({ template }) => template) ?? choices[0]);
  const [showsErrors, setShowsErrors] = useState(false);
  const { template, unavailableMessage } = choice;
  const { parts, plants, togglePart, setStratum, copyAnswers } = useCopyPlan(source, template);

  function submitForm() {
    const unconfirmedCount = plants.filter((plant) => plant.stratumId === null).length;
    setShowsErrors(unconfirmedCount > 0);
    if (unconfirmedCount > 0) {
      showSnackbar({ message: `Choose a stratum for ${formatCount(unconfirmedCount, 'plant')}.` });
    } else addSheet({ template, copyAnswers });
  }

  return (
    <Screen
      title={title}
      subtitle={samplePoint.label}
      footer={<Button icon="plus" label="Add sheet" disabled={!template} isBusy={isAdding} onPress={submitForm} />}
    >
      <ScrollContent>
        <SectionHeading>Form type</SectionHeading>
        <RowGroup role="radiogroup" aria-label="Form type">
          {choices.map((formChoice) => (
            <RadioRow
              key={formChoice.formType}
              label={formChoice.label}
              description={formChoice.description}
              isSelected={formChoice.formType === choice.formType}
              onPress={() => setChoice(formChoice)}
            />
          ))}
        </RowGroup>
        {unavailableMessage && <Banner message={unavailableMessage} />}
        {parts.length > 0 && (
          <>
            <SectionHeading>{`Copy from the ${FORM_TYPE_LABELS[source.formType]}`}</SectionHeading>
            <RowGroup>
              {parts.map(({ id, label, isCopied }) => (
                <CheckboxRow key={id} label={label} isChecked={isCopied} onChange={() => togglePart(id)} />
              ))}
            </RowGroup>
          </>
        )}
        {plants.length > 0 && (
          <PlantStrata template={template} plants={plants} showsErrors={showsErrors} onChange={setStratum} />
        )}
      </ScrollContent>
    </Screen>
  );
}
