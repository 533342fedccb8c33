import { findFieldOwner, listCheckedItems } from '../fields.js';
import { findPlantTable } from '../plants/plantRatings.js';
import { findStratum, hasStatusOverride, PLANT_ROW_PREFIX } from '../plants/plantRows.js';
import { listTableRows } from '../tableRows.js';

function listSectionBoxes(template, sectionId) {
  const { fields } = template.sections.find((section) => section.id === sectionId);
  return fields.flatMap((field) => field.items ?? []);
}

// An override of a listed status is kept. A status for a plant that the old region does not rate is replaced when the
// new region rates it.
function rerateRow(row, listedPlant) {
  const listedStatus = listedPlant?.indicatorStatus ?? null;
  const keepsOwnStatus = hasStatusOverride(row) && (Boolean(row.listedStatus) || listedStatus === null);
  const listEntry = { listedStatus, listEdition: listedPlant?.listEdition ?? null };
  return keepsOwnStatus
    ? { ...row, ...listEntry }
    : { ...row, ...listEntry, indicatorStatus: listedStatus, statusRemark: '' };
}

function planPlants(answers, template, listedPlants) {
  const strata = findPlantTable(template).listStrata(answers);
  const plan = { answerChanges: {}, reratedPlants: [], speciesWithoutStratum: [] };

  for (const { fieldId, ...row } of listTableRows(answers, PLANT_ROW_PREFIX)) {
    const { species, indicatorStatus: oldStatus = null } = row;
    const reratedRow = rerateRow(row, listedPlants.get(species));
    const newStatus = reratedRow.indicatorStatus;
    plan.answerChanges[fieldId] = reratedRow;
    if (newStatus !== oldStatus) plan.reratedPlants.push({ fieldId, species, oldStatus, newStatus });
    if (!findStratum(strata, row.stratum)) plan.speciesWithoutStratum.push(species);
  }
  return plan;
}

// One indicator can be primary in one region and secondary in the next, or hydric in one and problematic in the next.
function planBoxes(answers, oldTemplate, newTemplate) {
  const plan = { answerChanges: {}, movedBoxes: [], droppedBoxes: [] };

  for (const { id: sectionId } of oldTemplate.sections) {
    const checkedBoxes = listCheckedItems(listSectionBoxes(oldTemplate, sectionId), answers);
    for (const box of checkedBoxes.filter(({ id }) => !findFieldOwner(newTemplate, id))) {
      const newBox = box.code && listSectionBoxes(newTemplate, sectionId).find(({ code }) => code === box.code);
      if (newBox) {
        Object.assign(plan.answerChanges, { [box.id]: null, [newBox.id]: true });
        plan.movedBoxes.push(newBox);
      } else {
        plan.droppedBoxes.push(box);
      }
    }
  }
  return plan;
}

/**
 * Calculates the changes that move a sheet to another region. No observation is deleted: a box that the new sheet
 * lacks keeps its answer, and counts again if the sheet moves back.
 *
 * @param {object} options
 * @param {object} options.answers
 * @param {object} options.oldTemplate
 * @param {object} options.newTemplate
 * @param {Map<string, object|null>} options.listedPlants - each species as the new region's plant list has it
 * @returns {{answerChanges: object, reratedPlants: object[], speciesWithoutStratum: string[], movedBoxes: object[],
 *   droppedBoxes: object[]}} `speciesWithoutStratum` are in a stratum that the new sheet lacks
 */
export function planRegionChange({ answers, oldTemplate, newTemplate, listedPlants }) {
  const plantPlan = planPlants(answers, newTemplate, listedPlants);
  const boxPlan = planBoxes(answers, oldTemplate, newTemplate);
  return { ...plantPlan, ...boxPlan, answerChanges: { ...plantPlan.answerChanges, ...boxPlan.answerChanges } };
}
