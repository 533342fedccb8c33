/** @returns {object} an in-memory fake of `secureStore` or `settingsStore` */
export function createFakeKeyValueStore() {
  const values = new Map();

  return {
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}
