import { copyHeader, copySoil, listCopyablePlants } from '@sedgeline/domain/forms/secondSheet.js';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { copyPlants } from './sheetOptions.js';

/** The `stratumId` of a plant that is not copied. */
export const EXCLUDED_STRATUM_ID = 'excluded';

function listParts(source, template) {
  if (!source || !template) return [];
  const parts = [
    { id: 'header', label: 'Header', answers: copyHeader(source, template), plants: [] },
    { id: 'soil', label: 'Soil', answers: copySoil(source, template), plants: [] },
    { id: 'plants', label: 'Plants', answers: {}, plants: listCopyablePlants(source, template) },
  ];
  return parts.filter(({ answers, plants }) => Object.keys(answers).length + plants.length > 0);
}

/**
 * Holds the user's choice of what a new sheet copies from the point's first.
 *
 * @param {object|null} source - from readSheetOptions
 * @param {object|null} template - of the new sheet
 * @returns {{parts: object[], plants: object[], togglePart: Function, setStratum: Function, copyAnswers: Function}} a
 *   plant's `stratumId` is null until it is confirmed
 */
export function useCopyPlan(source, template) {
  const [skippedPartIds, setSkippedPartIds] = useState([]);
  const [stratumIds, setStratumIds] = useState({});
  // Forms define their strata differently, so a stratum is confirmed for one form only.
  const getStratumKey = (fieldId) => `${template.templateVersion} ${fieldId}`;

  const parts = listParts(source, template).map((part) => ({ ...part, isCopied: !skippedPartIds.includes(part.id) }));
  const copiedParts = parts.filter((part) => part.isCopied);
  const plants = copiedParts
    .flatMap((part) => part.plants)
    .map((plant) => ({ ...plant, stratumId: stratumIds[getStratumKey(plant.fieldId)] ?? plant.sameStratumId }));

  async function copyAnswers(store) {
    const keptPlants = plants.filter((plant) => plant.stratumId !== EXCLUDED_STRATUM_ID);
    const plantAnswers = keptPlants.length > 0 ? await copyPlants(store, { source, template, plants: keptPlants }) : {};
    return Object.assign(plantAnswers, ...copiedParts.map((part) => part.answers));
  }

  return {
    parts,
    plants,
    togglePart: (partId) => setSkippedPartIds((partIds) => xor(partIds, [partId])),
    setStratum: (fieldId, stratumId) => setStratumIds((ids) => ({ ...ids, [getStratumKey(fieldId)]: stratumId })),
    copyAnswers,
  };
}
