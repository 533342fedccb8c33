import { formatFlagLabel } from '@sedgeline/domain/features/flags.js';

/** Returns the name of the draft's point at `{ ringIndex, index }`, such as "Flag A-3" or "Point 3 of 7". */
export function getPointTitle(draft, { ringIndex, index }) {
  const ring = draft.rings[ringIndex];
  const flagNumber = ring[index].vertex?.flagNumber;
  if (flagNumber) return `Flag ${formatFlagLabel(draft.fields.name, flagNumber)}`;

  const title = `Point ${index + 1} of ${ring.length}`;
  return ringIndex === 0 ? title : `Inclusion ${ringIndex} · ${title}`;
}
