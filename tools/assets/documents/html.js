// Blocks for the body of a guide's section. Each returns one line of HTML, which Markdown passes through.
import { clsx } from 'clsx';
import { escape } from 'es-toolkit';

function renderCell(tagName, cell) {
  const { text, isHighlighted, isCode } = typeof cell === 'object' ? cell : { text: cell };
  const className = clsx({ number: typeof text === 'number', highlighted: isHighlighted, code: isCode });
  return `<${tagName}${className && ` class="${className}"`}>${escape(String(text))}</${tagName}>`;
}

function renderRow(tagName, cells) {
  return `<tr>${cells.map((cell) => renderCell(tagName, cell)).join('')}</tr>`;
}

/**
 * @param {string[]} headers
 * @param {Array<Array<string|number|{text: string|number, isHighlighted?: boolean, isCode?: boolean}>>} rows - plain text
 * @returns {string}
 */
export function renderTable(headers, rows) {
  const body = rows.map((cells) => renderRow('td', cells)).join('');
  return `<div class="table"><table><thead>${renderRow('th', headers)}</thead><tbody>${body}</tbody></table></div>`;
}

/**
 * @param {Array<{label: string, isStrong?: boolean}>} tags
 * @returns {string}
 */
export function renderTags(tags) {
  const items = tags.map(
    ({ label, isStrong }) => `<span class="${clsx('tag', { strong: isStrong })}">${escape(label)}</span>`,
  );
  return `<p class="tags">${items.join(' ')}</p>`;
}

/**
 * @param {Array<{label: string, topic: string, detail?: string}>} links - `topic` is `<documentId>#<anchor>`
 * @returns {string} a list of rows, each large enough to tap
 */
export function renderLinks(links) {
  const items = links.map(({ label, topic, detail }) => {
    const detailHtml = detail ? ` <small>${escape(detail)}</small>` : '';
    return `<li><a href="${topic}"><span>${escape(label)}${detailHtml}</span></a></li>`;
  });
  return `<ul class="links">${items.join('')}</ul>`;
}
