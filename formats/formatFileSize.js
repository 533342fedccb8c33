import { round } from 'es-toolkit';
import { BYTES_PER_MEGABYTE } from './layers/limits.js';

const BYTES_PER_KILOBYTE = 1024;

/** Formats `byteCount`, such as "12 KB" or "48.5 MB". */
export function formatFileSize(byteCount) {
  if (byteCount < BYTES_PER_MEGABYTE) return `${Math.ceil(byteCount / BYTES_PER_KILOBYTE)} KB`;
  return `${round(byteCount / BYTES_PER_MEGABYTE, 1)} MB`;
}
