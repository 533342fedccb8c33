import { randomUUID } from 'node:crypto';
import { createFakeFileSystem } from '../../../dev/fakes/fileSystem.js';
import { openNodeDatabase } from '../../../dev/testing/openNodeDatabase.js';
import { addDatasheet, addProject, addSamplePoint } from '../../../dev/testing/sampleRecords.js';
import { createRecordFiles } from '../../../files/recordFiles.js';
import { openUserDatabase } from '../../connection.js';
import { createRecordStore } from '../../recordStore.js';

export const USER = { id: 'user-1', email: 'lead@example.com', displayName: 'Project Lead' };

/** Opens a record store with no server behind it. */
export async function openStore(filePath = ':memory:') {
  const services = { createId: randomUUID, fileSystem: createFakeFileSystem() };
  const database = await openUserDatabase(() => openNodeDatabase(filePath), USER.id);
  const recordFiles = createRecordFiles(services.fileSystem, USER.id);
  const store = createRecordStore(database, { ...services, user: USER, getNow: () => new Date(), recordFiles });
  return { database, services, store };
}

/** Opens a store that holds one unsynced project, point and sheet. */
export async function openSeededStore(filePath) {
  const phone = await openStore(filePath);
  const project = await addProject(phone.store);
  const point = await addSamplePoint(phone.store, project);
  const sheet = await addDatasheet(phone.store, point);
  return { ...phone, project, point, sheet };
}
