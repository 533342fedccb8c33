function createSection(title, type, values, actionItem) {
  if (values.length === 0) return [];

  return [
    { id: `${type}Heading`, type: 'heading', value: `${title} · ${values.length}` },
    ...(actionItem ? [{ id: actionItem.type, ...actionItem }] : []),
    ...values.map((value) => ({ id: `${type}/${value.id ?? value.conflict.id}`, type, value })),
  ];
}

/**
 * @param {object} status - one list for each section
 * @returns {Array<{id: string, type: string, value: *}>} the rows of Sync status; what needs the user comes first
 */
export function listStatusItems({ reviews, readOnlyProjects, refusedItems, drawings, pendingItems, uploads }) {
  const mergeCount = reviews.filter((review) => review.isReady && review.fields.length === 0).length;
  const acceptMergesItem = mergeCount > 0 && { type: 'acceptMerges', value: mergeCount };
  const retryAllItem = refusedItems.length > 1 && { type: 'retryAll', value: refusedItems };

  return [
    ...createSection('Conflicts', 'conflict', reviews, acceptMergesItem),
    ...createSection('No longer a member', 'readOnlyProject', readOnlyProjects),
    ...createSection('Not accepted', 'refusedItem', refusedItems, retryAllItem),
    ...createSection('Unsaved drawings', 'drawing', drawings),
    ...createSection('Pending', 'pendingItem', pendingItems),
    ...createSection('Files to upload', 'upload', uploads),
  ];
}
