import { readPlants, sumCoverPercent } from '@sedgeline/domain/forms/plants/plantRows.js';
import { useState } from 'react';
import RowGroup from '../../../components/ui/RowGroup.js';
import SectionHeading from '../../../components/ui/SectionHeading.js';
import FieldStack from '../fields/FieldStack.js';
import { useFormState, useIsReadOnly } from '../formState.js';
import AddPlantsSheet from './AddPlantsSheet.js';
import PlantRow from './PlantRow.js';
import PlantSheet from './PlantSheet.js';
import StratumCard from './StratumCard.js';

function selectLayout(field, { answers }) {
  const strata = field.listStrata(answers);
  const plants = readPlants(answers, strata);
  const summarizeStratum = (stratumId) => {
    const stratumPlants = plants.filter((plant) => plant.stratum === stratumId);
    return { rowIds: stratumPlants.map((plant) => plant.fieldId), totalCover: sumCoverPercent(stratumPlants) };
  };
  return {
    cards: strata.map((stratum) => ({ stratum, ...summarizeStratum(stratum.id) })),
    unassignedRowIds: summarizeStratum(null).rowIds,
  };
}

/** Field type `plantTable`: a card of plants for each stratum. */
export default function PlantTableField({ field }) {
  const { cards, unassignedRowIds } = useFormState((state) => selectLayout(field, state));
  const isReadOnly = useIsReadOnly();
  const [targetStratumId, setTargetStratumId] = useState(null);
  const [openRowId, setOpenRowId] = useState(null);
  const strata = cards.map((card) => card.stratum);

  return (
    <FieldStack>
      {unassignedRowIds.length > 0 && (
        <>
          <SectionHeading>Not in a stratum of this sheet · tap to move</SectionHeading>
          <RowGroup>
            {unassignedRowIds.map((rowId) => (
              <PlantRow key={rowId} fieldId={rowId} onOpen={setOpenRowId} />
            ))}
          </RowGroup>
        </>
      )}
      {cards.map((card) => (
        <StratumCard
          key={card.stratum.id}
          field={field}
          {...card}
          onAdd={setTargetStratumId}
          onOpenRow={setOpenRowId}
        />
      ))}
      {targetStratumId && !isReadOnly && (
        <AddPlantsSheet
          field={field}
          strata={strata}
          initialStratumId={targetStratumId}
          onClose={() => setTargetStratumId(null)}
        />
      )}
      {openRowId && !isReadOnly && (
        <PlantSheet field={field} strata={strata} fieldId={openRowId} onClose={() => setOpenRowId(null)} />
      )}
    </FieldStack>
  );
}
