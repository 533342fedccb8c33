/**
 * @param {string} topic - `<documentId>` or `<documentId>#<anchor>`
 * @returns {{documentId: string, anchor: string|null}}
 */
export function parseTopic(topic) {
  const [documentId, anchor = null] = topic.split('#');
  return { documentId, anchor };
}

/**
 * @param {string} documentId
 * @returns {Promise<{html: string, styleSheet: string, sections: Array<{anchor, title, isEntry}>}|null>}
 */
export async function loadGuide(documentId) {
  const { GUIDE_CONTENT } = await import('./guideContent.js');
  const page = GUIDE_CONTENT.pages.find(({ id }) => id === documentId);
  return page ? { ...page, styleSheet: GUIDE_CONTENT.styleSheet } : null;
}
