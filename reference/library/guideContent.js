// Large: load this module with `await import()`.
import content from '../../assets/generated/documents/guides.json' with { type: 'json' };

/** `{ styleSheet, pages: [{ id, html, sections }], searchIndex }`, from tools/assets/documents/. */
export const GUIDE_CONTENT = content;
