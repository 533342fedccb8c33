// Large: load this module with `await import()`.
import { partition } from 'es-toolkit';
import MiniSearch from 'minisearch';
import { searchPlants } from '../plantSearch.js';
import { GUIDE_CONTENT } from './guideContent.js';
import { INDEX_OPTIONS } from './indexOptions.js';
import { createSnippet } from './snippets.js';

const MAX_QUERY_LENGTH = 100;
const MAX_PASSAGE_COUNT = 30;
// Applies when passages also match, so that a long list of plants does not hide them.
const MAX_MIXED_PLANT_COUNT = 6;
const MIN_FUZZY_TERM_LENGTH = 5;
const MAX_EDITS_PER_CHARACTER = 0.25;

const SEARCH_OPTIONS = {
  combineWith: 'AND',
  boost: { title: 6, keywords: 6, documentTitle: 0.5 },
  // An indicator code is not a prefix: F1 must not match F10.
  prefix: (term) => !/\d$/.test(term),
};
const FUZZY_SEARCH_OPTIONS = {
  ...SEARCH_OPTIONS,
  fuzzy: (term) => (term.length >= MIN_FUZZY_TERM_LENGTH ? MAX_EDITS_PER_CHARACTER : false),
};

function searchPassages(index, query, options) {
  return index
    .search(query, options)
    .slice(0, MAX_PASSAGE_COUNT)
    .map(({ id, title, documentTitle, text, terms, match }) => ({
      type: 'passage',
      id,
      title,
      documentTitle,
      matchesHeading: Object.values(match).some((fields) => fields.some((field) => field !== 'text')),
      snippet: createSnippet(text, terms),
    }));
}

function createPlantEntry(plant) {
  return { type: 'plant', id: plant.scientificName, plant };
}

/** A passage about the query comes before a plant of that name, and a passage that only mentions it comes after. */
function mergeResults(passages, plants) {
  const [headingPassages, otherPassages] = partition(passages, (passage) => passage.matchesHeading);
  const shownPlants = passages.length > 0 ? plants.slice(0, MAX_MIXED_PLANT_COUNT) : plants;
  return [...headingPassages, ...shownPlants.map(createPlantEntry), ...otherPassages];
}

/**
 * Creates the search over the guides' passages, the plant list and the titles of the PDFs.
 *
 * @param {Array<{id: string, title: string, summary: string}>} pdfDocuments
 * @returns {function(string, {region: string}): Promise<object[]>} resolves to entries, best first: a
 *   `{ type: 'passage', id, title, documentTitle, snippet }`, whose id is its topic, or a `{ type: 'plant', id, plant }`
 */
export function createLibrarySearch(pdfDocuments) {
  const index = MiniSearch.loadJS(GUIDE_CONTENT.searchIndex, INDEX_OPTIONS);
  index.addAll(pdfDocuments.map(({ id, title, summary }) => ({ topic: id, title, documentTitle: summary, text: '' })));

  return async function searchLibrary(text, { region }) {
    const query = text.slice(0, MAX_QUERY_LENGTH);
    const plants = await searchPlants(query, { region });
    const exactPlants = plants.filter((plant) => !plant.isApproximate);
    const entries = mergeResults(searchPassages(index, query, SEARCH_OPTIONS), exactPlants);
    if (entries.length > 0) return entries;

    return mergeResults(searchPassages(index, query, FUZZY_SEARCH_OPTIONS), plants);
  };
}
