import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { addDatasheet, addProject, addSamplePoint } from '../../dev/testing/sampleRecords.js';
import { setUpScreenTest } from '../../dev/testing/screenTest.js';

const DEFERRED_MODULES = {
  'plant list': /generated\/plants\/plants\.json/,
  'county and MLRA polygons': /reference\/siteAreas\.js/,
  guides: /generated\/documents\/guides\.json|node_modules\/minisearch\//,
  'PDF writers': /^formats\/pdf\/|node_modules\/@cantoo\//,
  'GIS readers and writers': /^formats\/(gis|layers)\/(?!limits)|node_modules\/(proj4|shapefile|saxes)\//,
  'table writers': /^formats\/tables\/|node_modules\/(papaparse|write-excel-file)\//,
};

const app = setUpScreenTest();

/** Returns the keys of DEFERRED_MODULES of which this test file has evaluated a module so far. */
function listEvaluatedGroups() {
  const modulePaths = Object.keys(require.cache).map((filePath) =>
    path.relative('', filePath).replaceAll(path.sep, '/'),
  );
  const isEvaluated = (name) => modulePaths.some((modulePath) => DEFERRED_MODULES[name].test(modulePath));
  return Object.keys(DEFERRED_MODULES).filter(isEvaluated);
}

it('starts and lists the projects without evaluating a plant list, document, PDF or GIS module', async () => {
  await app.seed(async (store) => addDatasheet(store, await addSamplePoint(store, await addProject(store))));

  await app.signIn();

  expect(await screen.findByText('Cedar Run Solar')).toBeOnTheScreen();
  expect(listEvaluatedGroups()).toEqual([]);
});

// A pattern that no longer matched its modules would let the test above pass whatever start-up evaluates.
it('detects each group of modules once it is imported', async () => {
  await import('../../reference/bundledPlants.js');
  await import('../../reference/siteAreas.js');
  await import('../../reference/library/librarySearch.js');
  await import('../../files/exportProject.js');

  expect(listEvaluatedGroups()).toEqual(Object.keys(DEFERRED_MODULES));
});
