import { clsx } from 'clsx';
import { escape, unescape } from 'es-toolkit';
import { marked } from 'marked';

/**
 * @typedef {object} Section
 * @property {string} anchor - with the guide's id it makes the help topic `<id>#<anchor>`
 * @property {string} title
 * @property {Array<string|false>} body - blocks of Markdown or HTML; indentation and false blocks are ignored.
 *   A link's target is a help topic.
 * @property {string} [keywords] - words that rank as if they were in the title
 * @property {boolean} [isEntry] - one item of a long list, drawn as a card
 * @property {boolean} [isRepeated] - another guide has the same passage, so search skips this one
 *
 * @typedef {object} Guide
 * @property {string} id
 * @property {string} title
 * @property {string} category - a key of CATEGORIES in reference/library/categories.js
 * @property {string} summary - one line for the library's list
 * @property {string} source - completes "A digest of", and names the edition
 * @property {string} [caveat] - what was not checked against that source
 * @property {Section[]} sections
 */

const UNINDEXED_ELEMENT = /<(aside|figure|thead)\b.*?<\/\1>/g;
const INLINE_TAG = /<\/?(a|em|strong)\b[^>]*>/g;
const ITEM_BOUNDARY = /<\/tr><tr>|<\/li><li>/g;
const ANY_TAG = /<[^>]+>/g;

/** Keeps "2 in" and "≤ 3" on one line. */
function addNoBreakSpaces(text) {
  return text.replace(/(?<=\d) (?=(?:in|cm|ft|m)\b)|(?<=[≤≥]) /g, '\u00a0');
}

function renderBody(blocks) {
  const markdown = blocks.filter(Boolean).join('\n\n');
  return marked.parse(addNoBreakSpaces(markdown.replace(/^ +/gm, '')));
}

function extractText(html) {
  const text = html
    .replace(UNINDEXED_ELEMENT, '')
    .replace(INLINE_TAG, '')
    .replace(ITEM_BOUNDARY, '; ')
    .replace(ANY_TAG, ' ');
  return unescape(text).replace(/\s+/g, ' ').trim();
}

function renderSection({ anchor, title, isEntry }, bodyHtml) {
  const headingTag = isEntry ? 'h3' : 'h2';
  const heading = `<${headingTag}>${escape(title)}</${headingTag}>`;
  return `<section id="${anchor}" class="${clsx('section', { entry: isEntry })}">${heading}${bodyHtml}</section>`;
}

function renderHeader({ title, source, caveat = '' }) {
  const notice = `A digest of ${source}. It is not the official text. ${caveat}`;
  return `<header><h1>${escape(title)}</h1><p class="source">${escape(notice.trim())}</p></header>`;
}

/**
 * @param {Guide} guide
 * @returns {{html: string, sections: Array<Section & {text: string}>}} the page's body, and each section's plain text
 */
export function renderGuide(guide) {
  const sections = guide.sections.map((section) => {
    const bodyHtml = renderBody(section.body);
    return { ...section, html: renderSection(section, bodyHtml), text: extractText(bodyHtml) };
  });
  return { html: renderHeader(guide) + sections.map((section) => section.html).join(''), sections };
}
