import { buildMbtiles, buildParcelKml } from '../../dev/testing/layerFiles.js';
import { addProject } from '../../dev/testing/sampleRecords.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { expect, test } from '../support/fixtures.js';
import { importLayer } from '../support/previewMap.js';

const LONG_NAME = 'National Wetlands Inventory and county tax parcels, clipped to 500 ft';

test('map layers', async ({ openPhone, team }) => {
  await team.seed((store) => addProject(store));
  const phone = await openPhone(TEST_LOGINS.lead);
  await phone.pressControl(/Cedar Run Solar/);
  await phone.pressControl('Project menu');
  await phone.getControl('Map layers').last().click();
  await expect(phone.getText(/^No layers yet/)).toBeVisible();
  await phone.saveScreenshot('layers-empty');

  await importLayer(phone, 'Aerial 2026.mbtiles', await buildMbtiles({ tileCount: 40 }));
  await expect(phone.getControl('Actions for Aerial 2026')).toBeVisible();
  await importLayer(phone, 'Lease area.kml', buildParcelKml());
  await phone.pressControl('Actions for Lease area');
  await phone.saveScreenshot('layers-actions');

  await phone.pressControl('Use as study area');
  await phone.setOnline(false);
  await phone.setOnline(true);
  await expect(phone.getText('Available offline')).toHaveCount(2);
  await importLayer(phone, `${LONG_NAME}.kml`, buildParcelKml());
  await phone.pressControl(`Show ${LONG_NAME}`, 'switch');
  await expect(phone.getText('Hidden')).toBeVisible();
  await phone.saveScreenshot('layers-list');

  await importLayer(phone, 'Survey.geojson', '{"type":"Point","coordinates":[842701.84,889002.17]}');
  await expect(phone.getText(/was not imported/)).toBeVisible();
  await phone.saveScreenshot('layers-refused');

  await importLayer(phone, 'Drone flight.mbtiles', await buildMbtiles({ tileCount: 6000 }));
  // The bar fades in.
  await expect(phone.getControl(/^Importing/, 'progressbar').locator('> *')).toHaveCSS('opacity', '1');
  await phone.saveScreenshot('layers-importing');
});
