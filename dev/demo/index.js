import { addProject } from '../testing/sampleRecords.js';
import { startHeadlessPhone } from '../testing/testPhone.js';
import { TEST_LOGINS } from '../testLogins.js';

/** Enters the demo project on a simulated phone and syncs it, unless the lead already has a project. */
export async function addDemoData(apiBaseUrl) {
  const leadPhone = await startHeadlessPhone(apiBaseUrl, TEST_LOGINS.lead);
  const projects = await leadPhone.store.listRecords('project');

  if (projects.length === 0) {
    await addProject(leadPhone.store);
    await leadPhone.syncNow();
  }
  await leadPhone.close();
}
