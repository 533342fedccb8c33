import { copySections, createInitialAnswers } from '@sedgeline/domain/forms/initialAnswers.js';
import { pick } from 'es-toolkit';
import { listRecentSheets } from '../db/recentSheets.js';
import { lookUpSite } from '../reference/siteLookup.js';
import { useRecordStore } from './useRecords.js';
import { useSession } from './useSession.js';

// A copy is made a short walk from its source, so it has the same subregion whichever sections are copied.
const SUBREGION_FIELD_IDS = ['lrr', 'mlra'];

/**
 * The returned function creates a draft with the project's details and the position's county and subregion filled in.
 * `source` names the sections to copy from another sheet of the same template, `answers` take precedence over all of
 * that, `sampledAt` defaults to the point's capture time, and `store` is an open transaction's.
 *
 * @returns {(options: {samplePoint: object, template: object, source?: {datasheetId: string, sectionIds: string[]},
 *   answers?: object, sampledAt?: string, store?: object}) => Promise<object>}
 */
export function useCreateDatasheet() {
  const recordStore = useRecordStore();
  const { user } = useSession();

  return async ({ samplePoint, template, source, answers, sampledAt, store = recordStore }) => {
    const { id: samplePointId, projectId } = samplePoint;
    const sourceSheet = source && (await store.getRecord('datasheet', source.datasheetId));
    const initialAnswers = createInitialAnswers({
      template,
      samplePoint,
      sampledAt,
      userId: user.id,
      userName: user.displayName,
      project: await store.getRecord('project', projectId),
      mappedSite: await lookUpSite(samplePoint),
      previousSheets: await listRecentSheets(store, projectId),
      copiedAnswers: sourceSheet && {
        ...pick(sourceSheet.answers, SUBREGION_FIELD_IDS),
        ...copySections(template, sourceSheet.answers, source.sectionIds),
      },
    });

    const { formType, templateVersion } = template;
    return store.createRecord('datasheet', {
      projectId,
      samplePointId,
      formType,
      templateVersion,
      answers: { ...initialAnswers, ...answers },
    });
  };
}
