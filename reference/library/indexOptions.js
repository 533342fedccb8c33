/** MiniSearch options, shared by the tool that builds the passage index and the search that loads it. */
export const INDEX_OPTIONS = {
  idField: 'topic',
  fields: ['title', 'keywords', 'documentTitle', 'text'],
  storeFields: ['title', 'documentTitle', 'text'],
};
