// The list of documents, without their content.
import { PDF_DOCUMENTS as BLANK_FORMS } from '../../assets/generated/blankForms/pdfDocuments.js';
import guideDocuments from '../../assets/generated/documents/catalog.json' with { type: 'json' };
import { PDF_DOCUMENTS as AGENCY_DOCUMENTS } from '../../assets/generated/documents/pdfDocuments.js';

/** Documents with an `assetModule`, which `loadAssetFile` turns into a file. */
export const PDF_DOCUMENTS = [...BLANK_FORMS, ...AGENCY_DOCUMENTS];

/** @type {Array<{id: string, title: string, category: string, summary: string, bundledPath: string}>} */
export const DOCUMENTS = [...guideDocuments, ...PDF_DOCUMENTS];
