import { REGIONAL_SHEETS } from '@sedgeline/domain/forms/regional/regions/index.js';
import { layOutHydrologySection } from './hydrologySection.js';
import { PAGE_LAYOUTS } from './pageLayouts.js';
import { layOutSiteSection } from './siteSection.js';
import { layOutSoilSection } from './soilSection.js';
import { layOutVegetationContinuation, layOutVegetationSection } from './vegetationSection.js';

const SECTION_LAYOUTS = {
  site: layOutSiteSection,
  hydrology: layOutHydrologySection,
  vegetation: layOutVegetationSection,
  soil: layOutSoilSection,
};

/**
 * Lays out a Wetland Determination Data Sheet like the Corps' paper form. The widths in this directory are in points,
 * and follow ENG Form 6116-8.
 *
 * @param {object} sheet - from createSheet
 * @returns {object[][]} lists of rows; each starts a page
 */
export function layOutRegionalSheet(sheet) {
  const { region } = sheet.template;
  const layout = { ...REGIONAL_SHEETS.find((entry) => entry.region === region), ...PAGE_LAYOUTS[region] };
  return layout.pages.flatMap((sectionIds) => {
    const rows = sectionIds.flatMap((sectionId) => SECTION_LAYOUTS[sectionId](sheet, layout));
    return sectionIds.includes('vegetation') ? [rows, layOutVegetationContinuation(sheet, layout)] : [rows];
  });
}
