// SQLite, Android and iOS each word a full disk differently, and none of them gives an error code to JavaScript.
const FULL_DISK_PATTERN = /disk is full|ENOSPC|no space left|out of space|enough space/i;

/**
 * @param {Error} error - its `userMessage`, if it has one, is returned as it is
 * @returns {string} text for the user
 */
export function getUserMessage(error) {
  if (error.userMessage) return error.userMessage;
  if (FULL_DISK_PATTERN.test(error.message)) return 'This phone is out of storage. Free some space, then try again.';
  return 'That did not work, and nothing was changed. Try again.';
}
