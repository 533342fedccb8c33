import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useCreateDatasheet } from '../../hooks/useCreateDatasheet.js';
import { useRecordStore } from '../../hooks/useRecords.js';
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
  // A second tap can arrive before the render that disables the button.
  const isLockedRef = useRef(false);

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

  const creation = useMutation({
    async mutationFn() {
      const entries = await collectEntries();
      return entries && storePoint(entries);
    },
    onSettled(route) {
      isLockedRef.current = Boolean(route);
    },
  });
  const nextRoute = creation.data;
  const isCreated = Boolean(nextRoute);

  function createPoint() {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    creation.mutate();
  }

  // Leaves in an effect, so that DiscardPrompt has already stopped guarding the screen.
  useEffect(() => {
    if (nextRoute) navigation.replace(nextRoute.name, nextRoute.params);
  }, [navigation, nextRoute]);

  return { createPoint, isCreating: creation.isPending || isCreated, isCreated };
}
