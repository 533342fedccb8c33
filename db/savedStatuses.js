/** The statuses that a user has looked up on a state's plant list. They stay on the phone, and serve every project. */

const getStorageKey = (statusList) => `plantStatuses/${statusList.id}`;

/**
 * @param {object} store - the record store
 * @param {{id: string}} [statusList] - of a plant table field
 * @returns {Promise<Map<string, string>>} statuses by species; empty without a `statusList`
 */
export async function readSavedStatuses(store, statusList) {
  return new Map(statusList && (await store.getLocalValue(getStorageKey(statusList))));
}

/**
 * @param {object} store - the record store
 * @param {{id: string}} statusList
 * @param {{species: string, status: string}} choice
 * @returns {Promise<void>}
 */
export async function saveStatus(store, statusList, { species, status }) {
  const statuses = await readSavedStatuses(store, statusList);
  await store.setLocalValue(getStorageKey(statusList), [...statuses.set(species, status)]);
}
