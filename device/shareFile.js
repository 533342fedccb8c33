import { shareAsync } from 'expo-sharing';

/**
 * Opens the system's share sheet.
 *
 * @param {string} uri - one `file://` URI
 * @param {{mimeType: string, title: string}} options
 */
export async function shareFile(uri, { mimeType, title }) {
  await shareAsync(uri, { mimeType, dialogTitle: title });
}
