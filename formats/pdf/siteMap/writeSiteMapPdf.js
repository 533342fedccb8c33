import { noop } from 'es-toolkit';
import { createPdf, LETTER_LANDSCAPE } from '../createPdf.js';
import { PAGE_MARGIN } from '../layout/pages.js';
import { drawMap } from './drawMap.js';
import { addFeatureIndex } from './featureIndex.js';
import { createOverviewFigure, createResourceFigure } from './figures.js';
import { createLocator } from './locator.js';
import { drawPanel, PANEL_CONTENT_WIDTH, PANEL_WIDTH } from './panel.js';
import { createSite } from './site.js';

const MAP_FRAME = {
  x: PAGE_MARGIN,
  y: PAGE_MARGIN,
  width: LETTER_LANDSCAPE.width - 2 * PAGE_MARGIN - PANEL_WIDTH,
  height: LETTER_LANDSCAPE.height - 2 * PAGE_MARGIN,
};
const PANEL_BOX = { ...MAP_FRAME, x: MAP_FRAME.x + MAP_FRAME.width, width: PANEL_WIDTH };

function addFigurePage(pdf, content) {
  pdf.addPage(LETTER_LANDSCAPE, (canvas) => {
    const omittedLabelCount = drawMap(pdf, canvas, content.figure);
    drawPanel(pdf, canvas, PANEL_BOX, { ...content, omittedLabelCount });
  });
}

/**
 * Writes an overview, a figure for each resource, and a table of the features.
 *
 * @param {import('../../../files/exportData.js').ExportData} exportData
 * @param {object} options
 * @param {Uint8Array} options.fontArchive
 * @param {() => Promise<void>} [options.yieldToUi]
 * @param {(fraction: number) => Promise<void>} [options.onProgress] - awaited between figures; it may throw to cancel
 * @returns {Promise<Uint8Array|null>} null when there is nothing to draw
 */
export async function writeSiteMapPdf(exportData, { fontArchive, yieldToUi, onProgress = noop }) {
  const site = await createSite(exportData, yieldToUi);
  if (!site.bounds) return null;

  const pdf = await createPdf({ title: `${site.project.name}: site map`, fontArchive });
  addFigurePage(pdf, { site, figure: createOverviewFigure(site, MAP_FRAME), shapes: site.shapes, locatorRows: [] });

  const createLocatorRow = createLocator(site, PANEL_CONTENT_WIDTH);
  for (const [index, resource] of site.resources.entries()) {
    await onProgress(index / site.resources.length);
    const figure = createResourceFigure(site, resource, MAP_FRAME);
    addFigurePage(pdf, { site, figure, shapes: resource.shapes, locatorRows: [createLocatorRow(figure.view.bounds)] });
  }

  if (site.shapes.length > 0) addFeatureIndex(pdf, site);
  return pdf.save();
}
