/** @returns {object} a fake `keepAwake`; `isActive()` says whether the screen is being kept on */
export function createFakeKeepAwake() {
  const activeTags = new Set();

  return {
    isActive: () => activeTags.size > 0,
    async activate(tag) {
      activeTags.add(tag);
    },
    async deactivate(tag) {
      activeTags.delete(tag);
    },
  };
}
