/** Turns a conflict's review (see db/conflicts.js) into the texts of its screen. */
import { getFieldValue } from '@sedgeline/domain/records/changes.js';
import { describeField } from '@sedgeline/domain/records/describeField.js';
import { difference, isEqual, uniqBy } from 'es-toolkit';
import { GEOMETRY_KEY, listChangedKeys } from '../../db/conflictFields.js';

/**
 * @param {object} conflict
 * @param {string} userId - the signed-in user's
 * @returns {Array<{side: 'server'|'incoming', name: string, copy: object}>} the user's own copy first
 */
export function listCopies({ serverCopy, incomingCopy }, userId) {
  const getAuthorName = ({ authorId, authorName }) => (authorId === userId ? 'Yours' : (authorName ?? 'Teammate'));
  const server = { side: 'server', name: getAuthorName(serverCopy), copy: serverCopy };
  const incoming = { side: 'incoming', name: getAuthorName(incomingCopy), copy: incomingCopy };

  // One person with two phones.
  if (server.name === incoming.name) {
    return [
      { ...server, name: `${server.name}, synced first` },
      { ...incoming, name: `${incoming.name}, synced second` },
    ];
  }
  return incomingCopy.authorId === userId ? [incoming, server] : [server, incoming];
}

/**
 * @param {object} review
 * @param {object[]} copies - from listCopies
 * @param {object} pointLabels - by sample point id
 * @returns {Array<{key: string, label: string, choices: object[], currentSide: string}>} one entry for each field to
 *   decide. A choice is `{ side, name, text, updatedAt }`; `currentSide` is the one whose value the record has now.
 */
export function listDecisions({ conflict: { entity }, record, fields }, copies, pointLabels) {
  return fields.map((field) => {
    const { label, text: currentText } = describeField({ entity, record, pointLabels }, field.key, field.current.value);
    const choices = copies.map(({ side, name, copy }) => {
      const { text } = describeField({ entity, record: copy.record, pointLabels }, field.key, field[side].value);
      return { side, name, text, updatedAt: field[side].updatedAt };
    });

    const currentSide = copies.find(({ side }) => isEqual(field[side].value, field.current.value))?.side ?? 'current';
    if (currentSide === 'current') {
      choices.push({ side: 'current', name: 'Edited since', text: currentText, updatedAt: record.updatedAt });
    }
    return { key: field.key, label, choices, currentSide };
  });
}

/**
 * @param {object} review
 * @param {object[]} copies - from listCopies
 * @param {object} pointLabels - by sample point id
 * @returns {Array<{key: string, label: string, text: string, name: string}>} the changes that needed no decision
 */
export function listCombinedChanges({ conflict: { entity }, fields }, copies, pointLabels) {
  const contestedKeys = fields.map((field) => field.key);

  const changes = copies.flatMap(({ name, copy }) =>
    difference(listChangedKeys(entity, copy), contestedKeys).map((key) => {
      const value = key === GEOMETRY_KEY ? copy.record : getFieldValue(copy.record, key);
      return { key, name, ...describeField({ entity, record: copy.record, pointLabels }, key, value) };
    }),
  );
  return uniqBy(changes, (change) => change.key);
}
