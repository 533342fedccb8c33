import { writeFile } from 'node:fs/promises';
import path from 'node:path';

/**
 * Writes PDFs and pdfDocuments.js, which imports them so that Metro bundles them.
 *
 * @param {string} outputDirectory
 * @param {Array<{id: string, title: string, category: string, summary: string, bytes: Uint8Array}>} pdfs
 */
export async function writePdfModule(outputDirectory, pdfs) {
  const imports = [];
  const entries = [];
  for (const [index, { bytes, ...document }] of pdfs.entries()) {
    // Numbered, because Android derives a resource name from the file name and drops most characters.
    const fileName = `document${index}.pdf`;
    await writeFile(path.join(outputDirectory, fileName), bytes);
    imports.push(`import file${index} from './${fileName}';`);
    entries.push(`  { ...${JSON.stringify({ ...document, bundledPath: fileName })}, assetModule: file${index} },`);
  }

  const lines = [...imports, 'export const PDF_DOCUMENTS = [', ...entries, '];', ''];
  await writeFile(path.join(outputDirectory, 'pdfDocuments.js'), lines.join('\n'));
}
