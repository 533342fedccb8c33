import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

/**
 * @param {string} fileName - relative to CONFORMANCE_DATA_DIRECTORY
 * @returns {string} absolute path
 */
export function getConformancePath(fileName) {
  const directory = process.env.CONFORMANCE_DATA_DIRECTORY;
  if (!directory) throw new Error('CONFORMANCE_DATA_DIRECTORY is not set; expected the directory of the outside cases');
  return path.resolve(directory, fileName);
}

/**
 * @param {string} fileName - relative to CONFORMANCE_DATA_DIRECTORY
 * @returns {*} the parsed file
 */
export function readConformanceJson(fileName) {
  return JSON.parse(readFileSync(getConformancePath(fileName), 'utf8'));
}

/**
 * @param {string} fileName - relative to CONFORMANCE_DATA_DIRECTORY
 * @returns {object[]} one object per row, keyed by column header
 */
export function readConformanceCsv(fileName) {
  return Papa.parse(readFileSync(getConformancePath(fileName), 'utf8'), { header: true, skipEmptyLines: true }).data;
}
