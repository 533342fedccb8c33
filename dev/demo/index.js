import { createTeam } from '../testing/testPhone.js';
import { enterFieldDay } from './fieldDay.js';

/** Enters the demo project on simulated phones and syncs it, unless the lead already has a project. */
export async function addDemoData(apiBaseUrl) {
  const team = createTeam(apiBaseUrl);
  const projects = await team.seed((store) => store.listRecords('project'));
  if (projects.length === 0) await enterFieldDay(team);
  await team.close();
}
