import { getDocumentAsync } from 'expo-document-picker';

/**
 * Opens the system's file picker. It offers every type, because neither system has types for most GIS formats.
 *
 * @returns {Promise<{uri: string, name: string, byteCount: number}|null>} a copy in the cache, or null when canceled
 */
export async function pickDocument() {
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (canceled) return null;

  const [{ uri, name, size }] = assets;
  return { uri, name, byteCount: size };
}
