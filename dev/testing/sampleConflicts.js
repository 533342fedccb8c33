import { TEST_LOGINS } from '../testLogins.js';

/**
 * Edits one synced record on two phones, then syncs both. The consultant edits later and syncs second.
 *
 * @param {{addTeammate: Function}} team - from createTeam or setUpScreenTest
 * @param {{entity: string, id: string, leadChanges: object, consultantChanges: object}} edits
 */
export async function createConflict(team, { entity, id, leadChanges, consultantChanges }) {
  const leadPhone = await team.addTeammate(TEST_LOGINS.lead);
  const consultantPhone = await team.addTeammate(TEST_LOGINS.consultant);

  await leadPhone.store.updateRecord(entity, id, leadChanges);
  await leadPhone.syncNow();
  await consultantPhone.store.updateRecord(entity, id, consultantChanges);
  await consultantPhone.syncNow();
}
