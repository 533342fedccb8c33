import { format } from 'date-fns/format';
import { strToU8 } from 'fflate';

export const NOTES_FILE_NAME = 'Export notes.txt';

function formatItem({ label, detail }) {
  return `  ${`${label}: ${detail}`.replace(/\s+/g, ' ')}`;
}

function formatFinding({ title, description, items }) {
  return ['', `${title} (${items.length})`, description, ...items.map(formatItem)];
}

/**
 * @param {{project: object, loadedAt: string}} exportData
 * @param {import('./findings.js').Finding[]} findings
 * @returns {Uint8Array} a text file that says what the export lacks and what is unfinished in it
 */
export function writeExportNotes({ project, loadedAt }, findings) {
  const lines = [
    project.name,
    `Exported from Sedgeline on ${format(loadedAt, "MMMM d, yyyy 'at' h:mm a")}.`,
    '',
    findings.length === 0 ? 'Nothing is missing or unfinished.' : 'Check these before you submit the report.',
    ...findings.flatMap(formatFinding),
  ];
  return strToU8(`${lines.join('\r\n')}\r\n`);
}
