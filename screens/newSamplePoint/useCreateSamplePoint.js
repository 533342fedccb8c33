import { useNavigation } from '@react-navigation/native';
import { useCreateDatasheet } from '../../hooks/useCreateDatasheet.js';
import { useRecordStore } from '../../hooks/useRecords.js';
import { useSubmission } from '../../hooks/useSubmission.js';
import { suggestSite } from '../../location/suggestSite.js';
import { ROUTES } from '../../navigation/routes.js';
import { resolveTemplate } from './formValues.js';

/**
 * Stores a point with its sheet, then replaces the screen with that sheet. An observation point opens by itself.
 *
 * @param {object} options
 * @param {object} options.project
 * @param {object} [options.source] - the sheet that is duplicated or paired
 * @param {() => Promise<{values: object, fix: object}|null>} options.collectEntries - null cancels the creation
 * @returns {{createPoint: () => void, isCreating: boolean, isCreated: boolean}}
 */
export function useCreateSamplePoint({ project, source, collectEntries }) {
  const navigation = useNavigation();
  const recordStore = useRecordStore();
  const createDatasheet = useCreateDatasheet();

  async function planSheet({ formType, chosenSite, sectionIds }, fix) {
    if (source) {
      const { datasheetId, template, samplePoint } = source;
      return { state: samplePoint.state, template, source: { datasheetId, sectionIds } };
    }
    // The suggestion on screen can lag behind the final position.
    const site = chosenSite ?? (await suggestSite(fix, project));
    return { state: site.state === project.state ? null : site.state, template: resolveTemplate(formType, site) };
  }

  /** Resolves to the route that shows the new record. */
  async function storePoint({ values, fix }) {
    const { state, ...sheetPlan } = await planSheet(values, fix);
    const pointFields = {
      projectId: project.id,
      ...fix,
      state,
      label: values.label,
      resourceNames: values.resourceNames,
    };

    if (!sheetPlan.template) {
      const observation = { observationType: values.observationType, note: values.note.trim() || null };
      const samplePoint = await recordStore.createRecord('samplePoint', { ...pointFields, ...observation });
      return { name: ROUTES.samplePoint, params: { samplePointId: samplePoint.id } };
    }

    // One transaction, so that a point is never left without its sheet.
    const datasheet = await recordStore.runTransaction(async (store) => {
      const samplePoint = await store.createRecord('samplePoint', pointFields);
      return createDatasheet({ samplePoint, ...sheetPlan, store });
    });
    return { name: ROUTES.form, params: { datasheetId: datasheet.id } };
  }

  async function submitEntries() {
    const entries = await collectEntries();
    return entries && storePoint(entries);
  }

  const openRecord = (route) => navigation.replace(route.name, route.params);
  const { submit, isBusy, isSubmitted } = useSubmission(submitEntries, openRecord);
  return { createPoint: () => submit(), isCreating: isBusy, isCreated: isSubmitted };
}
