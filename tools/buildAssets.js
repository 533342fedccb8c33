// `npm run assets`: writes assets/generated/<name>/ for each builder whose inputs have changed.
import path from 'node:path';
import { runBuilders } from './assets/runBuilders.js';

// A builder's module exports `buildAsset({ outputDirectory, agencyDirectory, rootDirectory })`. It is imported only
// when one of its `inputPaths` (files or directories) has changed, so a run with nothing to do is quick.
const BUILDERS = [
  {
    name: 'icons',
    inputPaths: ['tools/assets/icons.js', 'assets/logo.json'],
    importModule: () => import('./assets/icons.js'),
  },
  {
    name: 'plants',
    inputPaths: [
      'tools/assets/plants',
      'assets/data/commonPlants.csv',
      'reference/plantNames.js',
      'reference/plantRecord.js',
      'reference/wordIndex.js',
      'tools/assets/agencyFiles.js',
      'domain/regions.js',
    ],
    usesAgencyData: true,
    importModule: () => import('./assets/plants/index.js'),
  },
  {
    name: 'sites',
    inputPaths: ['tools/assets/sites', 'tools/assets/agencyFiles.js', 'reference/areaIndex.js', 'domain/states.js'],
    usesAgencyData: true,
    importModule: () => import('./assets/sites/index.js'),
  },
  {
    name: 'baseMap',
    inputPaths: ['tools/assets/baseMap'],
    importModule: () => import('./assets/baseMap/index.js'),
  },
  {
    name: 'pdfFonts',
    inputPaths: ['tools/assets/pdfFonts.js', 'formats/pdf/embeddedFont.js'],
    importModule: () => import('./assets/pdfFonts.js'),
  },
  {
    name: 'blankForms',
    inputPaths: [
      'tools/assets/blankForms.js',
      'tools/assets/writePdfModule.js',
      'assets/generated/pdfFonts',
      'formats/pdf',
      'domain',
    ],
    importModule: () => import('./assets/blankForms.js'),
  },
  {
    name: 'documents',
    inputPaths: [
      'tools/assets/documents',
      'tools/assets/agencyFiles.js',
      'tools/assets/writePdfModule.js',
      'domain',
      'reference',
      'package-lock.json',
    ],
    usesAgencyData: true,
    importModule: () => import('./assets/documents/index.js'),
  },
];

const agencyDirectory = process.env.AGENCY_DATA_DIRECTORY;

await runBuilders(BUILDERS, {
  rootDirectory: path.dirname(import.meta.dirname),
  agencyDirectory: agencyDirectory ? path.resolve(agencyDirectory) : null,
  log: console.log,
});
