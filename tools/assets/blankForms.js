import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { listTemplates } from '@sedgeline/domain/forms/registry.js';
import { kebabCase } from 'es-toolkit';
import { writeBlankFormPdf } from '../../formats/pdf/writeSheetsPdf.js';
import { writePdfModule } from './writePdfModule.js';

// A state form has a template for each Corps region in the state, because their plant ratings differ.
function createTitle({ formType, shortTitle, region }) {
  if (formType === 'wetland_regional') return `${shortTitle} wetland sheet`;

  const variantCount = listTemplates().filter((template) => template.shortTitle === shortTitle).length;
  return variantCount > 1 ? `${shortTitle} (${region})` : shortTitle;
}

/**
 * Writes a blank PDF of every form, for the library. It reads the output of the pdfFonts builder.
 *
 * @param {{outputDirectory: string, rootDirectory: string}} options
 */
export async function buildAsset({ outputDirectory, rootDirectory }) {
  const fontArchive = await readFile(path.join(rootDirectory, 'assets/generated/pdfFonts/fonts.zip'));
  const pdfs = listTemplates().map(async (template) => ({
    id: `blank-${kebabCase(template.templateVersion)}`,
    title: createTitle(template),
    category: 'blankSheets',
    summary: 'Blank PDF to print',
    bytes: await writeBlankFormPdf({ template, fontArchive }),
  }));
  await writePdfModule(outputDirectory, await Promise.all(pdfs));
}
