import { VERTEX_METHOD_LABELS } from '@sedgeline/domain/features/kinds.js';
import { describeFix } from '../../location/fixLabels.js';

/** Returns the source and accuracy of `vertex`, which may be null, such as "Receiver · DGPS · ±1.6 ft · 21 sats". */
export function describeVertex(vertex) {
  if (!vertex) return 'Source not recorded';
  return vertex.fixSource ? describeFix(vertex) : VERTEX_METHOD_LABELS[vertex.method];
}
