/**
 * What a user can do on a phone. Each action takes `{ simulation, phone, choice, secondChoice }`, and does nothing when
 * it has no target. They ignore locks and roles, which is how the server comes to refuse items.
 */
import { getFieldValue } from '@sedgeline/domain/records/changes.js';
import { without } from 'es-toolkit';
import { addPhoto, buildTriangle } from '../../../dev/testing/sampleRecords.js';
import { listRefusedItems, TWO_YEARS_MS } from '../support/team.js';
import { addSharedProject, addSite, LEAD_PHONE_COUNT, MEMBER_LOGINS } from './simulation.js';

const ANSWER_PATHS = ['answers.firstNote', 'answers.secondNote', 'answers.thirdNote'];
const NAME_FIELDS = { project: 'name', samplePoint: 'label', feature: 'name', photo: 'caption' };
const CONFLICT_SIDES = ['server', 'incoming', 'current'];
const CLOCK_OFFSETS_MS = [0, 90_000, -90_000, TWO_YEARS_MS, -TWO_YEARS_MS];

const selectOne = (candidates, choice) => candidates[choice % candidates.length];
const getLeadStore = ({ simulation, secondChoice }) => simulation.phones[secondChoice % LEAD_PHONE_COUNT].store;

/** Returns `{ entity, record }` for one of the phone's writable records that match, or `{}`. */
async function selectRecord({ simulation, phone: { store }, choice }, isMatch) {
  const readOnlyIds = (await store.listReadOnlyProjects()).map((project) => project.id);
  const candidates = [];
  for (const { entity, id } of simulation.records) {
    const record = await store.getRecord(entity, id);
    if (record && !readOnlyIds.includes(record.projectId) && isMatch(entity, record)) {
      candidates.push({ entity, record });
    }
  }
  return selectOne(candidates, choice) ?? {};
}

async function selectByEntity(context, expectedEntity) {
  return (await selectRecord(context, (entity) => entity === expectedEntity)).record;
}

function recordSheetView(simulation, sheet) {
  if (sheet.status === 'complete') simulation.completedSheets.push(sheet);
}

async function updateSheet({ simulation, phone }, sheet, changeSet) {
  recordSheetView(simulation, await phone.store.updateRecord('datasheet', sheet.id, changeSet));
}

async function replaceAnswer(context, value) {
  const { simulation, secondChoice } = context;
  const sheet = await selectByEntity(context, 'datasheet');
  if (!sheet) return;

  const path = selectOne(ANSWER_PATHS, secondChoice);
  await updateSheet(context, sheet, { [path]: value });
  simulation.replacedValues.add(getFieldValue(sheet, path));
  if (value !== null) simulation.entries.push({ sheetId: sheet.id, path, value });
}

function recordDiscardedItem(simulation, item) {
  for (const value of Object.values(item.changes)) simulation.replacedValues.add(value);
}

export const editAnswer = (context) => replaceAnswer(context, `value ${context.simulation.entries.length}`);

export const clearAnswer = (context) => replaceAnswer(context, null);

export const createProject = (context) => addSharedProject(context.simulation, getLeadStore(context));

export async function createSheet(context) {
  const project = await selectByEntity(context, 'project');
  const isFilled = selectOne([true, true, false], context.secondChoice);
  if (project) await addSite(context.simulation, context.phone.store, project, isFilled);
}

export async function attachPhoto(context) {
  const sheet = await selectByEntity(context, 'datasheet');
  if (sheet) context.simulation.records.push({ entity: 'photo', id: (await addPhoto(context.phone, sheet)).id });
}

export async function renameRecord(context) {
  const { entity, record } = await selectRecord(context, (candidateEntity) => candidateEntity in NAME_FIELDS);
  if (record) {
    await context.phone.store.updateRecord(entity, record.id, { [NAME_FIELDS[entity]]: `N-${context.secondChoice}` });
  }
}

export async function reshapeFeature(context) {
  const feature = await selectByEntity(context, 'feature');
  const coordinates = buildTriangle((context.secondChoice + 1) / 10_000);
  if (feature) await context.phone.store.updateRecord('feature', feature.id, { coordinates });
}

export async function deleteRecord(context) {
  const { entity, record } = await selectRecord(context, (candidateEntity, candidate) => !candidate.deleted);
  if (record) await context.phone.store.deleteRecord(entity, record.id);
}

export async function restoreRecord(context) {
  const { entity, record } = await selectRecord(context, (candidateEntity, candidate) => candidate.deleted);
  if (record) await context.phone.store.restoreRecord(entity, record.id);
}

export async function completeSheet(context) {
  const { record: sheet } = await selectRecord(context, (entity, record) => record.status === 'draft');
  if (sheet) await updateSheet(context, sheet, { status: 'complete', completedAt: new Date().toISOString() });
}

export async function reopenSheet(context) {
  const { record: sheet } = await selectRecord(context, (entity, record) => record.status === 'synced_locked');
  if (sheet) await updateSheet(context, sheet, { status: 'draft' });
}

export async function resolveConflict({ simulation, phone: { store }, choice, secondChoice }) {
  const review = selectOne(await store.listOpenConflicts(), choice);
  if (!review?.isReady) return;

  const { conflict, fields } = review;
  const picks = Object.fromEntries(
    fields.map(({ key }, index) => [key, selectOne(CONFLICT_SIDES, secondChoice + index)]),
  );
  await store.resolveConflict(conflict.id, picks);

  for (const field of fields) {
    const shownValues = CONFLICT_SIDES.map((side) => field[side].value);
    for (const value of without(shownValues, field[picks[field.key]].value)) simulation.replacedValues.add(value);
  }
  recordSheetView(simulation, await store.getRecord(conflict.entity, conflict.entityId));
}

export const acceptMerges = ({ phone }) => phone.store.acceptMerges();

export async function retryItem({ phone, choice }) {
  const item = selectOne(await listRefusedItems(phone), choice);
  if (item) await phone.store.retryRefusedItems([item.id]);
}

export async function discardItem({ simulation, phone, choice }) {
  const item = selectOne(await listRefusedItems(phone), choice);
  if (!item) return;

  await phone.store.discardRefusedItem(item.id);
  recordDiscardedItem(simulation, item);
}

export async function discardProject({ simulation, phone: { store }, choice }) {
  const project = selectOne(await store.listReadOnlyProjects(), choice);
  if (!project) return;

  for (const { sheetId, path, value } of simulation.entries) {
    const sheet = await store.getRecord('datasheet', sheetId);
    if (sheet?.projectId === project.id && getFieldValue(sheet, path) === value) simulation.replacedValues.add(value);
  }
  await store.discardReadOnlyProject(project.id);
}

export async function toggleMember(context) {
  const store = getLeadStore(context);
  const project = await selectByEntity({ ...context, phone: { store } }, 'project');
  const { email } = selectOne(MEMBER_LOGINS, context.secondChoice);

  const member = (await store.listMembers(project.id)).find((candidate) => candidate.email === email);
  const isMember = member !== undefined && member.state !== 'pendingRemoval';
  await (isMember ? store.removeMember(project.id, email) : store.addMember(project.id, email));
}

export function skewClock({ phone, choice }) {
  phone.clockOffsetMs = selectOne(CLOCK_OFFSETS_MS, choice);
}
