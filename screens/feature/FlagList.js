import { listFlags } from '@sedgeline/domain/features/flags.js';
import { VERTEX_METHOD_LABELS } from '@sedgeline/domain/features/kinds.js';
import { formatCount } from '@sedgeline/domain/text.js';
import { groupBy, maxBy } from 'es-toolkit';
import { useState } from 'react';
import { describeVertex } from '../../components/map/describeVertex.js';
import Button from '../../components/ui/Button.js';
import ListRow from '../../components/ui/ListRow.js';
import RowGroup from '../../components/ui/RowGroup.js';
import SectionHeading from '../../components/ui/SectionHeading.js';
import { formatCoordinates } from '../../location/fixLabels.js';
import { VERTEX_METHOD_ICONS } from './vertexIcons.js';

const INITIAL_FLAG_COUNT = 25;

function describeFlag(flag) {
  const override = flag.overrideReason && `Accuracy override: ${flag.overrideReason}`;
  return [describeVertex(flag), formatCoordinates(flag), override].filter(Boolean).join('\n');
}

/** Returns one ListRow's props for each method by which the unnumbered vertices of `feature` were made. */
function summarizeUnnumberedVertices(feature) {
  const vertices = [feature, ...feature.inclusions]
    .flatMap((ring) => ring.vertices)
    .filter((vertex) => !vertex.flagNumber);
  return Object.entries(groupBy(vertices, (vertex) => vertex.method)).map(([method, methodVertices]) => {
    const worstVertex = maxBy(methodVertices, (vertex) => vertex.accuracyM ?? Infinity);
    return {
      icon: VERTEX_METHOD_ICONS[method],
      title: `${VERTEX_METHOD_LABELS[method]} · ${formatCount(methodVertices.length, 'point')}`,
      subtitle: worstVertex.fixSource ? `Least accurate: ${describeVertex(worstVertex)}` : 'No measured accuracy',
    };
  });
}

/** Where the positions of `feature` came from: each flag with its source and accuracy, and a summary of the rest. */
export default function FlagList({ feature }) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_FLAG_COUNT);
  const flags = listFlags(feature);
  const summaries = summarizeUnnumberedVertices(feature);
  if (flags.length === 0 && summaries.length === 0) return null;

  return (
    <>
      <SectionHeading>{flags.length > 0 ? `Flags · ${flags.length}` : 'Points'}</SectionHeading>
      <RowGroup>
        {summaries.map((summary) => (
          <ListRow key={summary.title} {...summary} />
        ))}
        {flags.slice(0, visibleCount).map((flag) => (
          <ListRow
            key={`${flag.inclusionIndex}:${flag.vertexIndex}`}
            accessible
            icon="flag"
            title={flag.label}
            subtitle={describeFlag(flag)}
          />
        ))}
        {flags.length > visibleCount && (
          <Button variant="text" label="Show more flags" onPress={() => setVisibleCount(visibleCount * 2)} />
        )}
      </RowGroup>
    </>
  );
}
