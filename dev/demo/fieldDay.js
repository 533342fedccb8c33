/** A two-person crew's day on an invented site. Positions are meters east and north of the simulated phone. */
import { identifyTypedPlant } from '@sedgeline/domain/forms/plants/plantIdentities.js';
import { importLayer } from '../../files/importLayer.js';
import { createUplandAnswers, createWetlandAnswers } from '../sampleAnswers.js';
import { SAMPLE_SHEETS } from '../sampleFormAnswers.js';
import { createConflict } from '../testing/sampleConflicts.js';
import { addScenePhoto } from '../testing/samplePhotos.js';
import { addDatasheet, addProject, addSamplePoint } from '../testing/sampleRecords.js';
import { buildLocation, buildPath, buildPolygon } from '../testing/siteGeometry.js';
import { TEST_LOGINS } from '../testLogins.js';
import { addStream, addWetlandA, addWetlandB, PHONE_FIX, RECEIVER_FIX } from './features.js';

const SAMPLING_DATE = '2026-10-06';
const WETLAND_SITE_ANSWERS = { county: 'Albany', samplingDate: SAMPLING_DATE, mlra: '144A' };

const addSamplingDate = (sheet) => ({ ...sheet, answers: { ...sheet.answers, samplingDate: SAMPLING_DATE } });

async function addStudyArea({ store, services }, project) {
  const parcel = {
    type: 'Feature',
    properties: { Name: 'Lease area', Owner: 'Northfield Energy' },
    geometry: buildPolygon(buildPath('-70,-95 62,-95 62,120 -70,120')),
  };
  const file = { name: 'Study area.geojson', uri: `${services.fileSystem.cacheDirectory}study-area.geojson` };
  await services.fileSystem.writeBytes(file.uri, Buffer.from(JSON.stringify(parcel)));

  const layer = await importLayer({ ...services, store }, { projectId: project.id, file });
  await store.updateRecord('project', project.id, { studyAreaId: layer.id });
}

async function addSheet(phone, project, { label, offsetM, resourceName, fix, sheet, photos = [] }) {
  const location = buildLocation(offsetM);
  const pointFields = { ...fix, ...location, label, resourceNames: [resourceName] };
  const samplePoint = await addSamplePoint(phone.store, project, pointFields);

  const answers = { ...sheet.answers, investigators: phone.user.displayName };
  const datasheet = await addDatasheet(phone.store, samplePoint, { status: 'complete', ...sheet, answers });
  for (const photo of photos) await addScenePhoto(phone, datasheet, { ...location, ...photo });
  return datasheet;
}

async function enterLeadWork(phone, project) {
  await addWetlandA(phone.store, project);
  const sharedFields = { resourceName: 'Wetland A', fix: RECEIVER_FIX };

  await addSheet(phone, project, {
    ...sharedFields,
    label: 'SP-1',
    offsetM: [22, 14],
    sheet: { answers: { ...createWetlandAnswers(), ...WETLAND_SITE_ANSWERS } },
    photos: [
      { scene: 'marsh', caption: 'Facing north', bearingDeg: 2 },
      { scene: 'soilPit', caption: 'Soil profile', bearingDeg: null },
    ],
  });
  await addSheet(phone, project, {
    ...sharedFields,
    label: 'SP-2',
    offsetM: [-32, 22],
    sheet: { answers: { ...createUplandAnswers(), ...WETLAND_SITE_ANSWERS } },
    photos: [{ scene: 'forest', caption: 'Vegetation', bearingDeg: 275 }],
  });
}

async function enterStreamWork(phone, project) {
  await addStream(phone.store, project);
  const sharedFields = { resourceName: 'Stream 1', fix: PHONE_FIX };

  await addSheet(phone, project, {
    ...sharedFields,
    label: 'FC-1',
    offsetM: [-22, -56],
    sheet: addSamplingDate(SAMPLE_SHEETS.ohwm),
    photos: [{ scene: 'stream', caption: 'Upstream', bearingDeg: 250 }],
  });
  await addSheet(phone, project, {
    ...sharedFields,
    label: 'FC-2',
    offsetM: [38, -66],
    sheet: addSamplingDate(SAMPLE_SHEETS.stream),
  });
  await addSamplePoint(phone.store, project, {
    ...PHONE_FIX,
    ...buildLocation([-60, -70]),
    label: 'FC-3',
    resourceNames: ['Stream 1'],
    observationType: 'culvert',
    note: '24 in. corrugated steel pipe, perched 6 in.',
  });
}

async function enterUnfinishedWetland(phone, project) {
  await addWetlandB(phone.store, project);
  const unknownSedge = { ...identifyTypedPlant('Carex sp. 1', []), sortIndex: 9, stratum: 'herb', coverPercent: 10 };

  return addSheet(phone, project, {
    label: 'FC-4',
    offsetM: [-34, 86],
    resourceName: 'Wetland B',
    fix: PHONE_FIX,
    sheet: {
      status: 'draft',
      answers: { ...createWetlandAnswers(), ...WETLAND_SITE_ANSWERS, 'plant:9': unknownSedge },
    },
  });
}

/**
 * Enters and syncs Cedar Run Solar. Wetland B is left unfinished: a draft with an unknown sedge, an open conflict and
 * no upland point.
 *
 * @param {object} team - from createTeam
 */
export async function enterFieldDay(team) {
  const leadPhone = await team.addTeammate(TEST_LOGINS.lead);
  const project = await addProject(leadPhone.store);
  await addStudyArea(leadPhone, project);
  await enterLeadWork(leadPhone, project);
  await leadPhone.syncNow();

  const consultantPhone = await team.addTeammate(TEST_LOGINS.consultant);
  await enterStreamWork(consultantPhone, project);
  const draft = await enterUnfinishedWetland(consultantPhone, project);
  await consultantPhone.syncNow();

  await createConflict(team, {
    entity: 'datasheet',
    id: draft.id,
    leadChanges: { answers: { waterTableDepth: 7, slopePercent: 2 } },
    consultantChanges: { answers: { waterTableDepth: 10, landform: 'Swale' } },
  });
}
