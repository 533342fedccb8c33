import { describeLocation, readLocation } from '@sedgeline/domain/calc/soil/areas.js';
import { evaluateSoilBoxes, readSoilLayers } from '@sedgeline/domain/forms/soil/index.js';
import { groupSoilBoxes, listProfileRequests } from '@sedgeline/domain/forms/soil/soilBoxes.js';
import { useMemo, useState } from 'react';
import AppText from '../../../components/ui/AppText.js';
import Banner from '../../../components/ui/Banner.js';
import Icon from '../../../components/ui/Icon.js';
import ListRow from '../../../components/ui/ListRow.js';
import RowGroup from '../../../components/ui/RowGroup.js';
import SectionHeading from '../../../components/ui/SectionHeading.js';
import FieldStack from '../fields/FieldStack.js';
import { useFormState } from '../formState.js';
import IndicatorRow from './indicators/IndicatorRow.js';
import IndicatorSheet from './indicators/IndicatorSheet.js';

// A checked box stays visible while its group is collapsed.
function CollapsibleGroup({ title, boxes, isExpandedByDefault = false, renderRow }) {
  const [isExpandedByUser, setIsExpandedByUser] = useState(null);
  const isExpanded = isExpandedByUser ?? isExpandedByDefault;
  if (boxes.length === 0) return null;

  return (
    <RowGroup>
      <ListRow
        aria-label={title}
        aria-expanded={isExpanded}
        title={`${title} · ${boxes.length}`}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />}
        onPress={() => setIsExpandedByUser(!isExpanded)}
      />
      {boxes.filter((box) => isExpanded || box.isChecked).map(renderRow)}
    </RowGroup>
  );
}

/** Field type `soilIndicators`: the sheet's boxes, with those that the profile supports first. */
export default function SoilIndicatorsField({ field }) {
  const answers = useFormState((state) => state.answers);
  const boxes = useMemo(() => evaluateSoilBoxes(answers, field.items), [answers, field.items]);
  const [openBoxId, setOpenBoxId] = useState(null);

  const hasLayers = readSoilLayers(answers).length > 0;
  const { supported, questioned, other, problematic } = groupSoilBoxes(boxes, { hasLayers });
  // One indicator is enough, so requests for more observations are collapsed once one is met.
  const needsIndicator = hasLayers && supported.every((box) => box.isProblematic);
  const location = describeLocation(readLocation({ lrr: answers.lrr }));
  const openBox = boxes.find((box) => box.id === openBoxId);
  const renderRow = (box) => <IndicatorRow key={box.id} box={box} onOpen={setOpenBoxId} />;

  return (
    <FieldStack>
      <SectionHeading>{`Indicators this profile supports${location && ` · ${location}`}`}</SectionHeading>
      {supported.map((box) => (
        <RowGroup key={box.id}>{renderRow(box)}</RowGroup>
      ))}
      {supported.length === 0 && (
        <AppText variant="caption" color="textSecondary">
          {hasLayers
            ? 'None so far. A soil can be hydric without an indicator; if so, explain in the remarks.'
            : 'Add the layers of the pit to see which indicators they meet.'}
        </AppText>
      )}
      {needsIndicator &&
        listProfileRequests(boxes).map((message) => (
          <Banner key={message} tone="calculated" icon="shovel" message={message} />
        ))}
      <CollapsibleGroup
        title="Need an observation"
        boxes={questioned}
        isExpandedByDefault={needsIndicator}
        renderRow={renderRow}
      />
      <CollapsibleGroup title="Other indicators" boxes={other} renderRow={renderRow} />
      <CollapsibleGroup title="For problematic soils" boxes={problematic} renderRow={renderRow} />
      {openBox && <IndicatorSheet box={openBox} onClose={() => setOpenBoxId(null)} />}
    </FieldStack>
  );
}
