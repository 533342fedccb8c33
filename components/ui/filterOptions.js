/** Returns the `options` whose `label` or `description` contains `query`, ignoring case. */
export function filterOptions(options, query) {
  const searchText = query.trim().toLowerCase();
  return options.filter(({ label, description = '' }) => `${label} ${description}`.toLowerCase().includes(searchText));
}
