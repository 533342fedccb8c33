import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pick } from 'es-toolkit';
import MiniSearch from 'minisearch';
import { INDEX_OPTIONS } from '../../../reference/library/indexOptions.js';
import { writePdfModule } from '../writePdfModule.js';
import { readAgencyPdfs } from './agencyPdfs.js';
import { GUIDES } from './guides/index.js';
import { renderGuide } from './renderGuide.js';

const GUIDES_FILE_NAME = 'guides.json';

// A web view cannot see the app's fonts, so the style sheet embeds them.
const FONT_FILES = {
  500: 'node_modules/@expo-google-fonts/manrope/500Medium/Manrope_500Medium.ttf',
  700: 'node_modules/@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf',
};

// All but < and >, which Manrope draws too small to read as limits.
const FONT_UNICODE_RANGE = 'U+0-3B, U+3D, U+3F-FFFF';

async function readStyleSheet(rootDirectory) {
  const rules = [await readFile(path.join(rootDirectory, 'tools/assets/documents/reader.css'), 'utf8')];
  for (const [weight, fontPath] of Object.entries(FONT_FILES)) {
    const data = await readFile(path.join(rootDirectory, fontPath), 'base64');
    const descriptors = `font-family: Manrope; font-weight: ${weight}; unicode-range: ${FONT_UNICODE_RANGE};`;
    rules.push(`@font-face { ${descriptors} src: url(data:font/ttf;base64,${data}); }`);
  }
  return rules.join('\n');
}

function listPassages(guide) {
  return guide.sections
    .filter((section) => !section.isRepeated)
    .map((section) => ({ ...section, topic: `${guide.id}#${section.anchor}`, documentTitle: guide.title }));
}

function createPage({ id, html, sections }) {
  return { id, html, sections: sections.map((section) => pick(section, ['anchor', 'title', 'isEntry'])) };
}

function createCatalogEntry(guide) {
  return { ...pick(guide, ['id', 'title', 'category', 'summary']), bundledPath: GUIDES_FILE_NAME };
}

/**
 * Writes catalog.json (the list of guides), guides.json (their pages and search index) and the agencies' PDFs.
 *
 * @param {{outputDirectory: string, rootDirectory: string, agencyDirectory: string|null}} options
 */
export async function buildAsset({ outputDirectory, rootDirectory, agencyDirectory }) {
  const guides = GUIDES.map((guide) => ({ ...guide, ...renderGuide(guide) }));
  const searchIndex = new MiniSearch(INDEX_OPTIONS);
  searchIndex.addAll(guides.flatMap(listPassages));
  const content = { styleSheet: await readStyleSheet(rootDirectory), pages: guides.map(createPage), searchIndex };

  await writeFile(path.join(outputDirectory, 'catalog.json'), JSON.stringify(guides.map(createCatalogEntry)));
  await writeFile(path.join(outputDirectory, GUIDES_FILE_NAME), JSON.stringify(content));
  await writePdfModule(outputDirectory, await readAgencyPdfs(agencyDirectory));
}
